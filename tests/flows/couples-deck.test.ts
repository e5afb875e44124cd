import { JOINED_SESSION_LIFETIME_MS } from '@domain/couples/session-expiry';
import { fireEvent, waitFor } from '@testing-library/react-native';
import { Timestamp } from 'firebase-admin/firestore';
import { AccessibilityInfo } from 'react-native';
import { seedJournal } from '../../dev/seed/seed-journals';
import { getAdmin } from '../support/backend/admin';
import { startDrag } from '../support/phone/pan-gesture';
import {
  ageSession,
  createCode,
  findMatchedDish,
  launchCouple,
  readSession,
  swipeCards,
  waitForDeck,
  waitForLikeCount,
} from '../support/steps/couples-steps';
import { findDisplayedDish } from '../support/steps/dish-steps';

type Couple = Awaited<ReturnType<typeof launchCouple>>;

/** Stops the guest's app and stores a last heartbeat for it. */
async function setLastGuestHeartbeat({ host, guest }: Couple, heartbeat: { ageMs: number; swipeCount: number }) {
  await guest.findByLabelText(/^Мира е тук/);
  await guest.kill();
  await getAdmin()
    .firestore.doc(`sessions/${(await readSession(host)).id}/presence/${guest.userId}`)
    .set({ swipeCount: heartbeat.swipeCount, lastSeenAt: Timestamp.fromMillis(Date.now() - heartbeat.ageMs) });
}

async function launchMatchedCouple() {
  const couple = await launchCouple();
  await swipeCards(couple.host, 'like');
  await swipeCards(couple.guest, 'like');
  await findMatchedDish(couple.host);
  await findMatchedDish(couple.guest);
  return couple;
}

async function leaveFromMatch(phone: Couple['host']) {
  for (const button of ['Продължи да избираш', 'Назад', 'Приключи', 'Да, приключи']) await phone.press(button);
}

describe('the deck', () => {
  it('takes two quick presses of Like as one swipe', async () => {
    const { host } = await launchCouple();
    const likeButton = host.getByLabelText('Искам');

    fireEvent.press(likeButton);
    fireEvent.press(likeButton);
    await host.findByLabelText('Ястие 2 от 3');
    await swipeCards(host, 'skip');

    expect(host.getByLabelText('Ястие 3 от 3')).toBeOnTheScreen();
  });

  it('keeps the dragged card when a heartbeat arrives', async () => {
    const couple = await launchCouple();
    const { host, deck } = couple;
    const drag = startDrag(host.getByText(deck[0]!.name));
    drag.moveBy(200);
    drag.moveBy(200);

    await setLastGuestHeartbeat(couple, { ageMs: 0, swipeCount: 2 });
    await host.findByLabelText('Георги е тук, 2 от 3');

    expect(host.getByText('Искам!')).toBeOnTheScreen();
    expect(await findDisplayedDish(host)).toBe(deck[0]);
    drag.release();
    expect(await host.findByLabelText('Ястие 2 от 3')).toBeOnTheScreen();
  });

  it('returns to the skipped card on Undo, where a like can complete a match', async () => {
    const { host, guest, deck } = await launchCouple();
    await swipeCards(guest, 'like');
    await swipeCards(host, 'skip');

    await host.press('Върни пропуснатото');
    await host.findByText(deck[0]!.name);
    await swipeCards(host, 'like');

    expect(await findMatchedDish(host)).toBe(deck[0]);
  });

  it('tells a screen reader which card Undo has returned', async () => {
    const { host, deck } = await launchCouple();
    await swipeCards(host, 'skip');

    await host.press('Върни пропуснатото');

    await host.findByText(deck[0]!.name);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(deck[0]!.name);
  });

  it('returns the card, with an error, when its swipe cannot be stored', async () => {
    const { host, deck } = await launchCouple();
    host.storage.isWriteFailing = true;

    await host.press('Искам');

    await host.findByText(/^Не успяхме да го запишем/);
    expect(await findDisplayedDish(host)).toBe(deck[0]);
  });
});

