import { runOnAbort } from '@core/abort';
import { isConnectionError } from '@core/app-error';
import { haveBothFinished } from '@domain/couples/decision';
import { HEARTBEAT_INTERVAL_MS } from '@domain/couples/heartbeat';
import { countSentSwipes } from '@domain/couples/swipe-queue';
import { getSyncableRecord, type SessionContext } from './session-context';

interface HeartbeatSender {
  /** Sends one now and schedules the next. The series stops offline, in the background and when swiping is over. */
  readonly sendHeartbeat: () => void;
  /** Replaces the time of the next heartbeat. */
  readonly scheduleHeartbeat: (delayMs: number) => void;
}

export function createHeartbeatSender(context: SessionContext): HeartbeatSender {
  const { sessionId, userId, connection, signal, couplesService } = context;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleHeartbeat(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(sendHeartbeat, delayMs);
  }

  function sendHeartbeat(): void {
    const record = getSyncableRecord(context);
    if (!record || haveBothFinished(record) || !connection.getState().isForeground) return;
    scheduleHeartbeat(HEARTBEAT_INTERVAL_MS);
    void couplesService.sendHeartbeat(sessionId, { userId, swipeCount: countSentSwipes(record) }).then((result) => {
      if (!result.ok && isConnectionError(result.error) && !signal.aborted) context.setServerStatus('unreachable');
    });
  }

  runOnAbort(signal, () => clearTimeout(timer));
  return { sendHeartbeat, scheduleHeartbeat };
}
