import type { Dish } from '@domain/dishes/dish';
import { AppText } from '@presentation/components/app-text';
import { DishImage } from '@presentation/components/dish-image';
import { Touchable } from '@presentation/components/touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@presentation/theme/measures';
import { createStylesHook } from '@presentation/theme/use-colors';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

const THUMBNAIL_SIZE = 36;
const OUTLINE_WIDTH = 2;

interface MatchPickerProps {
  readonly dishes: readonly Dish[];
  readonly selectedDishId: string;
  readonly onSelect: (dishId: string) => void;
}

/** The list of matches. The screen's actions apply to the selected one. */
export function MatchPicker({ dishes, selectedDishId, onSelect }: MatchPickerProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {dishes.map(({ id, name }) => {
        const isSelected = id === selectedDishId;
        return (
          <Touchable
            key={id}
            role="radio"
            label={name}
            aria-checked={isSelected}
            onPress={() => onSelect(id)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <DishImage dishId={id} style={styles.thumbnail} />
            <AppText variant="label" color={isSelected ? 'accent' : 'onMood'} numberOfLines={1} style={styles.name}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.small, paddingHorizontal: SPACING.gutter },
  option: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    padding: SPACING.tiny - OUTLINE_WIDTH,
    paddingRight: SPACING.gutter,
    borderRadius: RADIUS.pill,
    borderWidth: OUTLINE_WIDTH,
    borderColor: 'transparent',
    backgroundColor: 'rgba(0, 0, 0, 0.2)',
  },
  // In the dark theme both backgrounds are dark, so the outline marks the selection.
  selectedOption: { borderColor: colors.onMood, backgroundColor: colors.card },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADIUS.pill },
  name: { maxWidth: 160 },
}));
