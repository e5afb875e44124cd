import type { ColorName } from '@presentation/theme/colors';
import { TEXT_STYLES, type TextVariant } from '@presentation/theme/typography';
import { useColors } from '@presentation/theme/use-colors';
import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

/** Large variants stop scaling earlier, so that a word still fits the width of a small phone. */
const MAX_SCALED_FONT_SIZE = 44;

interface AppTextProps extends TextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  readonly isCentered?: boolean;
}

export function AppText({ variant = 'body', color = 'text', isCentered, style, ...props }: AppTextProps): ReactNode {
  const colors = useColors();
  const textStyle = TEXT_STYLES[variant];
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / textStyle.fontSize}
      style={[textStyle, { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
