import { getServerTime, type SessionRecord } from './session-record';

export const HEARTBEAT_INTERVAL_MS = 20_000;
const PARTNER_SILENCE_LIMIT_MS = 60_000;

function getSilenceDeadline({ partnerPresence }: SessionRecord): number {
  return partnerPresence ? partnerPresence.lastSeenAt + PARTNER_SILENCE_LIMIT_MS : Infinity;
}

/** Compares two server timestamps, so neither a wrong clock nor this phone's own lost connection can make it true. */
export function isPartnerSilent(record: SessionRecord): boolean {
  return getServerTime(record) >= getSilenceDeadline(record);
}

/** A phone learns the server time from its heartbeats, so it sends one early when a deadline falls before the next. */
export function getHeartbeatDelayMs(record: SessionRecord): number {
  const deadlineDelaysMs = [getSilenceDeadline(record), record.session.expiresAt]
    .map((deadline) => deadline - getServerTime(record))
    .filter((delayMs) => delayMs > 0);
  return Math.min(HEARTBEAT_INTERVAL_MS, ...deadlineDelaysMs);
}
