import type { MoodKey } from '@domain/dishes/mood';
import { AppText } from '@presentation/components/app-text';
import { DishImage } from '@presentation/components/dish-image';
import { Touchable } from '@presentation/components/touchable';
import { useIsNarrowScreen } from '@presentation/hooks/use-is-narrow-screen';
import { messages } from '@presentation/i18n/messages';
import { MOOD_COLORS } from '@presentation/theme/colors';
import { RADIUS, SPACING } from '@presentation/theme/measures';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const COVER_DISH_IDS: Readonly<Record<MoodKey, string>> = {
  healthyish: 'tarator',
  fancy: 'sushi',
  honest: 'kebapcheta',
  comfort: 'ramen',
  bulgarian: 'shopska-salata',
};

const IMAGE_SIZE = 150;

interface MoodTileProps {
  readonly mood: MoodKey;
  readonly onPress: () => void;
}

export function MoodTile({ mood, onPress }: MoodTileProps): ReactNode {
  const isNarrowScreen = useIsNarrowScreen();
  const { label, hint } = messages.dishes.moods[mood];
  return (
    <Touchable
      label={label}
      accessibilityHint={hint}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: MOOD_COLORS[mood] }]}
    >
      <View style={styles.texts}>
        <AppText variant="heading" color="onMood" numberOfLines={1} adjustsFontSizeToFit>
          {label}
        </AppText>
        <AppText variant={isNarrowScreen ? 'caption' : 'body'} color="onMood">
          {hint}
        </AppText>
      </View>
      <View style={styles.imageColumn}>
        <DishImage dishId={COVER_DISH_IDS[mood]} style={styles.image} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minHeight: 64, flexDirection: 'row', borderRadius: RADIUS.card, overflow: 'hidden' },
  texts: {
    width: '71%',
    minWidth: 212,
    justifyContent: 'center',
    paddingLeft: SPACING.gutter,
    paddingVertical: SPACING.small,
  },
  imageColumn: { flex: 1, justifyContent: 'center' },
  image: {
    position: 'absolute',
    width: IMAGE_SIZE,
    height: IMAGE_SIZE,
    borderRadius: RADIUS.pill,
    boxShadow: '0 0 14px rgba(0, 0, 0, 0.35)',
  },
});
