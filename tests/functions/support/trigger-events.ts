import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { CloudEvent, CloudFunction } from 'firebase-functions';

interface PartialEvent {
  readonly data?: { readonly before?: DocumentSnapshot; readonly after: DocumentSnapshot };
  readonly params?: Record<string, string>;
}

/** Runs a trigger's handler with the parts of an event that handlers read. */
export async function deliverEvent<Event extends CloudEvent<unknown>>(
  trigger: CloudFunction<Event>,
  event: PartialEvent,
) {
  await trigger.run(event as unknown as Event);
}
