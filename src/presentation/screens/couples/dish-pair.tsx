import { DishImage } from '@presentation/components/dish-image';
import { Icon } from '@presentation/components/icon';
import { RADIUS, SPACING } from '@presentation/theme/measures';
import { createStylesHook } from '@presentation/theme/use-colors';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const IMAGE_SIZE = 96;
const BADGE_SIZE = 48;

/** An illustration: the first and the last of `dishIds` as two tilted cards, joined by a heart. */
export function DishPair({ dishIds }: { readonly dishIds: readonly string[] }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      <DishImage dishId={dishIds.at(0) ?? ''} style={[styles.image, styles.leftImage]} />
      <View style={styles.badge}>
        <Icon name="heart" size={24} color="onAccent" />
      </View>
      <DishImage dishId={dishIds.at(-1) ?? ''} style={[styles.image, styles.rightImage]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', paddingVertical: SPACING.small },
  image: { width: IMAGE_SIZE, height: IMAGE_SIZE, borderRadius: RADIUS.card },
  leftImage: { transform: [{ rotate: '-7deg' }] },
  rightImage: { transform: [{ rotate: '7deg' }] },
  badge: {
    zIndex: 1,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -SPACING.gutter,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
}));
