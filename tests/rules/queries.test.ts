import {
  and,
  collection,
  collectionGroup,
  documentId,
  getDocsFromServer,
  or,
  orderBy,
  query,
  where,
  type QueryConstraint,
} from 'firebase/firestore';

import { getDecision, setUpRulesEnvironment, type ClientName } from './support/rules-environment';

type QueryCase = [name: string, client: ClientName, collectionPath: string, constraints: QueryConstraint[]];

const IS_VISIBLE = where('status', '==', 'visible');
const NEWEST_FIRST = orderBy('createdAt', 'desc');

const PRIVATE_QUERIES: QueryCase[] = [
  ['the journal pull', 'owner', 'users/owner/cookEntries', [orderBy('syncedAt'), orderBy(documentId())]],
  ['the block list', 'owner', 'users/owner/blockedUsers', [orderBy('blockedAt', 'desc')]],
  ['the likes', 'partner', 'sessions/session/swipes', [where('liked', '==', true)]],
  ['my posts', 'owner', 'posts', [where('authorId', '==', 'owner'), NEWEST_FIRST]],
  ['the saved recipes', 'owner', 'savedRecipes', [where('userId', '==', 'owner'), orderBy('savedAt', 'desc')]],
  ['my reports', 'owner', 'reports', [where('reporterId', '==', 'owner')]],
  ['the posts hidden by reports', 'moderator', 'posts', [where('hiddenReason', '==', 'reports'), NEWEST_FIRST]],
  ['the posts hidden by a moderator', 'moderator', 'posts', [where('hiddenReason', '==', 'moderator'), NEWEST_FIRST]],
  [
    'the reported posts',
    'moderator',
    'posts',
    [where('hiddenReason', '==', null), where('reportCount', '>', 0), orderBy('reportCount', 'desc'), NEWEST_FIRST],
  ],
  [
    'the open reports',
    'moderator',
    'reports',
    [where('postId', 'in', ['partner-post']), where('status', '==', 'open')],
  ],
  ['the suspended users', 'moderator', 'users', [where('isSuspended', '==', true), orderBy('displayName')]],
];

const rules = setUpRulesEnvironment('demo-rules-queries');

describe.each(PRIVATE_QUERIES)('the query for %s', (_name, client, collectionPath, constraints) => {
  it(`is allowed for the ${client}`, async () => {
    expect(await rules.listAs(client, collectionPath, ...constraints)).toBe('allowed');
  });

  it('is denied for another user', async () => {
    expect(await rules.listAs('other', collectionPath, ...constraints)).toBe('denied');
  });
});

describe('the feed query', () => {
  const hasCuisine = where('cuisine', '==', 'italian');
  const hasCityKey = where('cityKey', '==', 'софия');
  const isInKnownCity = or(where('cityGeoId', '==', 727011), and(where('cityGeoId', '==', null), hasCityKey));

  it.each([
    ['no filter', []],
    ['a cuisine', [hasCuisine]],
    ['a free-text city', [hasCityKey]],
    ['a free-text city and a cuisine', [hasCityKey, hasCuisine]],
    ['a known city', [isInKnownCity]],
    ['a known city and a cuisine', [isInKnownCity, hasCuisine]],
  ])('is allowed with %s', async (_description, filters) => {
    const feedQuery = query(collection(rules.getDatabase('other'), 'posts'), and(IS_VISIBLE, ...filters), NEWEST_FIRST);

    expect(await getDecision(getDocsFromServer(feedQuery))).toBe('allowed');
  });

  it('is denied without the status filter', async () => {
    expect(await rules.listAs('other', 'posts', hasCuisine, NEWEST_FIRST)).toBe('denied');
  });

  it('is denied for a signed-out client', async () => {
    expect(await rules.listAs('signedOut', 'posts', IS_VISIBLE, NEWEST_FIRST)).toBe('denied');
  });
});

describe('a collection group query', () => {
  it.each(['cookEntries', 'blockedUsers', 'swipes', 'presence'])('of %s is denied for a moderator', async (name) => {
    expect(await getDecision(getDocsFromServer(collectionGroup(rules.getDatabase('moderator'), name)))).toBe('denied');
  });
});
