import { useColors } from '@presentation/theme/use-colors';
import type { ReactNode } from 'react';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

const BAR_HEIGHT = 8;

/** `progress` is between 0 and 1. The bar is decorative: its parent carries the accessibility role and label. */
export function ProgressBar({ progress }: { readonly progress: number }): ReactNode {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();

  return (
    <Bar
      progress={progress}
      width={null}
      height={BAR_HEIGHT}
      borderWidth={0}
      borderRadius={BAR_HEIGHT / 2}
      color={colors.accent}
      unfilledColor={colors.divider}
      animated={!isMotionReduced}
      useNativeDriver
    />
  );
}
