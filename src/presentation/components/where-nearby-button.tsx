import type { Result } from '@core/result';
import type { Dish } from '@domain/dishes/dish';
import { useUiAdapters } from '@presentation/context/app-context';
import { useRequest } from '@presentation/hooks/use-request';
import { useToast } from '@presentation/hooks/use-toast';
import { messages } from '@presentation/i18n/messages';
import type { ReactNode } from 'react';
import { Button, type ButtonVariant } from './button';

interface WhereNearbyButtonProps {
  readonly dish: Dish;
  readonly variant?: ButtonVariant;
}

export function WhereNearbyButton({ dish, variant = 'secondary' }: WhereNearbyButtonProps): ReactNode {
  const { locationProvider, mapLauncher } = useUiAdapters();
  const { showToastOnFailure } = useToast();
  const { isPending, sendRequest } = useRequest();

  async function openMap(): Promise<Result> {
    const position = await locationProvider.findPosition();
    const result = await mapLauncher.openSearch({ query: dish.mapQuery, position });
    showToastOnFailure(result);
    return result;
  }

  return (
    <Button
      variant={variant}
      icon="location-outline"
      label={messages.dishes.whereNearby}
      isBusy={isPending}
      onPress={() => sendRequest(openMap)}
    />
  );
}
