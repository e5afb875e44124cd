import { DISHES } from '@domain/dishes/catalogue/dishes';
import { Timestamp } from 'firebase-admin/firestore';
import { getPresenceCollection, getSessionCollection } from '../../../functions/src/couples/session-store';
import { getAdmin } from '../../../tests/support/backend/admin';
import { createTestUser } from '../../../tests/support/backend/test-users';
import type { ScenarioContext, ScenarioPhone } from '../scenario';

/** The first dish has the longest texts in the catalogue. */
const FIXED_DECK = { deckSeed: 1, dishIds: ['parzhen-oriz', 'pizza-margherita', 'spaghetti-bolognese', 'banitsa'] };
const CODE_FIELD_LABEL = 'Код от половинката ти';

interface Partner extends ScenarioPhone {
  readonly userId: string;
}

export async function runScenario({ openPhone }: ScenarioContext): Promise<void> {
  const host = await signInPartner(await openPhone(), 'Мира');
  const guest = await signInPartner(await openPhone(), 'Александрина Константинова-Щур');
  await assertNewTabIsSignedOut(host);

  await host.capture('couples-lobby');
  await host.press('За душата', 'radio');
  await host.press('Създай код');
  await host.waitForText('Твоят код');
  await host.capture('couples-waiting');
  await host.press('Отказ');
  await captureExpiredCode(host);
  await captureStoredStates(guest);

  const { id, code } = await createSession(host);
  await host.fill(CODE_FIELD_LABEL, code);
  await host.press('Присъедини се');
  await host.waitForText('Това е твоят код');
  await host.capture('couples-join-error');
  await guest.page.goto(new URL(`/join/${code}`, guest.page.url()).href);
  await guest.waitForText('Имаш покана!');
  await guest.capture('couples-invitation');
  await guest.press('Присъедини се');

  await captureMatches(host, guest);
  await captureDisconnection(host, guest, id);
  await captureLeaving(host, guest);
  await captureCompromise(host, guest);
  await captureManyMatches(host, guest);
}

async function signInPartner(phone: ScenarioPhone, displayName: string): Promise<Partner> {
  const { userId, address } = await createTestUser({ displayName });
  await phone.signIn(address);
  await phone.openTab('За двама');
  return { ...phone, userId };
}

/** One developer plays both partners in two tabs of one browser. */
async function assertNewTabIsSignedOut({ page }: ScenarioPhone): Promise<void> {
  const newTab = await page.context().newPage();
  await newTab.goto(new URL(page.url()).origin);
  await newTab.getByRole('button', { name: 'Пропусни' }).click();
  await newTab.getByRole('button', { name: 'Продължи без профил' }).waitFor();
  await newTab.close();
}

async function createSession(host: Partner): Promise<{ id: string; code: string }> {
  await host.press('Създай код');
  await host.waitForText('Чакаме половинката ти');
  const sessions = getSessionCollection(getAdmin().firestore);
  const [document] = (await sessions.where('hostId', '==', host.userId).where('status', '==', 'waiting').get()).docs;
  if (!document) throw new Error(`User ${host.userId} has no waiting session`);
  await document.ref.update(FIXED_DECK);
  return document.data();
}

async function captureExpiredCode(host: Partner): Promise<void> {
  const { id } = await createSession(host);
  await getSessionCollection(getAdmin().firestore)
    .doc(id)
    .update({ expiresAt: Timestamp.fromMillis(0) });
  await host.waitForText('Кодът ти изтече');
  await host.capture('couples-code-expired');
}

/** Replaces a stored value, or removes it for `null`, and restarts the app on the Couples tab. */
async function restartWithStoredState(phone: ScenarioPhone, key: string, state: object | null): Promise<void> {
  const json = state && JSON.stringify({ version: 1, state });
  await phone.page.evaluate(
    (item) => (item.json === null ? sessionStorage.removeItem(item.key) : sessionStorage.setItem(item.key, item.json)),
    { key, json },
  );
  await phone.restart();
  await phone.openTab('За двама');
}

async function captureStoredStates(phone: Partner): Promise<void> {
  const diets = ['vegetarian', 'no_gluten'];
  await restartWithStoredState(phone, 'dishPreferences', { diets, hiddenDishIds: [] });
  await phone.waitForText('Вегетарианско');
  await phone.capture('couples-lobby-diets');
  await restartWithStoredState(phone, 'dishPreferences', { diets, hiddenDishIds: DISHES.map((dish) => dish.id) });
  await phone.waitForText('Вегетарианско');
  await phone.capture('couples-lobby-empty-deck');
  await restartWithStoredState(phone, 'dishPreferences', null);

  const sessionKey = `${phone.userId}/couplesSession`;
  await restartWithStoredState(phone, sessionKey, {});
  await phone.waitForText('Изборът ви не се зареди');
  await phone.capture('couples-storage-unreadable');
  await restartWithStoredState(phone, sessionKey, null);
}

