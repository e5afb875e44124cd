import type { OwnSwipe } from '@domain/couples/session-record';
import { getQueuedSwipes, markSwipeSent } from '@domain/couples/swipe-queue';
import { getSyncableRecord, type SessionContext } from './session-context';

interface SwipeSender {
  /** A swipe that fails stays queued for the next call. */
  readonly sendQueuedSwipes: () => void;
}

export function createSwipeSender(context: SessionContext): SwipeSender {
  const { sessionId, userId, recordStore, couplesService } = context;
  const pendingDishIds = new Set<string>();

  async function sendSwipe(swipe: OwnSwipe): Promise<void> {
    const { dishId, liked } = swipe;
    pendingDishIds.add(dishId);
    const result = await couplesService.sendSwipe({ sessionId, userId, dishId, liked });
    if (result.ok) await recordStore.update(sessionId, (record) => markSwipeSent(record, swipe));
    pendingDishIds.delete(dishId);
    // Undo may have queued another swipe for this dish in the meantime.
    if (result.ok) sendQueuedSwipes();
  }

  function sendQueuedSwipes(): void {
    const record = getSyncableRecord(context);
    if (!record) return;
    for (const swipe of getQueuedSwipes(record)) {
      if (!pendingDishIds.has(swipe.dishId)) void sendSwipe(swipe);
    }
  }

  return { sendQueuedSwipes };
}
