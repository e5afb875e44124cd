import { PERSONALITY_FOREGROUND } from '@presentation/components/personality/personality-themes';
import { FONT_FAMILIES } from '@presentation/theme/typography';
import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { toPoints } from './story-card-layout';

const LINE_HEIGHT_RATIO = 1.2;

interface StoryCardTextProps extends TextProps {
  readonly sizePx: number;
  readonly weight?: keyof typeof FONT_FAMILIES;
  readonly color?: string;
}

/** Text that is part of the image, so it ignores the system font scale and the theme. */
export function StoryCardText({
  sizePx,
  weight = 'semiBold',
  color = PERSONALITY_FOREGROUND,
  style,
  ...props
}: StoryCardTextProps): ReactNode {
  const fontSize = toPoints(sizePx);
  return (
    <Text
      allowFontScaling={false}
      style={[
        {
          fontFamily: FONT_FAMILIES[weight],
          fontSize,
          lineHeight: fontSize * LINE_HEIGHT_RATIO,
          color,
          textAlign: 'center',
        },
        style,
      ]}
      {...props}
    />
  );
}
