import type { CookEntry } from '@domain/journal/cook-entry';
import { AppText } from '@presentation/components/app-text';
import { Card } from '@presentation/components/card';
import { DishImage } from '@presentation/components/dish-image';
import { Icon } from '@presentation/components/icon';
import { RatingStars } from '@presentation/components/rating';
import { Touchable } from '@presentation/components/touchable';
import { messages } from '@presentation/i18n/messages';
import { RADIUS, SPACING } from '@presentation/theme/measures';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface EntryRowProps {
  readonly entry: CookEntry;
  readonly isSynced: boolean;
  readonly onPress: () => void;
}

export function EntryRow({ entry: { dishId, mood, note, rating }, isSynced, onPress }: EntryRowProps): ReactNode {
  const texts = messages.journal;
  const dishName = texts.formatDishName(dishId);
  const subtitle = note ?? messages.dishes.moods[mood].label;
  const labelParts = [
    dishName,
    rating !== null && messages.common.formatRating(rating),
    subtitle,
    !isSynced && texts.unsynced,
  ];
  return (
    <Touchable label={labelParts.filter(Boolean).join(', ')} accessibilityHint={texts.editHint} onPress={onPress}>
      <Card style={styles.card}>
        <DishImage dishId={dishId} style={styles.thumbnail} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <AppText variant="subheading" style={styles.shrinking}>
              {dishName}
            </AppText>
            {rating !== null && <RatingStars rating={rating} size={14} />}
          </View>
          <AppText variant="caption" color="mutedText" numberOfLines={3}>
            {subtitle}
          </AppText>
          {!isSynced && (
            <View style={styles.syncMark}>
              <Icon name="cloud-upload-outline" size={14} color="accent" />
              <AppText variant="captionStrong" color="accent" style={styles.shrinking}>
                {texts.unsynced}
              </AppText>
            </View>
          )}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: SPACING.gap },
  thumbnail: { width: 56, height: 56, borderRadius: RADIUS.control },
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
  syncMark: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  shrinking: { flexShrink: 1 },
});
