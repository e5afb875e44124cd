import { CARD_SHADOW, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@presentation/theme/measures';
import { createStylesHook } from '@presentation/theme/use-colors';
import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from './app-text';
import { Touchable } from './touchable';

interface ChipProps {
  readonly text: string;
  readonly isSelected: boolean;
  readonly onPress: () => void;
  readonly role?: 'radio' | 'button';
  /** The accessibility label, when `text` alone is unclear. */
  readonly label?: string;
}

export function Chip({ text, isSelected, onPress, role = 'radio', label }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      label={label ?? text}
      aria-checked={role === 'radio' ? isSelected : undefined}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <AppText variant="label" color={isSelected ? 'onAccent' : 'text'}>
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

/** One scrolling line of chips that extends through its parent's gutter. */
export function ChipRow({ ref, children }: PropsWithChildren<{ readonly ref?: Ref<ScrollView> }>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accent, boxShadow: CARD_SHADOW },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter },
  rowContent: { paddingHorizontal: SPACING.gutter, gap: SPACING.small },
}));
