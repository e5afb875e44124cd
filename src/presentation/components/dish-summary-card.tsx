import type { Dish } from '@domain/dishes/dish';
import { useIsNarrowScreen } from '@presentation/hooks/use-is-narrow-screen';
import { SPACING } from '@presentation/theme/measures';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './app-text';
import { Card } from './card';
import { LastCookNote } from './cook-log/last-cook-note';
import { DishCover } from './dish-cover';
import { SignedInOnly } from './signed-in-only';

interface DishSummaryCardProps extends PropsWithChildren {
  readonly dish: Dish;
  /** The cover grows from this height to fill the free space. */
  readonly minCoverHeight: number;
}

export function DishSummaryCard({ dish, minCoverHeight, children }: DishSummaryCardProps): ReactNode {
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Card isFlush style={styles.growing}>
      <DishCover dish={dish} style={[styles.growing, { minHeight: minCoverHeight }]} />
      <View style={styles.texts}>
        <AppText variant={isNarrowScreen ? 'heading' : 'title'} role="heading">
          {dish.name}
        </AppText>
        <AppText variant="lead">{dish.tagline}</AppText>
        <SignedInOnly>
          <LastCookNote dishId={dish.id} />
        </SignedInOnly>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  texts: { gap: SPACING.tiny, padding: SPACING.gutter },
});
