import { callFunction } from '../../support/backend/in-process-server';
import { createPopulatedAccounts } from './populated-accounts';

let miraExport: Record<string, unknown>;
let ivoExport: Record<string, unknown>;

beforeAll(async () => {
  const { server, mira, ivo } = await createPopulatedAccounts();
  miraExport = await callFunction(server.functions.exportAccount, null, mira);
  ivoExport = await callFunction(server.functions.exportAccount, null, ivo);
});

it('includes the e-mail address or the phone number from Auth', () => {
  expect([miraExport.signInAddress, ivoExport.signInAddress]).toEqual(['mira@example.test', '+359888123456']);
});

it("includes the caller's documents and no other user's", () => {
  expect(miraExport).toMatchObject({
    profile: { id: 'mira-id', displayName: 'Мира' },
    cookEntries: [{ id: 'entry', userId: 'mira-id' }],
    blockedUsers: [{ blockedUserId: 'ivo-id' }],
    posts: [{ id: 'mira-post' }],
    savedRecipes: [{ postId: 'ivo-post' }],
    reports: [{ postId: 'ivo-post' }],
  });
});

it("includes hosted and joined sessions with only the caller's swipes and heartbeat", () => {
  const expectedSession = { swipes: [{ userId: 'mira-id' }], presence: { id: 'mira-id' } };

  expect(miraExport.sessions).toMatchObject([expectedSession, expectedSession]);
});

it('writes a Firestore timestamp as an ISO string', () => {
  expect(miraExport.cookEntries).toMatchObject([{ createdAt: 1000, syncedAt: '2027-01-04T10:00:00.000Z' }]);
});
