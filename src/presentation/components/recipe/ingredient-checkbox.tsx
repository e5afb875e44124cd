import { AppText } from '@presentation/components/app-text';
import { Icon } from '@presentation/components/icon';
import { Touchable } from '@presentation/components/touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@presentation/theme/measures';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export function IngredientCheckbox({ text }: { readonly text: string }): ReactNode {
  const [isChecked, setIsChecked] = useState(false);
  return (
    <Touchable
      role="checkbox"
      label={text}
      aria-checked={isChecked}
      onPress={() => setIsChecked(!isChecked)}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isChecked ? 'accent' : 'outline'}
      />
      <AppText
        variant="lead"
        color={isChecked ? 'mutedText' : 'text'}
        style={[styles.text, isChecked && styles.checked]}
      >
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  text: { flex: 1, paddingVertical: SPACING.tiny },
  checked: { textDecorationLine: 'line-through' },
});
