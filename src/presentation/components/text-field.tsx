import { messages } from '@presentation/i18n/messages';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@presentation/theme/measures';
import { FONT_FAMILIES, TEXT_STYLES } from '@presentation/theme/typography';
import { createStylesHook, useColors } from '@presentation/theme/use-colors';
import type { ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { AppText } from './app-text';
import { ErrorText } from './error-text';

// maxLength is omitted because it silently truncates pasted text.
export interface TextFieldProps extends Omit<TextInputProps, 'maxLength' | 'style'> {
  readonly label: string;
  readonly value: string;
  readonly errorText?: string | null | undefined;
  /** Shows a counter. The form's schema refuses a longer value. */
  readonly lengthLimit?: number;
  readonly ref?: Ref<TextInput>;
}

export function TextField({ label, errorText, lengthLimit, ...props }: TextFieldProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const { length } = props.value.trim();
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {lengthLimit !== undefined && (
          <AppText variant="caption" color={length > lengthLimit ? 'danger' : 'mutedText'}>
            {messages.common.formatCharacterCount(length, lengthLimit)}
          </AppText>
        )}
      </View>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.mutedText}
        cursorColor={colors.accent}
        style={[styles.input, props.multiline && styles.multilineInput, Boolean(errorText) && styles.invalidInput]}
        {...props}
      />
      <ErrorText text={errorText} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.small },
  label: { flex: 1 },
  input: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: SPACING.gap,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_STYLES.lead.fontSize,
  },
  multilineInput: { minHeight: 2 * CONTROL_HEIGHT, maxHeight: 4 * CONTROL_HEIGHT, textAlignVertical: 'top' },
  invalidInput: { borderColor: colors.danger },
}));
