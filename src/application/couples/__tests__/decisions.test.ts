import { createCouple, DISH_IDS, settleRequests } from '../__fixtures__/fake-couple';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createMatchedCouple() {
  const couple = await createCouple();
  await settleRequests(couple.host.swipeCards('like'));
  await settleRequests(couple.guest.swipeCards('like'));
  return couple;
}

describe('a match', () => {
  it('occurs once when both like one dish at once', async () => {
    const { host, guest, deck } = await createCouple();

    await settleRequests(Promise.all([host.swipeCards('like'), guest.swipeCards('like')]));

    expect(host.getSession().decision).toMatchObject({ kind: 'match', dishIds: [deck[0]] });
    expect(guest.getSession().decision).toMatchObject({ kind: 'match', dishIds: [deck[0]] });
  });

  it('is listed on both phones beside another that was completed at once', async () => {
    const { host, guest, deck } = await createCouple();

    await settleRequests(Promise.all([host.swipeCards('like', 'like'), guest.swipeCards('like', 'like')]));

    const expectedDishIds = deck.slice(0, 2).sort();
    expect(host.getSession().decision?.dishIds).toEqual(expectedDishIds);
    expect(guest.getSession().decision?.dishIds).toEqual(expectedDishIds);
  });

  it("does not wait for the listener once the server has accepted the user's like", async () => {
    const { host, guest, deck } = await createCouple();
    await settleRequests(host.swipeCards('like'));
    jest.spyOn(guest.couplesService, 'subscribe').mockReturnValue(() => undefined);
    await guest.restart();

    await settleRequests(guest.swipeCards('like'));

    expect(guest.getSession().decision?.dishIds).toEqual([deck[0]]);
  });

  it('does not wait for a storage write', async () => {
    const { host, guest, deck } = await createCouple();
    await settleRequests(host.swipeCards('like'));
    jest.spyOn(host.storage, 'setItem').mockReturnValue(new Promise(() => undefined));
    void host.swipeCards('skip');

    await settleRequests(guest.swipeCards('like'));

    expect(host.getSession().decision?.dishIds).toEqual([deck[0]]);
  });

  it('is stored together with a swipe that was being stored when it occurred', async () => {
    const { host, guest, deck } = await createCouple();
    await settleRequests(host.swipeCards('like'));
    const { setItem } = host.storage;
    jest.spyOn(host.storage, 'setItem').mockImplementationOnce(async (key, value) => {
      await new Promise((resolve) => setTimeout(resolve, 50));
      return setItem(key, value);
    });

    await settleRequests(Promise.all([host.swipeCards('skip'), guest.swipeCards('like')]));
    host.setNetwork('offline');
    await host.restart();

    expect(host.getSession()).toMatchObject({ swipeCount: 2, decision: { dishIds: [deck[0]] } });
  });

  it('is found when the reply to the like is lost and the partner then leaves', async () => {
    const { host, guest, deck } = await createCouple();
    await settleRequests(host.swipeCards('like'));
    guest.setNetwork('repliesLost');
    await settleRequests(guest.swipeCards('like'));
    await settleRequests(host.getStore().leaveSession(host.getSession().id));

    guest.setNetwork('online');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(guest.getSession().decision?.dishIds).toEqual([deck[0]]);
  });

  it('is found after an error has ended the subscription', async () => {
    const { host, guest, deck } = await createCouple();
    jest.spyOn(host.couplesService, 'subscribe').mockImplementationOnce((_sessionId, _onSnapshot, onError) => {
      const timer = setTimeout(onError, 0);
      return () => clearTimeout(timer);
    });
    await host.restart();

    await Promise.all([host.swipeCards('like'), guest.swipeCards('like')]);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(host.getSession().decision?.dishIds).toEqual([deck[0]]);
  });

  it("does not occur while the user's like is only queued", async () => {
    const { host, guest } = await createCouple();
    await settleRequests(host.swipeCards('like'));
    guest.setNetwork('offline');

    await settleRequests(guest.swipeCards('like'));

    expect(guest.getSession().decision).toBeNull();
  });

  it('stays new for the partner after one user dismisses it', async () => {
    const { host, guest, deck } = await createMatchedCouple();

    await settleRequests(host.getStore().dismissDecision());

    expect(guest.getSession().newDishIds).toEqual([deck[0]]);
  });

  it('stays dismissed after a restart', async () => {
    const { host } = await createMatchedCouple();

    await host.getStore().dismissDecision();
    await host.restart();

    expect(host.getSession().newDishIds).toEqual([]);
  });

  it('that was dismissed offline resumes the session on reconnect', async () => {
    const { server, host, deck } = await createMatchedCouple();
    server.updateSession({ status: 'matched', matchedDishId: deck[0]! });
    host.setNetwork('offline');
    await settleRequests(host.getStore().dismissDecision());

    host.setNetwork('online');
    await settleRequests();

    expect(server.getDocuments().session?.status).toBe('active');
  });

  it('outlasts its session and a new code that nobody entered', async () => {
    const { host, deck } = await createMatchedCouple();

    await settleRequests(host.getStore().createSession(null, DISH_IDS));
    await settleRequests(host.getStore().leaveSession(host.getSession().id));
    await host.restart();

    expect(host.getSession()).toMatchObject({ decision: null, latestDecision: { dishIds: [deck[0]] } });
  });
});

describe('the compromise', () => {
  it('is the same liked dish on both phones', async () => {
    const { host, guest, deck } = await createCouple();

    await host.swipeCards('skip', 'like', 'skip', 'skip');
    await settleRequests(guest.swipeCards('skip', 'skip', 'skip', 'like'));

    const dishIds = host.getSession().decision?.dishIds;
    expect([[deck[1]], [deck[3]]]).toContainEqual(dishIds);
    expect(guest.getSession().decision).toMatchObject({ kind: 'compromise', dishIds });
  });

  it('waits for swipes that are still queued', async () => {
    const { host, guest } = await createCouple();
    await settleRequests(host.swipeCards('skip', 'skip', 'skip', 'like'));
    jest.spyOn(guest.couplesService, 'sendSwipe').mockReturnValue(new Promise(() => undefined));

    await guest.swipeCards('skip', 'skip', 'skip', 'like');
    await jest.advanceTimersByTimeAsync(60_000);

    expect([host.getSession().decision, guest.getSession().decision]).toEqual([null, null]);
  });
});

describe('the notifier', () => {
  it('tells the host of a join once, even after a rejoin', async () => {
    const { guest } = await createCouple();

    await settleRequests(guest.getStore().joinSession('0042', DISH_IDS));

    expect(jest.mocked(guest.notifier.send).mock.calls).toEqual([
      ['host', { type: 'partner_joined', sessionId: guest.getSession().id }],
    ]);
  });

  it('tells the partner who liked first of a match once, even after a restart', async () => {
    const { host, guest, deck } = await createMatchedCouple();

    await guest.restart();
    await settleRequests();

    expect(host.notifier.send).not.toHaveBeenCalled();
    expect(jest.mocked(guest.notifier.send).mock.calls.slice(1)).toEqual([
      ['host', { type: 'match_found', sessionId: guest.getSession().id, dishId: deck[0] }],
    ]);
  });

  it('does not affect a match when it throws', async () => {
    const { host, guest, deck } = await createCouple();
    jest.mocked(guest.notifier.send).mockImplementation(() => {
      throw new Error('The push service is unavailable');
    });

    await settleRequests(host.swipeCards('like'));
    await settleRequests(guest.swipeCards('like'));

    expect(guest.getSession().decision?.dishIds).toEqual([deck[0]]);
  });
});
