import type { FormPhoto } from '@domain/posts/post-form';
import { AppText } from '@presentation/components/app-text';
import { Icon } from '@presentation/components/icon';
import { PostPhoto } from '@presentation/components/posts/post-photo';
import { Touchable } from '@presentation/components/touchable';
import { messages } from '@presentation/i18n/messages';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@presentation/theme/measures';
import { createStylesHook } from '@presentation/theme/use-colors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface PhotoGridProps {
  readonly photos: readonly FormPhoto[];
  readonly onChange: (photos: FormPhoto[]) => void;
}

/** Pressing a photo moves it to the first index, which is the cover. */
export function PhotoGrid({ photos, onChange }: PhotoGridProps): ReactNode {
  const styles = useStyles();
  const texts = messages.postEditor.photos;
  return (
    <>
      <View style={styles.grid}>
        {photos.map((photo, index) => {
          const otherPhotos = photos.filter((other) => other !== photo);
          return (
            <View key={photo.fileId} style={styles.cell}>
              <Touchable
                role="radio"
                label={texts.formatMakeCover(index + 1)}
                aria-checked={index === 0}
                onPress={() => onChange([photo, ...otherPhotos])}
                style={styles.tile}
              >
                <PostPhoto photo={photo} style={StyleSheet.absoluteFill} />
                {index === 0 && (
                  <View style={styles.coverLabel}>
                    <AppText variant="captionStrong" color="onAccent" isCentered numberOfLines={1}>
                      {texts.cover}
                    </AppText>
                  </View>
                )}
              </Touchable>
              <Touchable
                label={texts.formatRemove(index + 1)}
                onPress={() => onChange(otherPhotos)}
                style={styles.removeButton}
              >
                <View style={styles.removeBadge}>
                  <Icon name="close" size={18} color="onMood" />
                </View>
              </Touchable>
            </View>
          );
        })}
      </View>
      {photos.length > 1 && (
        <AppText variant="caption" color="mutedText">
          {texts.coverHint}
        </AppText>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.tiny },
  cell: { width: '33.3%', padding: SPACING.tiny },
  tile: { aspectRatio: 1, justifyContent: 'flex-end', overflow: 'hidden', borderRadius: RADIUS.control },
  coverLabel: { padding: SPACING.tiny, backgroundColor: colors.accent },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeBadge: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.scrim,
  },
}));
