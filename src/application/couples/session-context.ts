import { canSync } from '@application/platform/connection-store';
import type { UserContext } from '@application/platform/user-context';
import type { CouplesService } from '@domain/couples/couples-service';
import { isRecordLive, type SessionRecord } from '@domain/couples/session-record';
import type { Clock } from '@domain/platform/device';
import type { Notifier } from '@domain/platform/notifier';
import type { SessionRecordStore } from './session-record-store';

/** The outcome of this phone's last heartbeat; `unknown` before the first one. */
export type ServerStatus = 'unknown' | 'reachable' | 'unreachable';

/** What the parts of one session's sync are built from. */
export interface SessionContext extends UserContext {
  readonly sessionId: string;
  readonly recordStore: SessionRecordStore;
  readonly couplesService: CouplesService;
  readonly clock: Clock;
  readonly notifier: Notifier | undefined;
  readonly setServerStatus: (serverStatus: ServerStatus) => void;
}

/** Returns the record if the session is live and requests can be sent, else null. */
export function getSyncableRecord({ signal, connection, recordStore }: SessionContext): SessionRecord | null {
  const record = recordStore.getState();
  return record && !signal.aborted && isRecordLive(record) && canSync(connection.getState()) ? record : null;
}
