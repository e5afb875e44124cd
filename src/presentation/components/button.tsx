import { useIsNarrowScreen } from '@presentation/hooks/use-is-narrow-screen';
import type { ColorName } from '@presentation/theme/colors';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@presentation/theme/measures';
import { useColors } from '@presentation/theme/use-colors';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'card' | 'danger' | 'text' | 'textOnMood';

const VARIANT_COLORS: Readonly<Record<ButtonVariant, { background: ColorName | null; content: ColorName }>> = {
  primary: { background: 'accent', content: 'onAccent' },
  secondary: { background: 'accentTint', content: 'accent' },
  card: { background: 'card', content: 'accent' },
  danger: { background: 'danger', content: 'onAccent' },
  text: { background: null, content: 'accent' },
  textOnMood: { background: null, content: 'onMood' },
};

interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: ButtonVariant;
  readonly icon?: IconName;
  readonly isBusy?: boolean;
  readonly isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
}: ButtonProps): ReactNode {
  const colors = useColors();
  // The smaller label keeps two buttons with icons in one row.
  const textVariant = useIsNarrowScreen() ? 'label' : 'subheading';
  const { background, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={() => {
        if (!isBusy) onPress();
      }}
      disabled={isDisabled}
      aria-busy={isBusy}
      style={[styles.button, background && { backgroundColor: colors[background] }]}
    >
      {isBusy ? <ActivityIndicator color={colors[content]} /> : icon && <Icon name={icon} color={content} />}
      <AppText variant={textVariant} color={content} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: SPACING.tiny,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
});
