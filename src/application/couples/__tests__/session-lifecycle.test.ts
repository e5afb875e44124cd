import { failWith } from '@core/result';
import { WAITING_SESSION_LIFETIME_MS } from '@domain/couples/session-expiry';
import {
  createCouple,
  createFakePhone,
  createWaitingHost,
  DISH_IDS,
  settleRequests,
} from '../__fixtures__/fake-couple';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('ends a waiting session after 30 minutes', async () => {
  const { host } = await createWaitingHost();

  await jest.advanceTimersByTimeAsync(WAITING_SESSION_LIFETIME_MS - 1_000);
  expect(host.getSession().endReason).toBeNull();
  await jest.advanceTimersByTimeAsync(1_000);
  expect(host.getSession().endReason).toBe('timeout');
});

it("counts the code's remaining time correctly on a phone whose clock is an hour ahead", async () => {
  const { host } = await createWaitingHost();

  host.clock.advanceTime(3_600_000);
  await jest.advanceTimersByTimeAsync(60_000);

  const remainingMinutes = (host.getSession().expiresAtPhoneTimeMs - host.clock.getTimeMs()) / 60_000;
  expect(remainingMinutes).toBeCloseTo(29);
});

it('tells each partner who left', async () => {
  const { host, guest } = await createCouple();

  await settleRequests(host.getStore().leaveSession(host.getSession().id));

  expect([host.getSession().endReason, guest.getSession().endReason]).toEqual(['user_left', 'partner_left']);
});

it('stays in the session when leaving fails', async () => {
  const { host } = await createCouple();
  host.setNetwork('offline');

  const result = await host.getStore().leaveSession(host.getSession().id);

  expect(result).toEqual(failWith('offline'));
  expect(host.getSession().endReason).toBeNull();
});

it('ends a session that the server has deleted, and keeps its matches', async () => {
  const { server, host, guest, deck } = await createCouple();
  await settleRequests(Promise.all([host.swipeCards('like'), guest.swipeCards('like')]));

  server.deleteSession();
  await settleRequests();

  expect(host.getSession()).toMatchObject({ endReason: 'timeout', latestDecision: { dishIds: [deck[0]] } });
});

it('keeps the card index of a guest who enters the code again', async () => {
  const { guest } = await createCouple();
  await guest.swipeCards('skip', 'like');

  await settleRequests(guest.getStore().joinSession('0042', DISH_IDS));

  expect(guest.getSession().swipeCount).toBe(2);
});

it('enters the session on a second attempt after the reply to a join is lost', async () => {
  const { server, host } = await createWaitingHost();
  const guest = createFakePhone(server, 'guest');
  guest.setNetwork('repliesLost');
  void guest.getStore().joinSession('0042', DISH_IDS);
  await jest.advanceTimersByTimeAsync(60_000);

  guest.setNetwork('online');
  await settleRequests(guest.getStore().joinSession('0042', DISH_IDS));

  expect(guest.getSession()).toMatchObject({ id: host.getSession().id, isInProgress: true });
});

it('does not listen to an ended session after a restart', async () => {
  const { host } = await createCouple();
  await settleRequests(host.getStore().leaveSession(host.getSession().id));
  const subscribe = jest.spyOn(host.couplesService, 'subscribe');

  await host.restart();

  expect(subscribe).not.toHaveBeenCalled();
});

it('reports an unreadable stored session and leaves it in place', async () => {
  const { host } = await createCouple();
  host.storage.values.set('host/couplesSession', '{"version":2}');

  await host.restart();
  await settleRequests();

  expect(host.getStore().getState().loadError).toEqual({ code: 'storage_unreadable' });
  expect(host.storage.values.get('host/couplesSession')).toBe('{"version":2}');
});
