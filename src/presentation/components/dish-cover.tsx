import type { Dish } from '@domain/dishes/dish';
import { messages } from '@presentation/i18n/messages';
import { SPACING } from '@presentation/theme/measures';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { DishImage } from './dish-image';
import { Pill } from './pill';

interface DishCoverProps {
  readonly dish: Dish;
  readonly style: StyleProp<ViewStyle>;
}

/** The image of a dish with its cuisine and cooking time. */
export function DishCover({ dish, style }: DishCoverProps): ReactNode {
  return (
    <View style={style}>
      <DishImage dishId={dish.id} style={StyleSheet.absoluteFill} />
      <View style={styles.pills}>
        <Pill text={messages.dishes.formatCuisine(dish.cuisine)} />
        <Pill background="scrim" icon="time-outline" text={messages.dishes.formatDuration(dish.durationMinutes)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.small,
    padding: SPACING.gap,
  },
});
