import type { SessionView } from '@domain/couples/session-view';
import { AppText } from '@presentation/components/app-text';
import { Icon } from '@presentation/components/icon';
import { Touchable } from '@presentation/components/touchable';
import { messages } from '@presentation/i18n/messages';
import { MIN_TOUCH_SIZE, SPACING } from '@presentation/theme/measures';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** The number of the current card, and the match count, which opens Match. */
export function DeckStatusRow({ session }: { readonly session: SessionView }): ReactNode {
  const navigation = useNavigation();
  const texts = messages.couples.deck;
  const progressText = messages.couples.formatProgress(session.swipeCount + 1, session.deck.length);
  const matchCountText = session.decision && texts.formatMatchCount(session.decision.dishIds.length);
  return (
    <View style={styles.row}>
      <AppText variant="label" aria-label={texts.formatCardLabel(progressText)}>
        {progressText}
      </AppText>
      {matchCountText ? (
        <Touchable label={matchCountText} onPress={() => navigation.navigate('Match')} style={styles.matchesButton}>
          <Icon name="heart" size={18} color="accent" />
          <AppText variant="label" color="accent">
            {matchCountText}
          </AppText>
          <Icon name="chevron-forward" size={16} color="accent" />
        </Touchable>
      ) : (
        <AppText color="mutedText">{texts.noMatches}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.gutter,
  },
  matchesButton: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
});
