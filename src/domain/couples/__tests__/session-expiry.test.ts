import { getSessionEndReason } from '../session-expiry';

describe('getSessionEndReason', () => {
  const activeSession = { status: 'active', expiresAt: 1000, leftByUserId: null } as const;
  const sessionLeftByHost = { status: 'expired', expiresAt: 1000, leftByUserId: 'host' } as const;

  it('returns null until expiresAt', () => {
    expect(getSessionEndReason(activeSession, 'host', 999)).toBeNull();
  });

  it('returns timeout at expiresAt although the status is still active', () => {
    expect(getSessionEndReason(activeSession, 'host', 1000)).toBe('timeout');
  });

  it('returns a timeout that the server recorded although serverTime is stale', () => {
    expect(getSessionEndReason({ ...activeSession, status: 'expired' }, 'host', 0)).toBe('timeout');
  });

  it('returns user_left to the partner who left', () => {
    expect(getSessionEndReason(sessionLeftByHost, 'host', 500)).toBe('user_left');
  });

  it('returns partner_left to the other partner, also after expiresAt', () => {
    expect(getSessionEndReason(sessionLeftByHost, 'guest', 2000)).toBe('partner_left');
  });
});
