import type { PartnerView, SessionView } from '@domain/couples/session-view';
import { AppText } from '@presentation/components/app-text';
import { ProgressBar } from '@presentation/components/progress-bar';
import { messages } from '@presentation/i18n/messages';
import { SPACING } from '@presentation/theme/measures';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface SwipeProgressProps {
  readonly session: SessionView;
  readonly partner: PartnerView;
}

/** How many cards each partner has swiped. */
export function SwipeProgress({ session, partner }: SwipeProgressProps): ReactNode {
  return (
    <>
      <ProgressRow name={messages.couples.you} swipeCount={session.swipeCount} cardCount={session.deck.length} />
      <ProgressRow name={partner.name} swipeCount={partner.swipeCount} cardCount={session.deck.length} />
    </>
  );
}

interface ProgressRowProps {
  readonly name: string;
  readonly swipeCount: number;
  readonly cardCount: number;
}

function ProgressRow({ name, swipeCount, cardCount }: ProgressRowProps): ReactNode {
  const progressText = messages.couples.formatProgress(swipeCount, cardCount);
  return (
    <View accessible role="progressbar" aria-label={`${name}: ${progressText}`} style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="label" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        <AppText color="mutedText">{progressText}</AppText>
      </View>
      <ProgressBar progress={swipeCount / cardCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.tiny },
  texts: { flexDirection: 'row', gap: SPACING.gap },
  name: { flex: 1 },
});
