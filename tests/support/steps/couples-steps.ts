import { openDishPreferencesStore } from '@application/dishes/dish-preferences-store';
import { buildDeck } from '@domain/couples/deck';
import { DISHES, getDish } from '@domain/dishes/catalogue/dishes';
import type { DietKey } from '@domain/dishes/diet';
import { waitFor } from '@testing-library/react-native';
import { Timestamp } from 'firebase-admin/firestore';
import { getSessionCollection, queryLikes } from '../../../functions/src/couples/session-store';
import { getAdmin } from '../backend/admin';
import { createTestUser } from '../backend/test-users';
import { createPhone, type Phone } from '../phone/phone';
import { findDisplayedDish } from './dish-steps';

interface PartnerOptions {
  readonly diets?: readonly DietKey[];
  /** Hides every other dish. */
  readonly visibleDishIds?: readonly string[];
}

/** Signs a new user in and opens the Couples tab. */
export async function launchPartner(displayName: string, { diets = [], visibleDishIds }: PartnerOptions = {}) {
  const user = await createTestUser({ displayName });
  const phone = await createPhone();
  const preferences = await openDishPreferencesStore(phone.storage);
  for (const diet of diets) preferences.setDietEnabled(diet, true);
  for (const { id } of DISHES) {
    if (visibleDishIds && !visibleDishIds.includes(id)) preferences.setDishHidden(id, true);
  }
  await phone.launch({ user });
  await phone.openTab('За двама');
  return { ...phone, userId: user.userId };
}

type Partner = Awaited<ReturnType<typeof launchPartner>>;

export async function createCode(phone: Phone): Promise<string> {
  await phone.press('Създай код');
  const digits = await phone.findByLabelText(/^Твоят код:/);
  return digits.props['aria-label'].replace(/\D/g, '');
}

export async function enterCode(phone: Phone, code: string) {
  await phone.fill('Код от половинката ти', code);
  await phone.press('Присъедини се');
}

export function waitForDeck(phone: Phone) {
  return phone.findByLabelText('Искам');
}

/** Reads the only session that `host` has created. */
export async function readSession(host: Partner) {
  const { docs } = await getSessionCollection(getAdmin().firestore).where('hostId', '==', host.userId).get();
  return docs[0]!.data();
}

/** Moves the times of the host's session into the past, as if `durationMs` had elapsed on the server. */
export async function ageSession(host: Partner, durationMs: number) {
  const { id, createdAt, expiresAt } = await readSession(host);
  await getSessionCollection(getAdmin().firestore)
    .doc(id)
    .update({
      createdAt: Timestamp.fromMillis(createdAt - durationMs),
      expiresAt: Timestamp.fromMillis(expiresAt - durationMs),
    });
}

export async function waitForLikeCount(host: Partner, expectedCount: number) {
  const likesQuery = queryLikes(getAdmin().firestore, (await readSession(host)).id);
  await waitFor(async () => expect((await likesQuery.get()).size).toBe(expectedCount));
}

/** Мира hosts and Георги joins. Both phones then show the first of three cards. */
export async function launchCouple() {
  const host = await launchPartner('Мира', { visibleDishIds: ['banitsa', 'musaka', 'tarator'] });
  const guest = await launchPartner('Георги');
  const code = await createCode(host);
  await enterCode(guest, code);
  await waitForDeck(host);
  await waitForDeck(guest);
  return { host, guest, code, deck: buildDeck(await readSession(host)).map(getDish) };
}

/** Presses a button for each choice, and waits until the card counts as swiped. */
export async function swipeCards(phone: Phone, ...choices: ('like' | 'skip')[]) {
  for (const choice of choices) {
    const progressLabel = (await phone.findByLabelText(/^Ястие \d+ от/)).props['aria-label'];
    await phone.press(choice === 'like' ? 'Искам' : 'Пропусни');
    await waitFor(() => expect(phone.queryAllByLabelText(progressLabel).length).toBe(0));
  }
}

export async function findMatchedDish(phone: Phone) {
  await phone.findByText('Разбрахте се!');
  return findDisplayedDish(phone);
}
