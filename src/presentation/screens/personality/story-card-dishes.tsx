import type { DishCookCount } from '@domain/journal/journal-statistics';
import { DishImage } from '@presentation/components/dish-image';
import { PERSONALITY_FOREGROUND, type PersonalityTheme } from '@presentation/components/personality/personality-themes';
import { messages } from '@presentation/i18n/messages';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { toPoints } from './story-card-layout';
import { StoryCardText } from './story-card-text';

const FIRST_DIAMETER_PX = 420;
const OTHER_DIAMETER_PX = 270;
const RIM_WIDTH_PX = 10;

interface StoryCardDishesProps {
  /** One to three dishes, most cooked first. */
  readonly dishes: readonly DishCookCount[];
  readonly theme: PersonalityTheme;
  readonly onImageSettled: (dishId: string) => void;
}

/** The most cooked dish in the middle, with the second and third beside it. */
export function StoryCardDishes({ dishes, theme, onImageSettled }: StoryCardDishesProps): ReactNode {
  const [firstDish, secondDish, thirdDish] = dishes;

  function renderDish({ dishId, cookCount }: DishCookCount, diameterPx: number): ReactNode {
    const diameter = toPoints(diameterPx);
    const circle = { borderRadius: diameter / 2 };
    return (
      <View style={[styles.dish, { width: diameter, paddingTop: toPoints(FIRST_DIAMETER_PX - diameterPx) }]}>
        <View style={[styles.rim, circle, { width: diameter, height: diameter }]}>
          <DishImage dishId={dishId} onSettled={() => onImageSettled(dishId)} style={[styles.image, circle]} />
        </View>
        <View style={[styles.badge, { backgroundColor: theme.highlight }]}>
          <StoryCardText sizePx={32} weight="extraBold" color={theme.shade}>
            {messages.journal.statistics.formatCookCount(cookCount)}
          </StoryCardText>
        </View>
        <StoryCardText sizePx={32} numberOfLines={2}>
          {messages.journal.formatDishName(dishId)}
        </StoryCardText>
      </View>
    );
  }

  return (
    <View style={styles.row}>
      {secondDish && renderDish(secondDish, OTHER_DIAMETER_PX)}
      {firstDish && renderDish(firstDish, FIRST_DIAMETER_PX)}
      {thirdDish && renderDish(thirdDish, OTHER_DIAMETER_PX)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  dish: { alignItems: 'center' },
  rim: { padding: toPoints(RIM_WIDTH_PX), backgroundColor: PERSONALITY_FOREGROUND },
  image: { flex: 1 },
  badge: {
    marginTop: toPoints(-34),
    marginBottom: toPoints(10),
    paddingHorizontal: toPoints(22),
    paddingVertical: toPoints(6),
    borderRadius: toPoints(25),
  },
});
