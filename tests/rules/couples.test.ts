import { getSwipeId } from '@domain/couples/swipe';

import { buildHeartbeat, buildSession, buildSwipe } from './support/documents';
import { setUpRulesEnvironment } from './support/rules-environment';

const getSwipePath = (userId: string, dishId = 'musaka') => `sessions/session/swipes/${getSwipeId(userId, dishId)}`;
const buildTimedOutSession = () => buildSession({ expiresAt: new Date(Date.now() - 1000) });

const rules = setUpRulesEnvironment('demo-rules-couples');

describe('a session', () => {
  it('is readable by the guest', async () => {
    expect(await rules.getAs('partner', 'sessions/session')).toBe('allowed');
  });

  it('is not readable by a third user while it has no guest', async () => {
    await rules.seed({ 'sessions/session': buildSession({ status: 'waiting', guestId: null }) });

    expect(await rules.getAs('other', 'sessions/session')).toBe('denied');
  });

  it('cannot be joined by a direct write', async () => {
    await rules.seed({ 'sessions/session': buildSession({ status: 'waiting', guestId: null }) });

    expect(await rules.updateAs('other', 'sessions/session', { guestId: 'other', status: 'active' })).toBe('denied');
  });

  it('is readable as missing after its deletion', async () => {
    expect(await rules.getAs('owner', 'sessions/deleted-session')).toBe('allowed');
  });
});

describe('a swipe', () => {
  it('is allowed from the guest', async () => {
    expect(await rules.setAs('partner', getSwipePath('partner'), buildSwipe({ userId: 'partner' }))).toBe('allowed');
  });

  it('is denied from a third user', async () => {
    expect(await rules.setAs('other', getSwipePath('other'), buildSwipe({ userId: 'other' }))).toBe('denied');
  });

  it("is denied in the partner's name", async () => {
    expect(await rules.setAs('owner', getSwipePath('partner'), buildSwipe({ userId: 'partner' }))).toBe('denied');
  });

  it("is denied under the partner's document id", async () => {
    expect(await rules.setAs('owner', getSwipePath('partner'), buildSwipe())).toBe('denied');
  });

  it('is denied for a dish outside the deck', async () => {
    expect(await rules.setAs('owner', getSwipePath('owner', 'sushi'), buildSwipe({ dishId: 'sushi' }))).toBe('denied');
  });

  it.each([
    ['a dishId that differs from the document id', { dishId: 'tarator' }],
    ['another sessionId', { sessionId: 'other-session' }],
    ['a liked that is not a boolean', { liked: 'true' }],
    ["the phone's time", { at: new Date(0) }],
    ['an unknown field', { isMatch: true }],
  ])('is denied with %s', async (_description, overrides) => {
    expect(await rules.setAs('owner', getSwipePath('owner'), buildSwipe(overrides))).toBe('denied');
  });

  it.each([
    ['waiting', 'denied'],
    ['active', 'allowed'],
    ['matched', 'allowed'],
    ['expired', 'denied'],
  ])('in a session with status %s is %s', async (status, expected) => {
    await rules.seed({ 'sessions/session': buildSession({ status }) });

    expect(await rules.setAs('owner', getSwipePath('owner'), buildSwipe())).toBe(expected);
  });

  it('is denied after expiresAt although the status is still active', async () => {
    await rules.seed({ 'sessions/session': buildTimedOutSession() });

    expect(await rules.setAs('owner', getSwipePath('owner'), buildSwipe())).toBe('denied');
  });

  it.each([
    { before: true, after: true, expected: 'allowed' },
    { before: false, after: false, expected: 'allowed' },
    { before: false, after: true, expected: 'allowed' },
    { before: true, after: false, expected: 'denied' },
  ])('that changes liked from $before to $after is $expected', async ({ before, after, expected }) => {
    await rules.seed({ [getSwipePath('owner')]: buildSwipe({ liked: before }) });

    expect(await rules.setAs('owner', getSwipePath('owner'), buildSwipe({ liked: after }))).toBe(expected);
  });
});

describe('a heartbeat', () => {
  it("is denied in the partner's name", async () => {
    expect(await rules.setAs('owner', 'sessions/session/presence/partner', buildHeartbeat())).toBe('denied');
  });

  it('is denied from a third user', async () => {
    expect(await rules.setAs('other', 'sessions/session/presence/other', buildHeartbeat())).toBe('denied');
  });

  it.each([
    ["the phone's time", { lastSeenAt: new Date(Date.now() + 600_000) }],
    ['an unknown field', { isOnline: true }],
  ])('is denied with %s', async (_description, overrides) => {
    expect(await rules.setAs('owner', 'sessions/session/presence/owner', buildHeartbeat(overrides))).toBe('denied');
  });

  it.each([
    ['waiting', 'allowed', buildSession({ status: 'waiting', guestId: null })],
    ['timed-out', 'allowed', buildTimedOutSession()],
    ['deleted', 'denied', null],
  ])('in a %s session is %s', async (_description, expected, session) => {
    await rules.seed({ 'sessions/session': session });

    expect(await rules.setAs('owner', 'sessions/session/presence/owner', buildHeartbeat())).toBe(expected);
  });
});
