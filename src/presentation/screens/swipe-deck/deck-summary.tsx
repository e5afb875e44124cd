import type { PartnerView, SessionView } from '@domain/couples/session-view';
import { Card } from '@presentation/components/card';
import { DecisionList } from '@presentation/components/couples/decision-list';
import { SwipeProgress } from '@presentation/components/couples/swipe-progress';
import { StatusView } from '@presentation/components/status-view';
import { messages } from '@presentation/i18n/messages';
import type { ReactNode } from 'react';

interface DeckSummaryProps {
  readonly session: SessionView;
  readonly partner: PartnerView;
}

/** Replaces the cards after the last one, and when the session ends. */
export function DeckSummary({ session, partner }: DeckSummaryProps): ReactNode {
  return (
    <>
      <SummaryStatus session={session} partner={partner} />
      {session.decision && <DecisionList decision={session.decision} />}
    </>
  );
}

function SummaryStatus({ session, partner }: DeckSummaryProps): ReactNode {
  const texts = messages.couples.deck;
  if (session.endReason) {
    return (
      <StatusView
        icon={session.endReason === 'timeout' ? 'time-outline' : 'flag-outline'}
        title={texts.endedTitle}
        description={messages.couples.formatEnding(session.endReason, partner.name)}
      />
    );
  }
  if (!session.isInProgress) {
    return <StatusView icon="restaurant-outline" title={texts.decidedTitle} description={texts.decidedDescription} />;
  }
  return (
    <StatusView
      icon="hourglass-outline"
      title={texts.finishedTitle}
      description={session.decision ? texts.finishedWithMatchDescription : texts.finishedDescription}
    >
      <Card>
        <SwipeProgress session={session} partner={partner} />
      </Card>
    </StatusView>
  );
}
