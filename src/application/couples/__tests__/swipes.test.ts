import { failWith } from '@core/result';
import { JOINED_SESSION_LIFETIME_MS } from '@domain/couples/session-expiry';
import { createCouple, createFakePhone, DISH_IDS, settleRequests } from '../__fixtures__/fake-couple';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a swipe', () => {
  it('is stored without an answer from the server', async () => {
    const { host } = await createCouple();
    host.setNetwork('silent');

    await host.swipeCards('like', 'skip');
    await host.restart();

    expect(host.getSession().swipeCount).toBe(2);
  });

  it('counts once when it is repeated for the same card', async () => {
    const { server, host, deck } = await createCouple();
    const { swipeDish } = host.getStore();

    await settleRequests(Promise.all([swipeDish(deck[0]!, true), swipeDish(deck[0]!, true)]));

    expect(server.getSwipes()).toMatchObject([{ dishId: deck[0] }]);
    expect(host.getSession().swipeCount).toBe(1);
  });

  it('is ignored after the last card', async () => {
    const { server, host, deck } = await createCouple();
    await host.swipeCards('skip', 'skip', 'skip', 'skip');

    await settleRequests(host.getStore().swipeDish(deck[3]!, true));

    expect(host.getSession()).toMatchObject({ swipeCount: 4, hasUserFinished: true });
    expect(server.getDocuments().likes).toEqual([]);
  });

  it('is neither counted nor sent when storage fails', async () => {
    const { server, host, deck } = await createCouple();
    host.storage.isWriteFailing = true;

    const result = await settleRequests(host.getStore().swipeDish(deck[0]!, true));

    expect(result).toEqual(failWith('storage_failed'));
    expect(host.getSession().swipeCount).toBe(0);
    expect(server.getSwipes()).toEqual([]);
  });
});

describe('the queue', () => {
  it('writes each swipe once', async () => {
    const { host } = await createCouple();
    const sendSwipe = jest.spyOn(host.couplesService, 'sendSwipe');

    await host.swipeCards('like', 'skip', 'skip');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(sendSwipe).toHaveBeenCalledTimes(3);
  });

  it('is written after an outage that the system never reported', async () => {
    const { server, host } = await createCouple();
    host.setNetwork('silent');
    await host.swipeCards('like', 'skip');
    await jest.advanceTimersByTimeAsync(60_000);

    host.setNetwork('online');
    await jest.advanceTimersByTimeAsync(21_000);

    expect(server.getSwipes()).toMatchObject([{ liked: true }, { liked: false }]);
  });

  it('stops retrying when the session has expired', async () => {
    const { host } = await createCouple();
    const sendSwipe = jest.spyOn(host.couplesService, 'sendSwipe');
    host.setNetwork('offline');
    await host.swipeCards('like');
    await jest.advanceTimersByTimeAsync(JOINED_SESSION_LIFETIME_MS);

    host.setNetwork('online');
    await jest.advanceTimersByTimeAsync(120_000);
    await host.restart();

    expect(host.getSession().endReason).toBe('timeout');
    expect(sendSwipe).toHaveBeenCalledTimes(1);
  });

  it('completes when the user skips a dish that they liked on another phone', async () => {
    const { server, host, guest } = await createCouple();
    await settleRequests(guest.swipeCards('like'));
    guest.signOut();
    const secondPhone = createFakePhone(server, 'guest');
    await settleRequests(secondPhone.getStore().joinSession('0042', DISH_IDS));

    await settleRequests(secondPhone.swipeCards('skip', 'skip', 'skip', 'skip'));

    expect(host.getSession().partner?.swipeCount).toBe(4);
  });
});

describe('undoSkip', () => {
  it('lets a like replace a skip that is still being sent', async () => {
    const { server, host, deck } = await createCouple();
    await host.swipeCards('skip');

    await host.getStore().undoSkip();
    await settleRequests(host.swipeCards('like'));

    expect(server.getSwipes()).toMatchObject([{ dishId: deck[0], liked: true }]);
  });

  it('does not undo a like', async () => {
    const { host } = await createCouple();
    await host.swipeCards('skip', 'like');

    await host.getStore().undoSkip();

    expect(host.getSession()).toMatchObject({ swipeCount: 2, canUndoSkip: false });
  });

  it('does not reopen a finished deck', async () => {
    const { host } = await createCouple();
    await host.swipeCards('skip', 'skip', 'skip', 'skip');

    await host.getStore().undoSkip();

    expect(host.getSession().hasUserFinished).toBe(true);
  });
});
