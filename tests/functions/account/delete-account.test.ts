import { Transaction } from 'firebase-admin/firestore';

import { hashIdentifier } from '../../../functions/src/shared/hash-identifier';
import { callFunction, type InProcessServer } from '../../support/backend/in-process-server';
import { findDocumentPathsContaining } from '../../support/backend/scan-database';
import type { TestUser } from '../../support/backend/test-users';
import { listDocumentIds, writeNumberedDocuments } from '../support/documents';
import { createPopulatedAccounts } from './populated-accounts';

let server: InProcessServer;
let mira: TestUser;

beforeEach(async () => {
  ({ server, mira } = await createPopulatedAccounts());
});

const deleteAccount = () => callFunction(server.functions.deleteAccount, null, mira);
const listAuthUserIds = async () => (await server.auth.listUsers()).users.map((user) => user.uid);

/** Returns the names of the collections that hold Mira's id, or the hash of her id or address. */
async function findCollectionsWithUserData() {
  const identifiers = [mira.userId, hashIdentifier(mira.userId), hashIdentifier(mira.address)];
  const paths = await findDocumentPathsContaining(server.firestore, ...identifiers);
  return [...new Set(paths.map((path) => path.split('/').at(-2)))].sort();
}

it('leaves the id and the address in none of the collections that held them', async () => {
  expect(await findCollectionsWithUserData()).toEqual([
    'blockedUsers',
    'cookEntries',
    'latestSessions',
    'posts',
    'presence',
    'rateLimits',
    'reports',
    'savedRecipes',
    'sessions',
    'signInCodes',
    'swipes',
    'users',
  ]);

  await deleteAccount();

  expect(await findCollectionsWithUserData()).toEqual([]);
});

it("keeps the partner's documents except those of the shared sessions", async () => {
  await deleteAccount();

  expect((await findDocumentPathsContaining(server.firestore, 'ivo-id')).sort()).toEqual([
    'latestSessions/ivo-id',
    'posts/ivo-post',
    // cleanUpDeletedPost deletes these two, and no trigger runs in this project.
    'reports/mira-post_ivo-id',
    'savedRecipes/ivo-id_mira-post',
    'users/ivo-id',
    'users/ivo-id/cookEntries/entry',
  ]);
});

it('deletes the codes of the sessions', async () => {
  await deleteAccount();

  expect(await listDocumentIds(server.firestore, 'sessionCodes')).toEqual([]);
});

it("deletes only the caller's Auth user", async () => {
  await deleteAccount();

  expect(await listAuthUserIds()).toEqual(['ivo-id']);
});

it('deletes a journal of more than one batch', async () => {
  await writeNumberedDocuments(server.firestore, 'users/mira-id/cookEntries', 500, { userId: 'mira-id' });

  await deleteAccount();

  expect(await listDocumentIds(server.firestore, 'users/mira-id/cookEntries')).toEqual([]);
});

it('succeeds again after a lost reply', async () => {
  await deleteAccount();

  await expect(deleteAccount()).resolves.toBeUndefined();
});

describe('after a failure midway', () => {
  beforeEach(async () => {
    // Only the deletion of the sessions uses a transaction, so the other steps still run.
    const deleteSpy = jest.spyOn(Transaction.prototype, 'delete').mockImplementation(() => {
      throw new Error('unavailable');
    });
    await expect(deleteAccount()).rejects.toThrow('unavailable');
    deleteSpy.mockRestore();
  });

  it('has deleted the profile, which stops new writes', async () => {
    expect(await listDocumentIds(server.firestore, 'users')).toEqual(['ivo-id']);
  });

  it('has kept the Auth user, which a retry needs', async () => {
    expect(await listAuthUserIds()).toContain('mira-id');
  });

  it('deletes the remaining documents on a retry', async () => {
    await deleteAccount();

    expect(await findCollectionsWithUserData()).toEqual([]);
  });

  it('deletes the Auth user on a retry', async () => {
    await deleteAccount();

    expect(await listAuthUserIds()).toEqual(['ivo-id']);
  });
});
