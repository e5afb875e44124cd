import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './app-text';

interface ChipGroupProps extends PropsWithChildren {
  readonly label: string;
  readonly isCentered?: boolean;
}

/** Wrapping chips of which one is selected. Only screen readers get the label. */
export function ChipGroup({ label, isCentered = false, children }: ChipGroupProps): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.chips, isCentered && styles.centered]}>
      {children}
    </View>
  );
}

/** A chip group under its visible label. */
export function ChipField({ label, children }: PropsWithChildren<{ readonly label: string }>): ReactNode {
  return (
    <View>
      <AppText variant="label">{label}</AppText>
      <ChipGroup label={label}>{children}</ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  centered: { justifyContent: 'center' },
});
