import { AppText } from '@presentation/components/app-text';
import { messages } from '@presentation/i18n/messages';
import { RADIUS, SPACING } from '@presentation/theme/measures';
import { createStylesHook } from '@presentation/theme/use-colors';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Shows on a dragged card what the swipe means. */
export function SwipeStamp({ isLike }: { readonly isLike: boolean }): ReactNode {
  const styles = useStyles();
  const texts = messages.couples.deck;
  return (
    <View style={[styles.stamp, isLike ? styles.like : styles.skip]}>
      <AppText variant="heading" color="onAccent">
        {isLike ? texts.likeStamp : texts.skipStamp}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  stamp: {
    marginTop: 64,
    marginHorizontal: SPACING.large,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.control,
  },
  like: { alignSelf: 'flex-start', backgroundColor: colors.success, transform: [{ rotate: '-12deg' }] },
  skip: { alignSelf: 'flex-end', backgroundColor: colors.danger, transform: [{ rotate: '12deg' }] },
}));
