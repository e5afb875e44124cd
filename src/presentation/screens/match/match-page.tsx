import { MATCH_GRADIENT_COLORS } from '@presentation/theme/colors';
import { SPACING } from '@presentation/theme/measures';
import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The counterpart of `Page` on a full-screen gradient. */
export function MatchPage({ footer, children }: PropsWithChildren<{ readonly footer: ReactNode }>): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <LinearGradient
      colors={MATCH_GRADIENT_COLORS}
      style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      {isFocused && <StatusBar style="light" />}
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      <View style={styles.footer}>{footer}</View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.gap,
  },
  footer: { gap: SPACING.tiny, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.tiny },
});
