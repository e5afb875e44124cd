import fc from 'fast-check';
import { createCouple, type FakePhone } from '../__fixtures__/fake-couple';

const SEED = 20270108;
const RUN_COUNT = 300;
const DISH_IDS = ['banitsa', 'kavarma', 'musaka', 'ramen', 'sushi', 'tarator'];
/** Longer than a request timeout followed by a heartbeat interval. */
const RECOVERY_DURATION_MS = 60_000;

const ACTIONS = ['like', 'skip', 'undo', 'restart', 'online', 'offline', 'silent', 'repliesLost'] as const;
type Action = (typeof ACTIONS)[number];

const stepsArbitrary = fc.array(
  fc.record({
    role: fc.constantFrom('host', 'guest'),
    action: fc.oneof(fc.constantFrom('like', 'skip'), fc.constantFrom(...ACTIONS)),
    delayMs: fc.constantFrom(0, 5, 100, 15_000),
  }),
  { minLength: 10, maxLength: 50, size: 'max' },
);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Applies `action` to `phone` and to `choices`, the model of what its user chose for each card. */
async function applyAction(action: Action, phone: FakePhone, choices: Action[]) {
  const hasCard = choices.length < DISH_IDS.length;
  if (action === 'like' || action === 'skip') {
    if (!hasCard) return;
    choices.push(action);
    await phone.swipeCards(action);
  } else if (action === 'undo') {
    if (hasCard && choices.at(-1) === 'skip') choices.pop();
    await phone.getStore().undoSkip();
  } else if (action === 'restart') {
    await phone.restart();
  } else {
    phone.setNetwork(action);
  }
}

it('leaves both phones with exactly the mutual likes, or else with one compromise', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    jest.clearAllTimers();
    const couple = await createCouple(DISH_IDS);
    const choices: Record<'host' | 'guest', Action[]> = { host: [], guest: [] };

    for (const { role, action, delayMs } of steps) {
      await applyAction(action, couple[role], choices[role]);
      await jest.advanceTimersByTimeAsync(delayMs);
    }
    for (const role of ['host', 'guest'] as const) {
      while (choices[role].length < DISH_IDS.length) await applyAction('skip', couple[role], choices[role]);
      couple[role].setNetwork('online');
    }
    await jest.advanceTimersByTimeAsync(RECOVERY_DURATION_MS);

    const mutualLikes = couple.deck.filter(
      (_, index) => choices.host[index] === 'like' && choices.guest[index] === 'like',
    );
    const { kind, dishIds } = couple.host.getSession().decision!;
    expect(couple.guest.getSession().decision).toMatchObject({ kind, dishIds });
    expect(kind === 'match' ? [...dishIds].sort() : []).toEqual(mutualLikes.sort());
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
