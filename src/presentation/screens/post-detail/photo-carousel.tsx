import type { PhotoRef, Post } from '@domain/posts/post';
import { IconButton } from '@presentation/components/icon-button';
import { Pill } from '@presentation/components/pill';
import { FEED_PHOTO_ASPECT_RATIO, PostPhoto } from '@presentation/components/posts/post-photo';
import { PostPills } from '@presentation/components/posts/post-pills';
import { messages } from '@presentation/i18n/messages';
import { SPACING } from '@presentation/theme/measures';
import { useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const MIN_ASPECT_RATIO = 4 / 5;

/** A post's photos, one a page. A swipe or the buttons turn the pages. */
export function PhotoCarousel({ post }: { readonly post: Post }): ReactNode {
  const { photos } = post;
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [photoIndex, setPhotoIndex] = useState(0);
  const aspectRatio = getAspectRatio(photos[0]);
  const texts = messages.posts.detail;
  const counterText = texts.formatPhotoCounter(photoIndex + 1, photos.length);

  function updatePhotoIndex(scrollOffset: number): void {
    if (width > 0) setPhotoIndex(clamp(Math.round(scrollOffset / width), 0, photos.length - 1));
  }

  function showPhoto(index: number): void {
    scrollViewRef.current?.scrollTo({ x: index * width, animated: !isMotionReduced });
    AccessibilityInfo.announceForAccessibility(texts.formatPhotoCounter(index + 1, photos.length));
  }

  return (
    <View style={{ aspectRatio }}>
      <View
        accessible
        role="img"
        aria-label={texts.photos}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={StyleSheet.absoluteFill}
      >
        <ScrollView
          ref={scrollViewRef}
          testID="photo-carousel"
          horizontal
          pagingEnabled
          scrollEnabled={photos.length > 1}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => updatePhotoIndex(nativeEvent.contentOffset.x)}
        >
          {photos.map((photo, index) => (
            <PostPhoto key={index} photo={photo} style={{ width, height: width / aspectRatio }} />
          ))}
        </ScrollView>
      </View>
      <PostPills post={post}>
        {photos.length > 1 && <Pill background="scrim" icon="images-outline" text={counterText} />}
      </PostPills>
      {photos.length > 1 && (
        <View style={styles.pageButtons}>
          <IconButton
            variant="overImage"
            icon="chevron-back"
            label={texts.previousPhoto}
            isDisabled={photoIndex === 0}
            onPress={() => showPhoto(photoIndex - 1)}
          />
          <IconButton
            variant="overImage"
            icon="chevron-forward"
            label={texts.nextPhoto}
            isDisabled={photoIndex === photos.length - 1}
            onPress={() => showPhoto(photoIndex + 1)}
          />
        </View>
      )}
    </View>
  );
}

/** The frame follows the cover, within limits that keep the dish name on the first screen. */
function getAspectRatio(cover: PhotoRef | undefined): number {
  return cover ? clamp(cover.width / cover.height, MIN_ASPECT_RATIO, FEED_PHOTO_ASPECT_RATIO) : FEED_PHOTO_ASPECT_RATIO;
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

const styles = StyleSheet.create({
  pageButtons: {
    position: 'absolute',
    right: SPACING.gap,
    bottom: SPACING.gap,
    flexDirection: 'row',
    gap: SPACING.small,
  },
});
