import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './app-text';

/** A form field whose options are wrapping chips. */
export function ChipGroup({ label, children }: PropsWithChildren<{ readonly label: string }>): ReactNode {
  return (
    <View>
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
