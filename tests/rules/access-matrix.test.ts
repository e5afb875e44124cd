import { serverTimestamp, type DocumentData } from 'firebase/firestore';

import {
  buildBlock,
  buildCookEntry,
  buildHeartbeat,
  buildHiddenPost,
  buildPost,
  buildProfile,
  buildReport,
  buildSavedRecipe,
  buildSession,
  buildSwipe,
  POST_PATH,
} from './support/documents';
import { setUpRulesEnvironment, type ClientName } from './support/rules-environment';

/** `deleted` is the owner's still valid token after the profile was deleted, so it runs last. */
const CALLERS = ['signedOut', 'owner', 'other', 'moderator', 'deleted'] as const;
/** `list` reads the whole collection. queries.test.ts covers filtered lists. */
const OPERATIONS = ['get', 'list', 'create', 'update', 'delete'] as const;

type Caller = (typeof CALLERS)[number];
type Operation = (typeof OPERATIONS)[number];

interface AccessRow {
  /** Defaults to `path`. */
  readonly title?: string;
  readonly path: string;
  readonly data: DocumentData;
  readonly changes: DocumentData;
  /** Every caller and operation that is not listed is denied. */
  readonly allowed: Partial<Record<Operation, Caller[]>>;
}

// Reads do not check the profile: that would bill a second read, and the deletion removes the data anyway.
const OWNER_TOKEN: Caller[] = ['owner', 'deleted'];
const SERVER_ONLY_PATHS = [
  'config/media',
  'sessionCodes/0042',
  'latestSessions/owner',
  'signInCodes/owner',
  'rateLimits/owner',
  'unknown/owner',
];

const ACCESS_TABLE: AccessRow[] = [
  {
    path: 'users/owner',
    data: buildProfile(),
    changes: { displayName: 'Мирела' },
    allowed: { get: [...OWNER_TOKEN, 'moderator'], list: ['moderator'], update: ['owner'] },
  },
  {
    path: 'users/owner/cookEntries/entry',
    data: buildCookEntry(),
    changes: buildCookEntry({ updatedAt: 3000 }),
    allowed: { get: OWNER_TOKEN, list: OWNER_TOKEN, create: ['owner'], update: ['owner'] },
  },
  {
    path: 'users/owner/blockedUsers/partner',
    data: buildBlock(),
    changes: buildBlock(),
    allowed: { get: OWNER_TOKEN, list: OWNER_TOKEN, create: ['owner'], update: ['owner'], delete: ['owner'] },
  },
  {
    path: 'sessions/session',
    data: buildSession(),
    changes: { status: 'matched' },
    allowed: { get: OWNER_TOKEN },
  },
  {
    path: 'sessions/session/swipes/owner_musaka',
    data: buildSwipe(),
    changes: buildSwipe(),
    allowed: { get: OWNER_TOKEN, list: OWNER_TOKEN, create: ['owner'], update: ['owner'] },
  },
  {
    path: 'sessions/session/presence/owner',
    data: buildHeartbeat(),
    changes: buildHeartbeat({ swipeCount: 2 }),
    allowed: { get: OWNER_TOKEN, list: OWNER_TOKEN, create: ['owner'], update: ['owner'] },
  },
  {
    title: 'a visible post',
    path: POST_PATH,
    data: buildPost(),
    changes: { rating: 3, updatedAt: serverTimestamp() },
    allowed: {
      get: [...OWNER_TOKEN, 'other', 'moderator'],
      list: ['moderator'],
      create: ['owner'],
      update: ['owner'],
      delete: ['owner'],
    },
  },
  {
    title: 'a hidden post',
    path: POST_PATH,
    data: buildHiddenPost(),
    changes: { rating: 3, updatedAt: serverTimestamp() },
    allowed: { get: [...OWNER_TOKEN, 'moderator'], list: ['moderator'], update: ['owner'], delete: ['owner'] },
  },
  {
    path: 'savedRecipes/owner_partner-post',
    data: buildSavedRecipe(),
    changes: buildSavedRecipe(),
    allowed: { get: OWNER_TOKEN, create: ['owner'], update: ['owner'], delete: ['owner'] },
  },
  {
    path: 'reports/partner-post_owner',
    data: buildReport(),
    changes: buildReport({ reason: 'other' }),
    allowed: { get: [...OWNER_TOKEN, 'moderator'], list: ['moderator'], create: ['owner'] },
  },
  ...SERVER_ONLY_PATHS.map((path) => ({ path, data: { userId: 'owner' }, changes: { count: 0 }, allowed: {} })),
];

const rules = setUpRulesEnvironment('demo-rules-access-matrix');

function runOperation(operation: Operation, client: ClientName, { path, data, changes }: AccessRow) {
  switch (operation) {
    case 'get':
      return rules.getAs(client, path);
    case 'list':
      return rules.listAs(client, path.slice(0, path.lastIndexOf('/')));
    case 'create':
      return rules.setAs(client, path, data);
    case 'update':
      return rules.updateAs(client, path, changes);
    case 'delete':
      return rules.deleteAs(client, path);
  }
}

async function findAllowedCallers(operation: Operation, row: AccessRow) {
  const allowedCallers = new Set<Caller>();
  for (const caller of CALLERS) {
    await rules.seed({
      [row.path]: operation === 'create' ? null : row.data,
      ...(caller === 'deleted' && { 'users/owner': null }),
    });
    const decision = await runOperation(operation, caller === 'deleted' ? 'owner' : caller, row);
    if (decision === 'allowed') allowedCallers.add(caller);
  }
  return allowedCallers;
}

describe.each(ACCESS_TABLE.map((row) => ({ title: row.path, ...row })))('$title', (row) => {
  const cases = OPERATIONS.map((operation) => [operation, row.allowed[operation] ?? []] as const);

  it.each(cases)('allows %s for exactly %j', async (operation, expectedCallers) => {
    expect(await findAllowedCallers(operation, row)).toEqual(new Set(expectedCallers));
  });
});
