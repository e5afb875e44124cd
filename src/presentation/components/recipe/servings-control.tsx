import { MAX_SERVINGS, MIN_SERVINGS } from '@domain/dishes/recipe';
import { AppText } from '@presentation/components/app-text';
import { IconButton } from '@presentation/components/icon-button';
import { messages } from '@presentation/i18n/messages';
import { SPACING } from '@presentation/theme/measures';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

interface ServingsControlProps {
  readonly servings: number;
  /** Without it, only the number is shown. */
  readonly onChange: ((servings: number) => void) | undefined;
}

export function ServingsControl({ servings, onChange }: ServingsControlProps): ReactNode {
  const { recipe } = messages.dishes;
  const label = (
    <AppText variant="label" isCentered style={styles.label}>
      {recipe.formatServings(servings)}
    </AppText>
  );

  function changeServings(newServings: number): void {
    onChange?.(newServings);
    AccessibilityInfo.announceForAccessibility(recipe.formatServings(newServings));
  }

  if (!onChange) return label;
  return (
    <View style={styles.row}>
      <IconButton
        variant="secondary"
        icon="remove"
        label={recipe.decreaseServings}
        isDisabled={servings <= MIN_SERVINGS}
        onPress={() => changeServings(servings - 1)}
      />
      {label}
      <IconButton
        variant="secondary"
        icon="add"
        label={recipe.increaseServings}
        isDisabled={servings >= MAX_SERVINGS}
        onPress={() => changeServings(servings + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  label: { minWidth: 80 },
});
