import { MIN_TOUCH_SIZE, SPACING } from '@presentation/theme/measures';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

const ICONS = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
} as const;

interface OptionRowProps {
  readonly role: keyof typeof ICONS;
  readonly label: string;
  readonly hint?: string;
  readonly isChecked: boolean;
  readonly onPress: () => void;
}

export function OptionRow({ role, label, hint, isChecked, onPress }: OptionRowProps): ReactNode {
  return (
    <Touchable
      role={role}
      label={label}
      accessibilityHint={hint}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText variant="subheading">{label}</AppText>
        {hint !== undefined && (
          <AppText variant="caption" color="mutedText">
            {hint}
          </AppText>
        )}
      </View>
      <Icon
        name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
        size={28}
        color={isChecked ? 'accent' : 'outline'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  texts: { flex: 1 },
});
