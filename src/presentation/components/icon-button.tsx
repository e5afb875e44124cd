import type { ColorName } from '@presentation/theme/colors';
import { CARD_SHADOW, MIN_TOUCH_SIZE, RADIUS } from '@presentation/theme/measures';
import { useColors } from '@presentation/theme/use-colors';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

type IconButtonVariant = 'plain' | 'card' | 'primary' | 'secondary' | 'overImage';

const VARIANT_COLORS: Readonly<Record<IconButtonVariant, { background: ColorName | null; content: ColorName }>> = {
  plain: { background: null, content: 'text' },
  card: { background: 'card', content: 'text' },
  primary: { background: 'accent', content: 'onAccent' },
  secondary: { background: 'accentTint', content: 'accent' },
  overImage: { background: 'scrim', content: 'onMood' },
};

interface IconButtonProps {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: IconButtonVariant;
  readonly size?: number;
  readonly isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = MIN_TOUCH_SIZE,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const { background, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[
        styles.button,
        { width: size, height: size },
        background && { backgroundColor: colors[background] },
        variant === 'card' && styles.raised,
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  raised: { boxShadow: CARD_SHADOW },
});
