import { Button } from '@presentation/components/button';
import { StackHeader } from '@presentation/components/headers';
import { Page } from '@presentation/components/page';
import { useSession } from '@presentation/hooks/use-session';
import { messages } from '@presentation/i18n/messages';
import type { StackScreenProps } from '@presentation/navigation/routes';
import type { ReactNode } from 'react';
import { ConnectionNotice } from './connection-notice';
import { DeckStatusRow } from './deck-status-row';
import { DeckSummary } from './deck-summary';
import { DishSwiper } from './dish-swiper';
import { PartnerBadge } from './partner-badge';

export function SwipeDeckScreen({ navigation }: StackScreenProps<'SwipeDeck'>): ReactNode {
  const session = useSession();
  const title = messages.common.tabs.couples;
  if (!session?.partner) return <Page header={<StackHeader title={title} />} />;

  const { partner, deck, isInProgress } = session;
  const header = (
    <>
      <StackHeader title={title}>
        {isInProgress && <PartnerBadge partner={partner} cardCount={deck.length} />}
      </StackHeader>
      {isInProgress && <ConnectionNotice partner={partner} />}
    </>
  );

  if (isInProgress && !session.hasUserFinished) {
    return (
      <Page header={header} isScrollable={false}>
        <DeckStatusRow session={session} />
        <DishSwiper key={session.id} deck={deck} cardIndex={session.swipeCount} canUndoSkip={session.canUndoSkip} />
      </Page>
    );
  }

  const openLobby = (): void => navigation.popTo('Tabs', { screen: 'Couples' });
  return (
    <Page header={header} footer={!isInProgress && <Button label={messages.couples.deck.done} onPress={openLobby} />}>
      <DeckSummary session={session} partner={partner} />
    </Page>
  );
}
