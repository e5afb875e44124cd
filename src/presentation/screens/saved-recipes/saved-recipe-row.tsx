import type { Post } from '@domain/posts/post';
import { AppText } from '@presentation/components/app-text';
import { Card } from '@presentation/components/card';
import { Icon } from '@presentation/components/icon';
import { IconButton } from '@presentation/components/icon-button';
import { ListRow } from '@presentation/components/list-row';
import { PostPhoto } from '@presentation/components/posts/post-photo';
import { useOpenPost } from '@presentation/hooks/use-open-post';
import { messages } from '@presentation/i18n/messages';
import { RADIUS, SPACING } from '@presentation/theme/measures';
import { createStylesHook } from '@presentation/theme/use-colors';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

const REMOVAL_SWIPE_DISTANCE = 96;

interface SavedRecipeRowProps {
  readonly post: Post;
  readonly onRemove: () => Promise<void>;
}

/** A swipe to the left removes the recipe, and so does the bookmark button. */
export function SavedRecipeRow({ post, onRemove }: SavedRecipeRowProps): ReactNode {
  const styles = useStyles();
  const openPost = useOpenPost();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const texts = messages.posts.savedRecipes;

  async function removeAfterSwipe(): Promise<void> {
    await onRemove();
    // The row is still mounted only if the removal failed at once.
    swipeableRef.current?.close();
  }

  return (
    <Card isFlush>
      <Swipeable
        ref={swipeableRef}
        rightThreshold={REMOVAL_SWIPE_DISTANCE}
        onSwipeableOpen={() => void removeAfterSwipe()}
        childrenContainerStyle={styles.content}
        renderRightActions={() => (
          <View aria-hidden style={styles.action}>
            <Icon name="trash-outline" color="onAccent" />
            <AppText variant="label" color="onAccent">
              {texts.swipeAction}
            </AppText>
          </View>
        )}
      >
        <ListRow
          title={post.dishName}
          subtitle={texts.formatAuthor(post.authorName)}
          leading={<PostPhoto photo={post.photos[0]} style={styles.thumbnail} />}
          trailing={
            <IconButton
              variant="secondary"
              icon="bookmark"
              label={texts.formatRemove(post.dishName)}
              onPress={() => void onRemove()}
            />
          }
          onPress={() => openPost(post)}
        />
      </Swipeable>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { backgroundColor: colors.card },
  thumbnail: { width: 64, height: 64, borderRadius: RADIUS.control },
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.gutter,
    backgroundColor: colors.danger,
  },
}));