async function swipeCard(phone: ScenarioPhone, cardNumber: number, buttonLabel: string): Promise<void> {
  const progress = phone.page.getByLabel(`Ястие ${cardNumber} от`);
  await progress.waitFor();
  await phone.press(buttonLabel);
  await progress.waitFor({ state: 'detached' });
}

async function swipeAllCards(phone: ScenarioPhone, buttonLabels: readonly string[]): Promise<void> {
  for (const [index, buttonLabel] of buttonLabels.entries()) await swipeCard(phone, index + 1, buttonLabel);
}

async function captureMatches(host: Partner, guest: Partner): Promise<void> {
  await host.waitForText('Още няма съвпадение');
  await host.capture('couples-deck');
  await swipeCard(host, 1, 'Искам');

  await guest.waitForText('Още няма съвпадение');
  await guest.page.mouse.move(100, 250);
  await guest.page.mouse.down();
  await guest.page.mouse.move(160, 250, { steps: 6 });
  await guest.capture('couples-deck-drag');
  await guest.page.mouse.move(280, 250, { steps: 3 });
  await guest.page.mouse.up();

  await host.waitForText('Разбрахте се!');
  await host.capture('couples-match');
  for (const phone of [host, guest]) {
    await phone.press('Продължи да избираш');
    await swipeCard(phone, 2, 'Искам');
  }
  await host.press('2 съвпадения');
  await host.page.getByText('Ново съвпадение').waitFor({ state: 'detached' });
  await host.capture('couples-match-list');
  await host.press('Продължи да избираш');
}

async function captureDisconnection(host: Partner, guest: Partner, sessionId: string): Promise<void> {
  await guest.page.context().setOffline(true);
  await guest.waitForText('Нямаш връзка');
  await guest.capture('couples-deck-offline');
  await getPresenceCollection(getAdmin().firestore, sessionId)
    .doc(guest.userId)
    .set({ swipeCount: 2, lastSeenAt: Timestamp.fromMillis(0) });
  await host.waitForText('не е на линия');
  await host.capture('couples-deck-partner-silent');
  await guest.page.context().setOffline(false);
}

async function captureLeaving(host: Partner, guest: Partner): Promise<void> {
  await host.press('Назад');
  await host.page.getByText('Избираш с').scrollIntoViewIfNeeded();
  await host.capture('couples-lobby-active');
  await guest.press('Назад');
  await guest.press('Приключи');
  await guest.capture('couples-leave');
  await host.press('Продължи');
  await guest.press('Да, приключи');
  await host.waitForText('Дотук с плъзгането');
  await host.capture('couples-deck-ended');
  await host.press('Готово');
  await host.capture('couples-lobby-ended');
}

async function captureCompromise(host: Partner, guest: Partner): Promise<void> {
  await guest.fill(CODE_FIELD_LABEL, (await createSession(host)).code);
  await guest.press('Присъедини се');
  await swipeAllCards(host, ['Пропусни', 'Пропусни', 'Искам', 'Пропусни']);
  await host.capture('couples-deck-finished');
  await swipeAllCards(guest, ['Пропусни', 'Пропусни', 'Пропусни', 'Пропусни']);
  await host.waitForText('Решихме за вас');
  await host.capture('couples-compromise');
  await host.press('Затвори');
  await host.capture('couples-deck-decided');
}

async function captureManyMatches(host: Partner, guest: Partner): Promise<void> {
  await guest.press('Затвори');
  for (const phone of [host, guest]) await phone.press('Готово');
  await guest.fill(CODE_FIELD_LABEL, (await createSession(host)).code);
  await guest.press('Присъедини се');
  const likes = FIXED_DECK.dishIds.map(() => 'Искам');
  await swipeAllCards(host, likes);
  await guest.waitForText('Още няма съвпадение');
  await guest.page.context().setOffline(true);
  await swipeAllCards(guest, likes);
  await guest.page.context().setOffline(false);
  await host.page
    .getByRole('radio')
    .nth(likes.length - 1)
    .waitFor();
  await host.capture('couples-match-many');
  await host.press('Затвори');
  await host.press('Готово');
  await host.capture('couples-lobby-many-matches');
  await createSession(host);
  await host.capture('couples-waiting-after-matches');
}
