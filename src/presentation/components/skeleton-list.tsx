import { messages } from '@presentation/i18n/messages';
import { RADIUS, SPACING } from '@presentation/theme/measures';
import { createStylesHook } from '@presentation/theme/use-colors';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface SkeletonListProps {
  readonly rowCount: number;
  readonly rowHeight: number;
}

export function SkeletonList({ rowCount, rowHeight }: SkeletonListProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={messages.common.loading} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.row, { height: rowHeight }]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { gap: SPACING.gap },
  row: { borderRadius: RADIUS.card, backgroundColor: colors.divider },
}));
