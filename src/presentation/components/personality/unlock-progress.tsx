import { PERSONALITY_UNLOCK_COUNT } from '@domain/journal/personality';
import { AppText } from '@presentation/components/app-text';
import { ProgressBar } from '@presentation/components/progress-bar';
import { messages } from '@presentation/i18n/messages';
import { SPACING } from '@presentation/theme/measures';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export function UnlockProgress({ cookCount }: { readonly cookCount: number }): ReactNode {
  const progressText = messages.journal.personality.formatProgress(cookCount);
  return (
    <View accessible role="progressbar" aria-label={progressText} style={styles.row}>
      <View style={styles.bar}>
        <ProgressBar progress={cookCount / PERSONALITY_UNLOCK_COUNT} />
      </View>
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
