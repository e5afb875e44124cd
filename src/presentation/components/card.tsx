import { CARD_SHADOW, RADIUS, SPACING } from '@presentation/theme/measures';
import { createStylesHook } from '@presentation/theme/use-colors';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

interface CardProps extends ViewProps {
  /** Without padding, for images and rows that reach the card's edges. */
  readonly isFlush?: boolean;
}

export function Card({ isFlush, style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, isFlush ? styles.flush : styles.padded, style]} {...props} />;
}

const useStyles = createStylesHook((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: RADIUS.card, boxShadow: CARD_SHADOW },
  padded: { padding: SPACING.gutter, gap: SPACING.gap },
  flush: { overflow: 'hidden' },
}));
