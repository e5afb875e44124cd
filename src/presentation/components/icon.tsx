import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorName } from '@presentation/theme/colors';
import { useColors } from '@presentation/theme/use-colors';
import type { ReactNode } from 'react';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: ColorName;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
