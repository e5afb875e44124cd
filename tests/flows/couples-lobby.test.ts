import { buildDeck } from '@domain/couples/deck';
import { DISHES } from '@domain/dishes/catalogue/dishes';
import { filterDishesByDiet } from '@domain/dishes/diet';
import { filterDishesByMood } from '@domain/dishes/suggestion';
import { fireEvent } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { createTestUser } from '../support/backend/test-users';
import { createPhone } from '../support/phone/phone';
import { signInOnScreen } from '../support/steps/account-steps';
import {
  createCode,
  enterCode,
  launchCouple,
  launchPartner,
  readSession,
  waitForDeck,
} from '../support/steps/couples-steps';
import { findDisplayedDish } from '../support/steps/dish-steps';

it("gives a vegetarian host and a no-dairy guest one deck of the host's mood that suits both", async () => {
  const host = await launchPartner('Мира', { diets: ['vegetarian'] });
  const guest = await launchPartner('Георги', { diets: ['no_dairy'] });
  const suitableDishes = filterDishesByDiet(filterDishesByMood(DISHES, 'bulgarian'), ['vegetarian', 'no_dairy']);

  await host.press('Българско', 'radio');
  await enterCode(guest, await createCode(host));

  await host.findByLabelText(`Ястие 1 от ${suitableDishes.length}`);
  await guest.findByLabelText(`Ястие 1 от ${suitableDishes.length}`);
  const deck = buildDeck(await readSession(host));
  expect(new Set(deck)).toEqual(new Set(suitableDishes.map((dish) => dish.id)));
  expect((await findDisplayedDish(host)).id).toBe(deck[0]);
  expect((await findDisplayedDish(guest)).id).toBe(deck[0]);
});

it('shows the active diets', async () => {
  const host = await launchPartner('Мира', { diets: ['vegetarian'] });

  expect(await host.findByLabelText('Включен режим: Вегетарианско')).toBeOnTheScreen();
});

describe('a guest without a common dish', () => {
  async function launchRefusedGuest() {
    const host = await launchPartner('Мира', { visibleDishIds: ['kebapcheta'] });
    const guest = await launchPartner('Георги', { diets: ['vegetarian'] });
    await enterCode(guest, await createCode(host));
    await guest.findByRole('alert');
    return guest;
  }

  it('is told what to change', async () => {
    const guest = await launchRefusedGuest();

    expect(guest.getByRole('alert')).toHaveTextContent(/Изключете някой режим/);
  });

  it('joins with the same code after turning a diet off', async () => {
    const guest = await launchRefusedGuest();
    await guest.press('Включен режим: Вегетарианско');
    await guest.press('Вегетарианско', 'checkbox');
    await guest.press('Назад');

    await guest.press('Присъедини се');

    await waitForDeck(guest);
    expect((await findDisplayedDish(guest)).id).toBe('kebapcheta');
  });
});

it('names the setting to relax when the host allows no dish', async () => {
  const host = await launchPartner('Мира', { diets: ['vegetarian'], visibleDishIds: ['kebapcheta'] });

  expect(await host.findByText(/изключи „Вегетарианско“/)).toBeOnTheScreen();
  expect(host.queryByText('Създай код')).toBeNull();
});

it('leads to the settings when the host has hidden every dish', async () => {
  const host = await launchPartner('Мира', { visibleDishIds: [] });

  await host.press('Промени настройките');

  expect(await host.findByText('Скрити ястия')).toBeOnTheScreen();
});

it("opens one shared session for two hosts who enter each other's code at once", async () => {
  const mira = await launchPartner('Мира');
  const georgi = await launchPartner('Георги');
  await mira.fill('Код от половинката ти', await createCode(georgi));
  await georgi.fill('Код от половинката ти', await createCode(mira));

  fireEvent.press(mira.getByText('Присъедини се'));
  fireEvent.press(georgi.getByText('Присъедини се'));

  await mira.findByLabelText(/^Георги е тук/);
  await georgi.findByLabelText(/^Мира е тук/);
  const statuses = [(await readSession(mira)).status, (await readSession(georgi)).status];
  expect(statuses.sort()).toEqual(['active', 'expired']);
});

describe('the shared invitation', () => {
  async function shareInvitation() {
    const host = await launchPartner('Мира');
    const code = await createCode(host);
    await host.press('Изпрати');
    return { code, words: host.shareSheet.shareText.mock.calls[0]![0].split(' ') };
  }

  it('starts with the digits', async () => {
    const { code, words } = await shareInvitation();

    expect(words[0]).toBe(code);
  });

  it('ends with a link that prefills Join, through sign-in', async () => {
    const { code, words } = await shareInvitation();
    const guest = await createPhone();
    guest.deepLinks.setUrl(words.at(-1)!);

    await guest.launch();
    await guest.press('Влез');
    await signInOnScreen(guest, (await createTestUser()).address);

    expect(await guest.findByLabelText('Код от половинката ти')).toHaveDisplayValue(code);
  });
});

it('drops an unused invitation when the user creates a code', async () => {
  const phone = await createPhone();
  phone.deepLinks.setUrl(phone.deepLinks.createUrl('join/0042'));
  await phone.launch({ user: await createTestUser() });
  await phone.findByText('Имаш покана!');

  await createCode(phone);

  await phone.findByText('Имаш код?');
  expect(phone.getByLabelText('Код от половинката ти')).toHaveDisplayValue('');
});

it('closes the keyboard of a host who is typing when the deck opens', async () => {
  const host = await launchPartner('Мира');
  const guest = await launchPartner('Георги');
  await guest.fill('Код от половинката ти', await createCode(host));
  await host.fill('Код от половинката ти', '42');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await guest.press('Присъедини се');

  await waitForDeck(host);
  expect(dismissKeyboard).toHaveBeenCalled();
});

it('opens the lobby on Retry once the stored session is readable', async () => {
  const host = await launchPartner('Мира');
  const storageKey = `${host.userId}/couplesSession`;
  host.storage.values.set(storageKey, '{"version":2}');
  await host.restart();
  await host.openTab('За двама');
  await host.findByText('Изборът ви не се зареди');
  host.storage.values.delete(storageKey);

  await host.press('Опитай пак');

  expect(await host.findByText('Създай код')).toBeOnTheScreen();
});

it('keeps the code after a restart', async () => {
  const host = await launchPartner('Мира');
  await createCode(host);

  await host.restart();
  await host.openTab('За двама');

  expect(await host.findByText(/^Важи още \d+ минути/)).toBeOnTheScreen();
});

it('expires the code that the host cancels', async () => {
  const host = await launchPartner('Мира');
  await createCode(host);

  await host.press('Отказ');

  await host.findByText('Създай код');
  expect((await readSession(host)).status).toBe('expired');
});

it('tells a third user that the session is full', async () => {
  const { code } = await launchCouple();
  const thirdUser = await launchPartner('Елица');

  await enterCode(thirdUser, code);

  expect(await thirdUser.findByRole('alert')).toHaveTextContent('С този код вече избират двама');
});

it('asks for all four digits', async () => {
  const guest = await launchPartner('Георги');

  await enterCode(guest, '42');

  expect(await guest.findByRole('alert')).toHaveTextContent('Въведи и четирите цифри.');
});
