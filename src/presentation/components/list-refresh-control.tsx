import { useColors } from '@presentation/theme/use-colors';
import type { ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

/** Pull to refresh in the theme's colours. On Android, ScrollView adds `style` and `children` to `props`. */
export function ListRefreshControl(props: RefreshControlProps): ReactNode {
  const colors = useColors();

  return (
    <RefreshControl
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
      {...props}
    />
  );
}
