import { RADIUS, SPACING } from '@presentation/theme/measures';
import { createStylesHook } from '@presentation/theme/use-colors';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { AppText } from './app-text';
import { extractCodeDigits } from './extract-code-digits';

interface CodeFieldProps extends Pick<TextInputProps, 'autoFocus' | 'autoComplete' | 'onSubmitEditing'> {
  readonly label: string;
  readonly digitCount: number;
  readonly value: string;
  readonly onChange: (digits: string) => void;
  readonly isInvalid: boolean;
}

/** Draws one cell a digit under a single transparent input, so paste, autofill and screen readers see one field. */
export function CodeField({ label, digitCount, value, onChange, isInvalid, ...props }: CodeFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, digitCount - 1) : null;
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: digitCount }, (_, index) => (
          <View
            key={index}
            style={[styles.cell, index === activeIndex && styles.activeCell, isInvalid && styles.invalidCell]}
          >
            <AppText variant="title">{value[index]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={(text) => onChange(extractCodeDigits(text, value, digitCount))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        selection={{ start: value.length, end: value.length }}
        inputMode="numeric"
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
        {...props}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  cells: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.small },
  cell: {
    flex: 1,
    maxWidth: 60,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
  activeCell: { borderWidth: 2, borderColor: colors.accent },
  invalidCell: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
