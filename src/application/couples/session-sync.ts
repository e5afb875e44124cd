import { subscribeToSyncTriggers } from '@application/platform/user-context';
import { runOnAbort, type Unsubscribe } from '@core/abort';
import { getHeartbeatDelayMs } from '@domain/couples/heartbeat';
import { getServerTime, isResumeNeeded, type SessionRecord } from '@domain/couples/session-record';
import { isWholeDeckSent } from '@domain/couples/swipe-queue';
import { createHeartbeatSender } from './heartbeat-sender';
import { notifyPartnerOfMatches } from './partner-notifications';
import { getSyncableRecord, type SessionContext } from './session-context';
import { createSnapshotListener } from './snapshot-listener';
import { createSwipeSender } from './swipe-sender';

/** Keeps the record and the server in step, until the session ends or the returned function is called. */
export function startSessionSync(dependencies: Omit<SessionContext, 'signal'>): Unsubscribe {
  const controller = new AbortController();
  const stopSync = (): void => controller.abort();
  const context = { ...dependencies, signal: controller.signal };
  const { startListening } = createSnapshotListener(context, stopSync);
  const { sendQueuedSwipes } = createSwipeSender(context);
  const { sendHeartbeat, scheduleHeartbeat } = createHeartbeatSender(context);

  function resumeIfNeeded(): void {
    const record = getSyncableRecord(context);
    if (record && isResumeNeeded(record)) void context.couplesService.resumeSession(context.sessionId);
  }

  // The system reports no reconnect after a silent outage, so a confirmed heartbeat also retries what has failed.
  function handleConfirmedHeartbeat(record: SessionRecord): void {
    context.setServerStatus('reachable');
    scheduleHeartbeat(getHeartbeatDelayMs(record));
    sendQueuedSwipes();
    resumeIfNeeded();
  }

  function handleRecordChange(record: SessionRecord | null, previousRecord: SessionRecord | null): void {
    if (!record || previousRecord?.session.id !== record.session.id) return;
    if (record.swipes.length > previousRecord.swipes.length) sendQueuedSwipes();
    if (record.dismissedDishIds.length > previousRecord.dismissedDishIds.length) resumeIfNeeded();
    if (getServerTime(record) !== getServerTime(previousRecord)) handleConfirmedHeartbeat(record);
    if (isWholeDeckSent(record) && !isWholeDeckSent(previousRecord)) sendHeartbeat();
    if (context.notifier) notifyPartnerOfMatches(context.notifier, record, previousRecord);
  }

  runOnAbort(context.signal, context.recordStore.subscribe(handleRecordChange));
  subscribeToSyncTriggers(context, () => {
    startListening();
    sendQueuedSwipes();
    sendHeartbeat();
  });
  return stopSync;
}
