import type { Dish } from '@domain/dishes/dish';
import type { MoodKey } from '@domain/dishes/mood';
import { messages } from '@presentation/i18n/messages';
import type { ReactNode } from 'react';
import { ButtonRow } from './button-row';
import { CookLogButton } from './cook-log/cook-log-button';
import { WhereNearbyButton } from './where-nearby-button';

interface DishActionsProps {
  readonly dish: Dish;
  /** The mood that the dish was chosen under, if any. */
  readonly mood: MoodKey | null;
  readonly cookLogVariant: 'primary' | 'secondary';
}

export function DishActions({ dish, mood, cookLogVariant }: DishActionsProps): ReactNode {
  return (
    <ButtonRow>
      <WhereNearbyButton dish={dish} />
      <CookLogButton
        dish={dish}
        mood={mood}
        label={messages.dishes.cookedIt}
        icon="checkmark-circle-outline"
        variant={cookLogVariant}
      />
    </ButtonRow>
  );
}
