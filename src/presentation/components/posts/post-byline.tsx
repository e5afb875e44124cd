import type { Post } from '@domain/posts/post';
import { AppText } from '@presentation/components/app-text';
import { useElapsedTimeText } from '@presentation/hooks/use-elapsed-time-text';
import { SPACING } from '@presentation/theme/measures';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export function PostByline({ post }: { readonly post: Post }): ReactNode {
  const elapsedTimeText = useElapsedTimeText(post.createdAt);
  return (
    <View accessible style={styles.row}>
      <AppText variant="caption" color="mutedText">
        {post.authorName} ·
      </AppText>
      <AppText variant="caption" color="mutedText">
        {elapsedTimeText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.tiny } });
