import type { Dish } from '@domain/dishes/dish';
import { AppText } from '@presentation/components/app-text';
import { DishSummaryCard } from '@presentation/components/dish-summary-card';
import { Icon } from '@presentation/components/icon';
import { Touchable } from '@presentation/components/touchable';
import { messages } from '@presentation/i18n/messages';
import { MIN_TOUCH_SIZE, SPACING } from '@presentation/theme/measures';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface SuggestionCardProps {
  readonly dish: Dish;
  readonly onOpenRecipe: () => void;
}

export function SuggestionCard({ dish, onOpenRecipe }: SuggestionCardProps): ReactNode {
  return (
    <DishSummaryCard dish={dish} minCoverHeight={170}>
      <Touchable label={messages.dishes.viewRecipe} onPress={onOpenRecipe} style={styles.link}>
        <AppText variant="subheading" color="accent">
          {messages.dishes.viewRecipe}
        </AppText>
        <Icon name="chevron-forward" size={16} color="accent" />
      </Touchable>
    </DishSummaryCard>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    marginBottom: -SPACING.small,
  },
});
