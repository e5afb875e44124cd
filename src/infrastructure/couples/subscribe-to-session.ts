import type { Unsubscribe } from '@core/abort';
import type { Like, SessionSnapshot } from '@domain/couples/couples-service';
import { getSwipeId } from '@domain/couples/swipe';
import {
  onSnapshot,
  query,
  where,
  type DocumentSnapshot,
  type Firestore,
  type FirestoreError,
  type QuerySnapshot,
} from 'firebase/firestore';
import {
  getPresenceCollection,
  getSessionReference,
  getSwipeCollection,
  parseLike,
  parsePresence,
  parseSession,
} from './session-documents';

const LISTEN_OPTIONS = { includeMetadataChanges: true };
const DELETED_SESSION_SNAPSHOT: SessionSnapshot = { session: null, likes: [], hasPendingLikes: false, presences: [] };

interface SnapshotParts {
  readonly session?: DocumentSnapshot;
  readonly likes?: QuerySnapshot;
  readonly presences?: QuerySnapshot;
}

/**
 * Listens to the session, its likes and its heartbeats, and reports them together. Reported separately, the partner's
 * last heartbeat could precede their last like, and the phone would show a compromise instead of the match.
 */
export function subscribeToSession(
  firestore: Firestore,
  sessionId: string,
  listener: (snapshot: SessionSnapshot) => void,
  onError: () => void,
): Unsubscribe {
  const confirmedLikesById = new Map<string, Like>();
  let parts: SnapshotParts = {};
  let reportTimer: ReturnType<typeof setTimeout> | undefined;

  function reportParts(): void {
    reportTimer = undefined;
    const snapshot = combineParts(parts, [...confirmedLikesById.values()]);
    if (snapshot) listener(snapshot);
  }

  // The SDK schedules one timer for each listener of a change, so a timer set from the first runs after all of them.
  // onSnapshotsInSync relies on the order of equal timers, which React Native on Android does not keep.
  function scheduleReport(change: SnapshotParts): void {
    parts = { ...parts, ...change };
    clearTimeout(reportTimer);
    reportTimer = setTimeout(reportParts, 0);
  }

  // A like may safely precede the other parts, so a match waits for no timer.
  function handleLikes(likes: QuerySnapshot): void {
    const newLikes = parseChangedLikes(likes);
    const { hasPendingWrites, fromCache } = likes.metadata;
    const isLocalWriteOnly = hasPendingWrites && newLikes.length === 0 && fromCache === parts.likes?.metadata.fromCache;
    for (const like of newLikes) confirmedLikesById.set(getSwipeId(like.userId, like.dishId), like);
    parts = { ...parts, likes };
    if (!isLocalWriteOnly && reportTimer === undefined) reportParts();
  }

  // The rules refuse both collections once the session is deleted, which the session's own listener reports.
  function handleCollectionError({ code }: FirestoreError): void {
    if (code !== 'permission-denied') onError();
  }

  const sessionReference = getSessionReference(firestore, sessionId);
  const likesQuery = query(getSwipeCollection(firestore, sessionId), where('liked', '==', true));
  const presenceCollection = getPresenceCollection(firestore, sessionId);
  const subscriptions = [
    onSnapshot(sessionReference, LISTEN_OPTIONS, (session) => scheduleReport({ session }), onError),
    onSnapshot(likesQuery, LISTEN_OPTIONS, handleLikes, handleCollectionError),
    onSnapshot(presenceCollection, LISTEN_OPTIONS, (presences) => scheduleReport({ presences }), handleCollectionError),
  ];
  return () => {
    clearTimeout(reportTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

/** Returns null unless every part is up to date with the server. */
function combineParts({ session, likes, presences }: SnapshotParts, confirmedLikes: Like[]): SessionSnapshot | null {
  if (!session || session.metadata.fromCache) return null;
  if (!session.exists()) return DELETED_SESSION_SNAPSHOT;
  if (!likes || likes.metadata.fromCache || !presences || presences.metadata.fromCache) return null;
  const parsedSession = parseSession(session);
  if (!parsedSession) return null;
  return {
    session: parsedSession,
    likes: confirmedLikes,
    hasPendingLikes: likes.metadata.hasPendingWrites,
    presences: presences.docs.filter(isConfirmed).flatMap((document) => parsePresence(document) ?? []),
  };
}

function parseChangedLikes(likes: QuerySnapshot): Like[] {
  return likes
    .docChanges(LISTEN_OPTIONS)
    .filter((change) => change.type !== 'removed' && isConfirmed(change.doc))
    .flatMap((change) => parseLike(change.doc) ?? []);
}

function isConfirmed(document: DocumentSnapshot): boolean {
  return !document.metadata.hasPendingWrites;
}
