import type { ModeratedPost } from '@domain/moderation/moderation-service';
import type { Post } from '@domain/posts/post';
import { AppText } from '@presentation/components/app-text';
import { Card } from '@presentation/components/card';
import { Icon } from '@presentation/components/icon';
import { Pill } from '@presentation/components/pill';
import { PostByline } from '@presentation/components/posts/post-byline';
import { PostPhoto } from '@presentation/components/posts/post-photo';
import { Touchable } from '@presentation/components/touchable';
import { useOpenPost } from '@presentation/hooks/use-open-post';
import { messages } from '@presentation/i18n/messages';
import { SPACING } from '@presentation/theme/measures';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ModerationActions } from './moderation-actions';
import { ReportList } from './report-list';

/** Shows every photo side by side. A press opens the whole post, with its recipe. */
export function ModeratedPostCard({ post }: { readonly post: ModeratedPost }): ReactNode {
  const openPost = useOpenPost();
  const visibilityText = describeVisibility(post);
  const isVisible = post.status === 'visible';
  return (
    <Card isFlush testID={`moderated-post-${post.id}`}>
      <Touchable
        label={post.dishName}
        accessibilityHint={[visibilityText, post.authorName, post.text].join(', ')}
        onPress={() => openPost(post)}
      >
        <View style={styles.photos}>
          {post.photos.map((photo, index) => (
            <PostPhoto key={index} photo={photo} style={styles.fill} />
          ))}
          <View style={styles.pill}>
            <Pill
              background={isVisible ? 'scrim' : 'accent'}
              icon={isVisible ? 'eye-outline' : 'eye-off-outline'}
              text={visibilityText}
            />
          </View>
        </View>
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <AppText variant="subheading" style={styles.fill}>
              {post.dishName}
            </AppText>
            <Icon name="chevron-forward" color="mutedText" />
          </View>
          {post.text !== '' && <AppText numberOfLines={4}>{post.text}</AppText>}
          <PostByline post={post} />
        </View>
      </Touchable>
      <View style={styles.decision}>
        {post.openReports.length > 0 && <ReportList reports={post.openReports} />}
        <ModerationActions post={post} />
      </View>
    </Card>
  );
}

function describeVisibility({ hiddenReason }: Post): string {
  if (hiddenReason === 'moderator') return messages.posts.hiddenStates.moderator.label;
  return hiddenReason === 'reports' ? messages.moderation.queue.autoHidden : messages.moderation.queue.stillVisible;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  photos: { flexDirection: 'row', gap: 2, aspectRatio: 2 },
  pill: { position: 'absolute', top: SPACING.gap, left: SPACING.gap },
  texts: { gap: SPACING.tiny, padding: SPACING.gap },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  decision: { gap: SPACING.gap, paddingHorizontal: SPACING.gap, paddingBottom: SPACING.tiny },
});
