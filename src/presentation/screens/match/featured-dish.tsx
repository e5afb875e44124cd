import type { Dish } from '@domain/dishes/dish';
import { AppText } from '@presentation/components/app-text';
import { Button } from '@presentation/components/button';
import { DishImage } from '@presentation/components/dish-image';
import { messages } from '@presentation/i18n/messages';
import { RADIUS } from '@presentation/theme/measures';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const RING_COLOR = 'rgba(255, 255, 255, 0.12)';
const RING_WIDTH_RATIO = 0.04;

interface FeaturedDishProps {
  readonly dish: Dish;
  readonly onOpenRecipe: () => void;
}

/** A round image, as large as the free space allows, above the dish's name. */
export function FeaturedDish({ dish, onOpenRecipe }: FeaturedDishProps): ReactNode {
  const [diameter, setDiameter] = useState(0);
  const ringStyle = [styles.ring, { padding: diameter * RING_WIDTH_RATIO }];
  return (
    <>
      <View
        style={styles.imageArea}
        onLayout={({ nativeEvent: { layout } }) => setDiameter(Math.min(layout.width, layout.height))}
      >
        <View style={[ringStyle, styles.outerRing, { width: diameter, height: diameter }]}>
          <View style={[ringStyle, styles.circle]}>
            <DishImage dishId={dish.id} style={styles.circle} />
          </View>
        </View>
      </View>
      <View>
        <AppText variant="heading" role="heading" color="onMood" isCentered>
          {dish.name}
        </AppText>
        <AppText color="onMood" isCentered>
          {dish.tagline}
        </AppText>
        <Button variant="textOnMood" icon="book-outline" label={messages.dishes.viewRecipe} onPress={onOpenRecipe} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  imageArea: { flexGrow: 1, minHeight: 120, maxHeight: 350, alignItems: 'center', justifyContent: 'center' },
  ring: { backgroundColor: RING_COLOR },
  // Absolute, so that its size does not change the measured area.
  outerRing: { position: 'absolute', borderRadius: RADIUS.pill },
  circle: { flex: 1, borderRadius: RADIUS.pill },
});
