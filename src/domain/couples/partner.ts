import type { CoupleSession } from './session';

export interface Partner {
  readonly id: string;
  readonly name: string;
}

/** Returns the other user of the session, or null while no guest has joined. */
export function getPartner({ hostId, hostName, guestId, guestName }: CoupleSession, userId: string): Partner | null {
  if (guestId === null || guestName === null) return null;
  return userId === hostId ? { id: guestId, name: guestName } : { id: hostId, name: hostName };
}
