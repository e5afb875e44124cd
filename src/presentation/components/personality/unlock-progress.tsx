import { PERSONALITY_UNLOCK_COUNT } from '@domain/journal/personality';
import { AppText } from '@presentation/components/app-text';
import { messages } from '@presentation/i18n/messages';
import { SPACING } from '@presentation/theme/measures';
import { useColors } from '@presentation/theme/use-colors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

const BAR_HEIGHT = 10;

export function UnlockProgress({ cookCount }: { readonly cookCount: number }): ReactNode {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const progressText = messages.journal.personality.formatProgress(cookCount);
  return (
    <View accessible role="progressbar" aria-label={progressText} style={styles.row}>
      <Bar
        progress={cookCount / PERSONALITY_UNLOCK_COUNT}
        width={null}
        height={BAR_HEIGHT}
        borderWidth={0}
        borderRadius={BAR_HEIGHT / 2}
        color={colors.accent}
        unfilledColor={colors.divider}
        animated={!isMotionReduced}
        useNativeDriver
        style={styles.bar}
      />
      <AppText variant="captionStrong" color="mutedText">
        {progressText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  bar: { flex: 1 },
});
