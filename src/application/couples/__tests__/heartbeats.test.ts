import { createCouple, settleRequests, type FakePhone } from '../__fixtures__/fake-couple';

const TEN_MINUTES_MS = 600_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('heartbeats', () => {
  it('are sent every 20 seconds', async () => {
    const { host } = await createCouple();
    const sendHeartbeat = jest.spyOn(host.couplesService, 'sendHeartbeat');

    await jest.advanceTimersByTimeAsync(101_000);

    expect(sendHeartbeat).toHaveBeenCalledTimes(5);
  });

  it.each<[string, (phone: FakePhone) => unknown]>([
    ['in the background', (phone) => phone.foregroundMonitor.emit(false)],
    ['while offline', (phone) => phone.setNetwork('offline')],
    ['when the session ends', (phone) => phone.getStore().leaveSession(phone.getSession().id)],
    ['at sign-out', (phone) => phone.signOut()],
  ])('stop %s', async (_condition, applyCondition) => {
    const { host } = await createCouple();
    const sendHeartbeat = jest.spyOn(host.couplesService, 'sendHeartbeat');

    applyCondition(host);
    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

    expect(sendHeartbeat).not.toHaveBeenCalled();
  });

  it('stop when both partners have swiped every card', async () => {
    const { host, guest } = await createCouple(['banitsa']);
    await settleRequests(Promise.all([host.swipeCards('skip'), guest.swipeCards('skip')]));
    const sendHeartbeat = jest.spyOn(host.couplesService, 'sendHeartbeat');

    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

    expect(sendHeartbeat).not.toHaveBeenCalled();
  });

  it('report the last card without waiting for the interval', async () => {
    const { host, guest } = await createCouple();

    await settleRequests(guest.swipeCards('skip', 'like', 'skip', 'skip'));

    expect(host.getSession().partner?.swipeCount).toBe(4);
  });
});

describe("the partner's progress", () => {
  it('includes a matched card before the next heartbeat', async () => {
    const { host, guest } = await createCouple();

    await settleRequests(Promise.all([host.swipeCards('skip', 'like'), guest.swipeCards('skip', 'like')]));

    expect(host.getSession().partner?.swipeCount).toBe(2);
  });

  it('does not reveal which card only the partner has liked', async () => {
    const { host, guest } = await createCouple();

    await settleRequests(guest.swipeCards('skip', 'like'));

    expect(host.getSession().partner?.swipeCount).toBe(0);
  });
});

describe('the partner', () => {
  it('is silent 60 seconds after their last heartbeat', async () => {
    const { host, guest } = await createCouple();
    // The restart sends the guest's last heartbeat midway between two of the host's.
    await jest.advanceTimersByTimeAsync(10_000);
    await guest.restart();
    guest.setNetwork('offline');

    await jest.advanceTimersByTimeAsync(59_000);
    expect(host.getSession().partner?.isSilent).toBe(false);
    await jest.advanceTimersByTimeAsync(2_000);
    expect(host.getSession().partner?.isSilent).toBe(true);
  });

  it('is present again on returning to the foreground', async () => {
    const { host, guest } = await createCouple();
    guest.foregroundMonitor.emit(false);
    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

    guest.foregroundMonitor.emit(true);
    await settleRequests();

    expect(host.getSession().partner?.isSilent).toBe(false);
  });

  it.each([TEN_MINUTES_MS, -TEN_MINUTES_MS])(
    "is never silent when the phone's clock is off by %d ms",
    async (offsetMs) => {
      const { host } = await createCouple();
      const observedValues = new Set<boolean | undefined>();
      host.getStore().subscribe(({ session }) => observedValues.add(session?.partner?.isSilent));

      host.clock.advanceTime(offsetMs);
      await jest.advanceTimersByTimeAsync(120_000);

      expect([...observedValues]).toEqual([false]);
    },
  );

  it("is not silent when it is this phone's connection that stops answering", async () => {
    const { host } = await createCouple();

    host.setNetwork('silent');
    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

    expect(host.getStore().getState()).toMatchObject({
      serverStatus: 'unreachable',
      session: { partner: { isSilent: false } },
    });
  });
});
