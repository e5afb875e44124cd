import type { PartnerView, SessionView } from '@domain/couples/session-view';
import { ActiveDietChips } from '@presentation/components/active-diet-chips';
import { DecisionList } from '@presentation/components/couples/decision-list';
import { Notice } from '@presentation/components/notice';
import { useOpenKeyboardHeight } from '@presentation/hooks/use-open-keyboard-height';
import { useSession } from '@presentation/hooks/use-session';
import { messages } from '@presentation/i18n/messages';
import { SPACING } from '@presentation/theme/measures';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActiveSessionCard } from './active-session-card';
import { CreateCard } from './create-card';
import { JoinCard } from './join-card';
import { WaitingCard } from './waiting-card';

interface LobbyProps {
  /** Empty unless an invitation link opened the tab. */
  readonly invitationCode: string;
  readonly onClearInvitation: () => void;
}

export function Lobby({ invitationCode, onClearInvitation }: LobbyProps): ReactNode {
  const session = useSession();
  const isKeyboardVisible = useOpenKeyboardHeight() > 0;
  const latestDecision = session?.latestDecision;
  const isInvited = invitationCode !== '';
  // A new invitation or a new partner resets the typed code and its error.
  const joinCardKey = `${invitationCode}/${session?.partner ? session.id : ''}`;
  const joinCard = <JoinCard key={joinCardKey} invitationCode={invitationCode} onJoined={onClearInvitation} />;
  return (
    <>
      <ActiveDietChips />
      {isInvited && joinCard}
      {/* Above the keyboard there is room only for the Join card. */}
      <View style={isKeyboardVisible ? styles.hidden : styles.section}>
        {session?.partner && <JoinedSessionStatus session={session} partner={session.partner} />}
        {latestDecision && <DecisionList decision={latestDecision} />}
        {/* The code replaces the Create card, so it appears at the current scroll position. */}
        {session && !session.partner && <CodeStatus session={session} />}
        {!session?.isInProgress && <CreateCard hasIllustration={!latestDecision} onCreated={onClearInvitation} />}
      </View>
      {!isInvited && joinCard}
    </>
  );
}

interface JoinedSessionStatusProps {
  readonly session: SessionView;
  readonly partner: PartnerView;
}

function JoinedSessionStatus({ session, partner }: JoinedSessionStatusProps): ReactNode {
  if (session.isInProgress) return <ActiveSessionCard session={session} partner={partner} />;
  return session.endReason && <Notice text={messages.couples.formatEnding(session.endReason, partner.name)} />;
}

function CodeStatus({ session }: { readonly session: SessionView }): ReactNode {
  if (session.isInProgress) return <WaitingCard session={session} />;
  return session.endReason === 'timeout' && <Notice icon="time-outline" text={messages.couples.create.codeExpired} />;
}

const styles = StyleSheet.create({ section: { gap: SPACING.gap }, hidden: { display: 'none' } });
