import type { ReadonlyStore } from '@application/platform/readonly-store';
import type { UserContext } from '@application/platform/user-context';
import { runOnAbort, type Unsubscribe } from '@core/abort';
import type { AppError } from '@core/app-error';
import { succeed, type Result } from '@core/result';
import type { CouplesService } from '@domain/couples/couples-service';
import type { CoupleSession } from '@domain/couples/session';
import { createSessionRecord, isRecordLive, markDismissed, markEnded } from '@domain/couples/session-record';
import { deriveSessionView, type SessionView } from '@domain/couples/session-view';
import { addSwipe, undoSkip } from '@domain/couples/swipe-queue';
import type { MoodKey } from '@domain/dishes/mood';
import type { Clock } from '@domain/platform/device';
import type { Notifier } from '@domain/platform/notifier';
import { createStore } from 'zustand/vanilla';
import { notifyHostOfJoin } from './partner-notifications';
import type { ServerStatus } from './session-context';
import { createSessionRecordStore } from './session-record-store';
import { startSessionSync } from './session-sync';

export interface CouplesPorts {
  readonly couplesService: CouplesService;
  readonly clock: Clock;
  readonly notifier?: Notifier;
}

interface CouplesState {
  readonly isLoaded: boolean;
  readonly loadError: AppError | null;
  /** The user's latest session, also after it has ended. */
  readonly session: SessionView | null;
  readonly serverStatus: ServerStatus;
}

export interface CouplesStore extends ReadonlyStore<CouplesState> {
  /** Runs at creation. Call it again after a `loadError`. */
  readonly loadSession: () => Promise<void>;
  readonly createSession: (moodFilter: MoodKey | null, dishIds: readonly string[]) => Promise<Result>;
  readonly joinSession: (code: string, dishIds: readonly string[]) => Promise<Result>;
  readonly leaveSession: (sessionId: string) => Promise<Result>;
  /** Resolves once the swipe is stored on the phone, without waiting for the network. */
  readonly swipeDish: (dishId: string, liked: boolean) => Promise<Result>;
  readonly undoSkip: () => Promise<Result>;
  /** Marks the session's `newDishIds` as seen. */
  readonly dismissDecision: () => Promise<void>;
}

export function createCouplesStore(context: UserContext, ports: CouplesPorts): CouplesStore {
  const { userId, signal } = context;
  const { couplesService, clock, notifier } = ports;
  const recordStore = createSessionRecordStore(context.storage);
  const store = createStore<CouplesState>(() => ({
    isLoaded: false,
    loadError: null,
    session: null,
    serverStatus: 'unknown',
  }));
  let stopSync: Unsubscribe | undefined;

  function setServerStatus(serverStatus: ServerStatus): void {
    store.setState({ serverStatus });
  }

  function startSync(sessionId: string): void {
    setServerStatus('unknown');
    stopSync = startSessionSync({
      ...context,
      couplesService,
      clock,
      notifier,
      sessionId,
      recordStore,
      setServerStatus,
    });
  }

  async function loadSession(): Promise<void> {
    const result = await recordStore.loadRecord();
    store.setState({ isLoaded: result.ok, loadError: result.ok ? null : result.error });
  }

  function enterSession(session: CoupleSession): Promise<void> {
    return recordStore.replace((record) => createSessionRecord(userId, session, clock.getTimeMs(), record));
  }

  async function createSession(moodFilter: MoodKey | null, dishIds: readonly string[]): Promise<Result> {
    const result = await couplesService.createSession(moodFilter, dishIds);
    if (!result.ok) return result;
    await enterSession(result.value);
    return succeed();
  }

  async function joinSession(code: string, dishIds: readonly string[]): Promise<Result> {
    const result = await couplesService.joinSession(code, dishIds);
    if (!result.ok) return result;
    const isRejoin = result.value.id === store.getState().session?.id;
    if (isRejoin || signal.aborted) return succeed();
    await enterSession(result.value);
    if (notifier) notifyHostOfJoin(notifier, result.value);
    return succeed();
  }

  async function leaveSession(sessionId: string): Promise<Result> {
    const result = await couplesService.leaveSession(sessionId);
    if (!result.ok && result.error.code !== 'session_expired') return result;
    await recordStore.update(sessionId, (record) => markEnded(record, userId));
    return succeed();
  }

  async function dismissDecision(): Promise<void> {
    const { session } = store.getState();
    if (session) await recordStore.update(session.id, (record) => markDismissed(record, session.newDishIds));
  }

  recordStore.subscribe((record, previousRecord) => {
    store.setState({ session: record && deriveSessionView(record) });
    if (record?.session.id === previousRecord?.session.id) return;
    stopSync?.();
    if (record && isRecordLive(record) && !signal.aborted) startSync(record.session.id);
  });
  runOnAbort(signal, () => stopSync?.());
  void loadSession();

  return {
    ...store,
    loadSession,
    createSession,
    joinSession,
    leaveSession,
    dismissDecision,
    swipeDish: (dishId, liked) => recordStore.updateDurably((record) => addSwipe(record, dishId, liked)),
    undoSkip: () => recordStore.updateDurably(undoSkip),
  };
}
