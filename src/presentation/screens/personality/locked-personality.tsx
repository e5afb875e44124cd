import { AppText } from '@presentation/components/app-text';
import { Button } from '@presentation/components/button';
import { Card } from '@presentation/components/card';
import { StackHeader } from '@presentation/components/headers';
import { Page } from '@presentation/components/page';
import { CrossStitch } from '@presentation/components/personality/cross-stitch';
import { PERSONALITY_THEMES } from '@presentation/components/personality/personality-themes';
import { UnlockProgress } from '@presentation/components/personality/unlock-progress';
import { useUserScope } from '@presentation/context/app-context';
import { messages } from '@presentation/i18n/messages';
import { RADIUS, SPACING } from '@presentation/theme/measures';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

export function LockedPersonality(): ReactNode {
  const cookCount = useStore(useUserScope().journal, (state) => state.entries.length);
  const navigation = useNavigation();
  const texts = messages.journal.personality;
  return (
    <Page
      header={<StackHeader title={texts.title} />}
      footer={<Button icon="add" label={messages.journal.addEntry} onPress={() => navigation.navigate('LogDish')} />}
    >
      <View style={styles.content}>
        <View aria-hidden style={styles.tiles}>
          {Object.entries(PERSONALITY_THEMES).map(([type, { background, highlight, motif }]) => (
            <View key={type} style={[styles.tile, { backgroundColor: background }]}>
              <CrossStitch grid={motif} highlightColor={highlight} width={65} />
            </View>
          ))}
        </View>
        <AppText variant="heading" role="heading" isCentered>
          {texts.lockedTitle}
        </AppText>
        <Card>
          <AppText variant="label" isCentered>
            {texts.formatRemainingCooks(cookCount)}
          </AppText>
          <UnlockProgress cookCount={cookCount} />
        </Card>
        <AppText color="mutedText" isCentered>
          {texts.lockedDescription}
        </AppText>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.gap },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small, marginBottom: SPACING.tiny },
  tile: { flexBasis: '30%', flexGrow: 1, alignItems: 'center', paddingVertical: '4%', borderRadius: RADIUS.card },
});
