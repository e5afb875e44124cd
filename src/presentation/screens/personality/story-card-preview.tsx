import { RADIUS, SPACING } from '@presentation/theme/measures';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { CARD_SIZE_PX, toPoints } from './story-card-layout';

/** Leaves room for the header, the start of the description and the share button. */
const MAX_SCREEN_HEIGHT_SHARE = 0.63;

/** Scales the card to fit the screen. A capture ignores the ancestors' transforms, so it still has the full size. */
export function StoryCardPreview({ children }: PropsWithChildren): ReactNode {
  const frame = useSafeAreaFrame();
  const cardWidth = toPoints(CARD_SIZE_PX.width);
  const cardHeight = toPoints(CARD_SIZE_PX.height);
  const scale = Math.min(
    (frame.width - 2 * SPACING.gutter) / cardWidth,
    (frame.height * MAX_SCREEN_HEIGHT_SHARE) / cardHeight,
  );
  return (
    <View style={[styles.frame, { width: cardWidth * scale, height: cardHeight * scale }]}>
      <View style={{ width: cardWidth, height: cardHeight, transform: [{ scale }] }}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
});
