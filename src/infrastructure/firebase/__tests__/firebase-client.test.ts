import { createFakeDevice } from '@application/__fixtures__/fake-device';
import { failWith, succeed } from '@core/result';
import type { DocumentReference } from 'firebase/firestore';
import { createFirebaseClient } from '../firebase-client';
import type { FirebaseServices } from '../firebase-services';

const REQUEST_TIMEOUT_MS = 20;
const REFERENCE = { path: 'users/mira' } as DocumentReference;

function createClient() {
  const { networkMonitor } = createFakeDevice();
  return { networkMonitor, client: createFirebaseClient({} as FirebaseServices, networkMonitor, REQUEST_TIMEOUT_MS) };
}

it('sends no write while offline', async () => {
  const { client, networkMonitor } = createClient();
  const write = jest.fn();
  networkMonitor.emit(false);

  expect(await client.writeDocument(REFERENCE, write)).toEqual(failWith('offline'));
  expect(write).not.toHaveBeenCalled();
});

it('queues no second write behind one that timed out', async () => {
  const { client } = createClient();
  const write = jest.fn(() => new Promise<void>(() => undefined));
  await client.writeDocument(REFERENCE, write);

  expect(await client.writeDocument(REFERENCE, write)).toEqual(failWith('timeout'));
  expect(write).toHaveBeenCalledTimes(1);
});

it('sends a write once the previous one for its document is refused', async () => {
  const { client } = createClient();

  const results = await Promise.all([
    client.writeDocument(REFERENCE, () => Promise.reject({ code: 'permission-denied' })),
    client.writeDocument(REFERENCE, () => Promise.resolve()),
  ]);

  expect(results).toEqual([failWith('forbidden'), succeed()]);
});

it("returns a callable's refusal with its details", async () => {
  const refusal = { code: 'functions/resource-exhausted', details: { reason: 'rate_limited', retryAfterSeconds: 30 } };

  expect(await createClient().client.runRequest(() => Promise.reject(refusal))).toEqual(
    failWith('rate_limited', { retryAfterSeconds: 30 }),
  );
});