describe('on a bad connection', () => {
  it('a user who swipes offline and restarts continues at the same card, and matches on reconnect', async () => {
    const { host, guest, deck } = await launchCouple();
    await swipeCards(host, 'skip', 'like');
    guest.setNetwork('offline');
    await swipeCards(guest, 'like', 'like');

    await guest.restart();
    await guest.openTab('За двама');
    await guest.press('Продължи');
    expect(await guest.findByLabelText('Ястие 3 от 3')).toBeOnTheScreen();
    guest.setNetwork('online');

    expect(await findMatchedDish(guest)).toBe(deck[1]);
    expect(await findMatchedDish(host)).toBe(deck[1]);
  });

  it('a like whose reply is held becomes a match even though the partner has left since', async () => {
    const { host, guest, deck } = await launchCouple();
    await swipeCards(host, 'like');
    await guest.findByLabelText(/^Мира е тук/);
    guest.setNetwork('repliesHeld');
    await swipeCards(guest, 'like');
    await leaveFromMatch(host);
    await host.findByText('Ти приключи избора.');

    guest.setNetwork('online');

    expect(await findMatchedDish(guest)).toBe(deck[0]);
  });

  it("the banner about a silent partner gives way to the phone's own offline banner", async () => {
    const couple = await launchCouple();
    const { host } = couple;
    await setLastGuestHeartbeat(couple, { ageMs: 120_000, swipeCount: 0 });
    await host.findByText(/^Георги не е на линия/);

    host.setNetwork('offline');

    await host.findByText(/^Нямаш връзка/);
    expect(host.queryByText(/не е на линия/)).toBeNull();
  });

  it('an expiry with swipes queued is explained to both', async () => {
    const { host, guest } = await launchCouple();
    guest.setNetwork('offline');
    await swipeCards(guest, 'like');

    await ageSession(host, JOINED_SESSION_LIFETIME_MS);
    guest.setNetwork('online');

    expect(await guest.findByText('Двата часа за избор изтекоха.')).toBeOnTheScreen();
    expect(await host.findByText('Двата часа за избор изтекоха.')).toBeOnTheScreen();
  });
});

describe('Match', () => {
  it('opens once for a partner who returns from the background after the other kept swiping', async () => {
    const { host, guest, deck } = await launchCouple();
    await swipeCards(guest, 'like');
    await waitForLikeCount(host, 1);
    guest.setForeground(false);
    await swipeCards(host, 'like');
    await host.press('Продължи да избираш');
    await waitFor(async () =>
      expect(await readSession(host)).toMatchObject({ status: 'active', matchedDishId: deck[0]!.id }),
    );

    guest.setForeground(true);
    expect(await findMatchedDish(guest)).toBe(deck[0]);
    await guest.press('Продължи да избираш');
    await waitForDeck(guest);
    await guest.restart();
    await guest.openTab('За двама');

    await guest.findByText('Избираш с Мира');
    expect(guest.queryByText('Разбрахте се!')).toBeNull();
  });

  it('is announced to a screen reader with its dish', async () => {
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    const { deck } = await launchMatchedCouple();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      `И на двамата ви се хапва: ${deck[0]!.name}`,
    );
  });

  it('opens again after a restart until it is dismissed', async () => {
    const { host, deck } = await launchMatchedCouple();

    await host.restart();

    expect(await findMatchedDish(host)).toBe(deck[0]);
  });

  it('announces a later match with a toast and adds it to the list', async () => {
    const { host, guest, deck } = await launchMatchedCouple();
    for (const phone of [host, guest]) {
      await phone.press('Продължи да избираш');
      await swipeCards(phone, 'like');
    }

    await host.findByText(`Ново съвпадение: ${deck[1]!.name}`);
    await host.press('2 съвпадения');
    await host.press(deck[1]!.name, 'radio');

    expect(host.getByText('Имате 2 съвпадения')).toBeOnTheScreen();
    expect(await findMatchedDish(host)).toBe(deck[1]);
  });

  it("shows the partner's progress to whoever finishes first, then one compromise to both", async () => {
    const { host, guest, deck } = await launchCouple();

    await swipeCards(host, 'skip', 'like', 'skip');
    await host.findByLabelText('Георги: 0 от 3');
    await swipeCards(guest, 'skip', 'skip', 'skip');

    for (const phone of [host, guest]) {
      await phone.findByText('Решихме за вас');
      expect(await findDisplayedDish(phone)).toBe(deck[1]);
    }
  });

  it('opens Personality once, after the sheet has closed, when "Cook it" saves the fifth entry', async () => {
    const { host, deck } = await launchMatchedCouple();
    await seedJournal(getAdmin(), host.userId, Array(4).fill({ dishId: deck[0]!.id, ageDays: 1 }));
    await host.restart();
    await host.press('Да го сготвим');
    await host.findByText(/Последно сготвено вчера/);

    await host.press('Запази');

    await host.findByText('Твоята личност');
    expect(host.queryByLabelText('Бележка', { includeHiddenElements: true })).toBeNull();
    await host.press('Назад');
    expect(await findMatchedDish(host)).toBe(deck[0]);
  });

  it('stays above a new code, which appears where the user pressed Create', async () => {
    const { host } = await launchMatchedCouple();
    await leaveFromMatch(host);

    await createCode(host);

    const headings = host.getAllByText(/^(Съвпадения с Георги|Твоят код)$/).map((heading) => heading.props.children);
    expect(headings).toEqual(['Съвпадения с Георги', 'Твоят код']);
  });

  it('stays on the tab after the partner leaves', async () => {
    const { host, guest, deck } = await launchMatchedCouple();
    await host.press('Продължи да избираш');

    await leaveFromMatch(guest);
    await guest.findByText('Ти приключи избора.');
    await host.findByText('Георги приключи избора.');
    await host.press('Готово');

    await host.findByText('Създай код');
    expect(host.getByRole('button', { name: deck[0]!.name })).toBeOnTheScreen();
  });
});
