import type { Post } from '@domain/posts/post';
import { AppText } from '@presentation/components/app-text';
import { Card } from '@presentation/components/card';
import { Pill } from '@presentation/components/pill';
import { RatingStars } from '@presentation/components/rating';
import { Touchable } from '@presentation/components/touchable';
import { useOpenPost } from '@presentation/hooks/use-open-post';
import { messages } from '@presentation/i18n/messages';
import { SPACING } from '@presentation/theme/measures';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PostByline } from './post-byline';
import { FEED_PHOTO_ASPECT_RATIO, PostPhoto } from './post-photo';
import { PostPills } from './post-pills';

export function PostCard({ post }: { readonly post: Post }): ReactNode {
  const openPost = useOpenPost();
  return (
    <Card isFlush>
      <Touchable label={post.dishName} accessibilityHint={describePost(post)} onPress={() => openPost(post)}>
        <View style={styles.cover}>
          <PostPhoto photo={post.photos[0]} style={StyleSheet.absoluteFill} />
          <PostPills post={post}>
            {post.recipe && <Pill background="scrim" icon="reader-outline" text={messages.posts.hasRecipe} />}
          </PostPills>
        </View>
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <AppText variant="subheading" numberOfLines={2} style={styles.title}>
              {post.dishName}
            </AppText>
            <View style={styles.rating}>
              <RatingStars rating={post.rating} />
            </View>
          </View>
          <AppText>{messages.posts.formatPlace(post)}</AppText>
          <PostByline post={post} />
        </View>
      </Touchable>
    </Card>
  );
}

function describePost(post: Post): string {
  const hiddenState = post.hiddenReason ? [messages.posts.hiddenStates[post.hiddenReason].label] : [];
  return [
    ...hiddenState,
    messages.common.formatRating(post.rating),
    messages.posts.formatPlace(post),
    post.authorName,
  ].join(', ');
}

const styles = StyleSheet.create({
  cover: { aspectRatio: FEED_PHOTO_ASPECT_RATIO },
  texts: { gap: 2, padding: SPACING.gap },
  titleRow: { flexDirection: 'row', gap: SPACING.small },
  title: { flex: 1 },
  rating: { paddingTop: 3 },
});
