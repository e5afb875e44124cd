import type { Post } from '@domain/posts/post';
import { Pill } from '@presentation/components/pill';
import { messages } from '@presentation/i18n/messages';
import { SPACING } from '@presentation/theme/measures';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Covers its parent, a photo, with the post's cuisine and hidden state. `children` go to the top right corner. */
export function PostPills({ post, children }: PropsWithChildren<{ readonly post: Post }>): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.row}>
        <Pill text={messages.dishes.cuisines[post.cuisine]} />
        {children}
      </View>
      {post.hiddenReason && (
        <Pill background="scrim" icon="eye-off-outline" text={messages.posts.hiddenStates[post.hiddenReason].label} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { gap: SPACING.small, padding: SPACING.gap, pointerEvents: 'none' },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.small },
});
