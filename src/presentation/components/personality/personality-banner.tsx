import type { PersonalityType } from '@domain/journal/personality';
import { AppText } from '@presentation/components/app-text';
import { Card } from '@presentation/components/card';
import { Icon } from '@presentation/components/icon';
import { Touchable } from '@presentation/components/touchable';
import { useUserScope } from '@presentation/context/app-context';
import { messages } from '@presentation/i18n/messages';
import { SPACING } from '@presentation/theme/measures';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { CrossStitch } from './cross-stitch';
import { PERSONALITY_THEMES } from './personality-themes';
import { UnlockProgress } from './unlock-progress';

const texts = messages.journal.personality;

/** The user's type, or the progress towards it. It opens Personality. */
export function PersonalityBanner(): ReactNode {
  const { journal } = useUserScope();
  const type = useStore(journal, (state) => state.personality?.type);
  const cookCount = useStore(journal, (state) => state.entries.length);
  const isJournalComplete = useStore(journal, (state) => state.isLoaded && state.isRestored && !state.loadError);
  const navigation = useNavigation();

  if (!type && !isJournalComplete) return <UnknownBanner />;
  return (
    <Touchable
      label={`${texts.label}: ${type ? texts.types[type].name : texts.formatRemainingCooks(cookCount)}`}
      onPress={() => navigation.navigate('Personality')}
    >
      {type ? <UnlockedBanner type={type} /> : <LockedBanner cookCount={cookCount} />}
    </Touchable>
  );
}

/** The entries that are still missing may unlock the personality, so it shows no progress. */
function UnknownBanner(): ReactNode {
  return (
    <Card accessible aria-label={`${texts.label}: ${texts.unknown}`} style={[styles.card, styles.row]}>
      <Icon name="hourglass-outline" size={24} color="accent" />
      <View style={styles.texts}>
        <AppText variant="caption" color="mutedText">
          {texts.label}
        </AppText>
        <AppText variant="label">{texts.unknown}</AppText>
      </View>
    </Card>
  );
}

function UnlockedBanner({ type }: { readonly type: PersonalityType }): ReactNode {
  const { background, highlight, motif } = PERSONALITY_THEMES[type];
  return (
    <Card style={[styles.card, styles.row, { backgroundColor: background }]}>
      <CrossStitch grid={motif} highlightColor={highlight} width={39} />
      <View style={[styles.texts, styles.wideTexts]}>
        <AppText variant="caption" color="onMood">
          {texts.label}
        </AppText>
        <AppText variant="heading" color="onMood" numberOfLines={2} adjustsFontSizeToFit>
          {texts.types[type].name}
        </AppText>
      </View>
      <Icon name="chevron-forward" color="onMood" />
    </Card>
  );
}

function LockedBanner({ cookCount }: { readonly cookCount: number }): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Icon name="lock-closed-outline" size={24} color="accent" />
        <View style={styles.texts}>
          <AppText variant="caption" color="mutedText">
            {texts.label}
          </AppText>
          <AppText variant="label">{texts.formatRemainingCooks(cookCount)}</AppText>
        </View>
        <Icon name="chevron-forward" color="mutedText" />
      </View>
      <UnlockProgress cookCount={cookCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  texts: { flex: 1 },
  // The longest word of a type's name needs the gap before the chevron on a 320 pt screen.
  wideTexts: { marginRight: -SPACING.gap },
});
