import type { Dish } from '@domain/dishes/dish';
import { useUiAdapters } from '@presentation/context/app-context';
import { useRequestWithToast } from '@presentation/hooks/use-request-with-toast';
import { messages } from '@presentation/i18n/messages';
import type { ReactNode } from 'react';
import { Button, type ButtonVariant } from './button';

interface WhereNearbyButtonProps {
  readonly dish: Dish;
  readonly variant?: ButtonVariant;
}

export function WhereNearbyButton({ dish, variant = 'secondary' }: WhereNearbyButtonProps): ReactNode {
  const { locationProvider, mapLauncher } = useUiAdapters();
  const { isPending, sendRequest } = useRequestWithToast(async () => {
    const position = await locationProvider.findPosition();
    return mapLauncher.openSearch({ query: dish.mapQuery, position });
  });

  return (
    <Button
      variant={variant}
      icon="location-outline"
      label={messages.dishes.whereNearby}
      isBusy={isPending}
      onPress={sendRequest}
    />
  );
}
