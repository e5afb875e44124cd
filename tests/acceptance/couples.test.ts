import {
  ageSession,
  createCode,
  enterCode,
  findMatchedDish,
  launchCouple,
  launchPartner,
  readSession,
  swipeCards,
} from '../support/steps/couples-steps';

// The limit of 3 seconds is measured by the couples benchmark.
it('acceptance check 6: both phones show Match for the dish that both partners like', async () => {
  const { host, guest, deck } = await launchCouple();

  await swipeCards(host, 'like', 'like');
  await swipeCards(guest, 'skip', 'like');

  expect(await findMatchedDish(host)).toBe(deck[1]);
  expect(await findMatchedDish(guest)).toBe(deck[1]);
});

it("acceptance check 7: entering one's own code shows an error and leaves the session unchanged", async () => {
  const host = await launchPartner('Мира');
  const code = await createCode(host);
  const initialSession = await readSession(host);

  await enterCode(host, code);

  expect(await host.findByRole('alert')).toHaveTextContent('Това е твоят код. Дай го на половинката си.');
  expect(await readSession(host)).toEqual(initialSession);
});

it('acceptance check 8: a code that has waited for more than 30 minutes is not found', async () => {
  const host = await launchPartner('Мира');
  const guest = await launchPartner('Георги');
  const code = await createCode(host);
  await ageSession(host, 31 * 60_000);

  await enterCode(guest, code);

  expect(await guest.findByRole('alert')).toHaveTextContent('Кодът не е намерен');
  expect(await host.findByText(/^Кодът ти изтече/)).toBeOnTheScreen();
});
