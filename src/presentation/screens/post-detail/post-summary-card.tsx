import type { Post } from '@domain/posts/post';
import { AppText } from '@presentation/components/app-text';
import { Card } from '@presentation/components/card';
import { Icon } from '@presentation/components/icon';
import { PostByline } from '@presentation/components/posts/post-byline';
import { RatingStars } from '@presentation/components/rating';
import { messages } from '@presentation/i18n/messages';
import { SPACING } from '@presentation/theme/measures';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoCarousel } from './photo-carousel';

export function PostSummaryCard({ post }: { readonly post: Post }): ReactNode {
  return (
    <Card isFlush>
      {/* The key returns the carousel to the cover after an edit. */}
      <PhotoCarousel key={post.updatedAt} post={post} />
      <View style={styles.texts}>
        <AppText variant="heading" role="heading">
          {post.dishName}
        </AppText>
        <RatingStars rating={post.rating} size={22} />
        <View style={styles.placeRow}>
          <Icon name={post.placeType === 'home' ? 'home-outline' : 'location-outline'} color="accent" />
          <AppText variant="label" style={styles.place}>
            {messages.posts.formatPlace(post)}
          </AppText>
        </View>
        {post.text !== '' && (
          <AppText variant="lead" selectable>
            {post.text}
          </AppText>
        )}
        <PostByline post={post} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.small, padding: SPACING.gutter },
  placeRow: { flexDirection: 'row', gap: 6 },
  place: { flex: 1 },
});
