import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import {
  collection,
  deleteDoc,
  doc,
  FieldValue,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  type DocumentData,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore';

import { buildPost, buildProfile, buildSession } from './documents';

export const RULES_SOURCE = readFileSync(path.join(__dirname, '../../../firestore.rules'), 'utf8');

const TOKEN_BY_CLIENT = {
  signedOut: null,
  owner: { userId: 'owner', claims: {} },
  partner: { userId: 'partner', claims: {} },
  other: { userId: 'other', claims: {} },
  moderator: { userId: 'moderator', claims: { moderator: true } },
};

export type ClientName = keyof typeof TOKEN_BY_CLIENT;

/** Documents by path. A null value deletes the document. */
type Documents = Record<string, DocumentData | null>;

const buildBaseDocuments = (): Documents => ({
  'users/owner': buildProfile(),
  'users/partner': buildProfile({ displayName: 'Иво' }),
  'users/other': buildProfile({ displayName: 'Деси' }),
  'users/moderator': buildProfile({ displayName: 'Модератор', isModerator: true }),
  'config/media': { photoUrlPattern: 'https://media[.]example[.]test/.+' },
  'sessions/session': buildSession(),
  'posts/partner-post': buildPost({ authorId: 'partner', authorName: 'Иво' }),
});

/** The Admin SDK does not accept the client SDK's `serverTimestamp()`. */
const resolveServerTimestamps = (data: DocumentData) =>
  Object.fromEntries(
    Object.entries(data).map(([key, value]) => [key, value instanceof FieldValue ? new Date() : value]),
  );

/** Resolves with the rules' decision. Exceeding the expression limit is a fault of the rules, so it rejects. */
export async function getDecision(request: Promise<unknown>): Promise<'allowed' | 'denied'> {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    const { code, message } = error as { code?: string; message: string };
    if (code === 'permission-denied' && !message.includes('maximum of 1000 expressions')) return 'denied';
    throw error;
  }
}

/** Loads the rules into the project `projectId` and resets it to the base documents before each test. */
export function setUpRulesEnvironment(projectId: string) {
  let environment: RulesTestEnvironment;
  const databaseByClient = {} as Record<ClientName, Firestore>;
  const adminApp = initializeApp({ projectId }, projectId);
  const adminDatabase = getFirestore(adminApp);

  async function seed(documents: Documents) {
    const batch = adminDatabase.batch();
    for (const [documentPath, data] of Object.entries(documents)) {
      if (data === null) batch.delete(adminDatabase.doc(documentPath));
      else batch.set(adminDatabase.doc(documentPath), resolveServerTimestamps(data));
    }
    await batch.commit();
  }

  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({ projectId, firestore: { rules: RULES_SOURCE } });
    for (const [client, token] of Object.entries(TOKEN_BY_CLIENT)) {
      const context = token
        ? environment.authenticatedContext(token.userId, token.claims)
        : environment.unauthenticatedContext();
      // The modular API unwraps the compat instance that the library returns.
      databaseByClient[client as ClientName] = context.firestore() as unknown as Firestore;
    }
  });

  beforeEach(async () => {
    await environment.clearFirestore();
    await seed(buildBaseDocuments());
  });

  afterAll(() => Promise.all([environment.cleanup(), deleteApp(adminApp)]));

  return {
    seed,
    getDatabase: (client: ClientName) => databaseByClient[client],
    setAs: (client: ClientName, documentPath: string, data: DocumentData) =>
      getDecision(setDoc(doc(databaseByClient[client], documentPath), data)),
    updateAs: (client: ClientName, documentPath: string, data: DocumentData) =>
      getDecision(updateDoc(doc(databaseByClient[client], documentPath), data)),
    getAs: (client: ClientName, documentPath: string) =>
      getDecision(getDocFromServer(doc(databaseByClient[client], documentPath))),
    deleteAs: (client: ClientName, documentPath: string) =>
      getDecision(deleteDoc(doc(databaseByClient[client], documentPath))),
    listAs: (client: ClientName, collectionPath: string, ...constraints: QueryConstraint[]) =>
      getDecision(getDocsFromServer(query(collection(databaseByClient[client], collectionPath), ...constraints))),
  };
}
