import { ActiveDietChips } from '@presentation/components/active-diet-chips';
import { Card } from '@presentation/components/card';
import { Icon } from '@presentation/components/icon';
import { IconButton } from '@presentation/components/icon-button';
import { ListRow } from '@presentation/components/list-row';
import { useAppScope } from '@presentation/context/app-context';
import { messages } from '@presentation/i18n/messages';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

/** Offers the diet settings until the user opens them or declines; after that it shows the active diets. */
export function DietSummary(): ReactNode {
  const { onboarding } = useAppScope();
  const navigation = useNavigation();
  const isOfferDismissed = useStore(onboarding, (state) => state.isDietOfferDismissed);
  const { offer } = messages.diets;

  if (isOfferDismissed) return <ActiveDietChips />;
  return (
    <Card isFlush>
      <ListRow
        title={offer.title}
        subtitle={offer.hint}
        leading={<Icon name="leaf" size={26} color="success" />}
        trailing={<IconButton icon="close" label={offer.dismiss} onPress={onboarding.dismissDietOffer} />}
        onPress={() => navigation.navigate('DietSettings')}
      />
    </Card>
  );
}
