import { findDish } from '@domain/dishes/catalogue/dishes';
import { DishImage } from '@presentation/components/dish-image';
import { DishSummaryCard } from '@presentation/components/dish-summary-card';
import { CARD_SHADOW, RADIUS } from '@presentation/theme/measures';
import { createStylesHook } from '@presentation/theme/use-colors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface DeckCardProps {
  readonly dishId: string;
  /** Screen readers skip the card underneath. */
  readonly isCurrent: boolean;
}

export function DeckCard({ dishId, isCurrent }: DeckCardProps): ReactNode {
  const styles = useStyles();
  const dish = findDish(dishId);
  return (
    <View aria-hidden={!isCurrent} style={styles.frame}>
      {dish ? (
        <DishSummaryCard dish={dish} minCoverHeight={0} />
      ) : (
        <DishImage dishId={dishId} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
    boxShadow: CARD_SHADOW,
    // The card has no control of its own, so every touch goes to the swiper.
    pointerEvents: 'none',
  },
}));
