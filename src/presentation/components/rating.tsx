import { messages } from '@presentation/i18n/messages';
import { MIN_TOUCH_SIZE } from '@presentation/theme/measures';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

const STAR_VALUES = [1, 2, 3, 4, 5];

export function RatingStars({ rating, size = 16 }: { readonly rating: number; readonly size?: number }): ReactNode {
  return (
    <View accessible role="img" aria-label={messages.common.formatRating(rating)} style={styles.row}>
      {STAR_VALUES.map((value) => (
        <Icon key={value} name={value <= rating ? 'star' : 'star-outline'} size={size} color="rating" />
      ))}
    </View>
  );
}

interface RatingFieldProps {
  readonly label: string;
  readonly rating: number | null;
  /** Pressing the selected star reports `null`. */
  readonly onChange: (rating: number | null) => void;
}

export function RatingField({ label, rating, onChange }: RatingFieldProps): ReactNode {
  return (
    <View>
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {STAR_VALUES.map((value) => (
          <Touchable
            key={value}
            role="radio"
            label={messages.common.formatStarCount(value)}
            aria-checked={value === rating}
            onPress={() => onChange(value === rating ? null : value)}
            style={styles.star}
          >
            <Icon name={value <= (rating ?? 0) ? 'star' : 'star-outline'} size={32} color="rating" />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  star: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
