import { deleteField, serverTimestamp } from 'firebase/firestore';

import {
  buildBlock,
  buildCookEntry,
  buildHeartbeat,
  buildHiddenPost,
  buildPost,
  buildProfile,
  buildReport,
  buildSavedRecipe,
  buildSwipe,
  POST_PATH,
} from './support/documents';
import { setUpRulesEnvironment } from './support/rules-environment';

const rules = setUpRulesEnvironment('demo-rules-users');

describe('a profile update', () => {
  it.each([
    ['isModerator', { isModerator: true }],
    ['createdAt', { createdAt: new Date(0) }],
    ['an unknown field', { email: 'mira@example.test' }],
    ['a removed displayName', { displayName: deleteField() }],
    ['a displayName that is a number', { displayName: 42 }],
    ['a blank displayName', { displayName: '   ' }],
    ['a displayName with a line break', { displayName: 'Мира\nПетрова' }],
  ])('is denied with %s', async (_description, changes) => {
    expect(await rules.updateAs('owner', 'users/owner', changes)).toBe('denied');
  });

  it('is allowed with a displayName of several words', async () => {
    expect(await rules.updateAs('owner', 'users/owner', { displayName: 'Мира П. 🌶' })).toBe('allowed');
  });
});

describe('a block', () => {
  it.each([
    ['a blockedUserId that differs from the document id', { blockedUserId: 'other' }],
    ["the phone's time", { blockedAt: new Date(0) }],
    ['an unknown field', { reason: 'spam' }],
  ])('is denied with %s', async (_description, overrides) => {
    expect(await rules.setAs('owner', 'users/owner/blockedUsers/partner', buildBlock(overrides))).toBe('denied');
  });

  it('is denied for oneself', async () => {
    const block = buildBlock({ blockedUserId: 'owner' });

    expect(await rules.setAs('owner', 'users/owner/blockedUsers/owner', block)).toBe('denied');
  });

  it('is denied for a deleted account, whose id and name it would store again', async () => {
    await rules.seed({ 'users/partner': null });

    expect(await rules.setAs('owner', 'users/owner/blockedUsers/partner', buildBlock())).toBe('denied');
  });

  it('is not readable by the blocked user', async () => {
    await rules.seed({ 'users/owner/blockedUsers/partner': buildBlock() });

    expect(await rules.getAs('partner', 'users/owner/blockedUsers/partner')).toBe('denied');
  });
});

describe('a suspended user', () => {
  beforeEach(() => rules.seed({ 'users/owner': buildProfile({ isSuspended: true }), 'posts/post': buildPost() }));

  it('cannot lift the suspension', async () => {
    expect(await rules.updateAs('owner', 'users/owner', { isSuspended: false })).toBe('denied');
  });

  it('cannot publish a post', async () => {
    expect(await rules.setAs('owner', POST_PATH, buildPost())).toBe('denied');
  });

  it('cannot edit a post', async () => {
    expect(await rules.updateAs('owner', 'posts/post', { rating: 3, updatedAt: serverTimestamp() })).toBe('denied');
  });

  it('cannot report a post', async () => {
    expect(await rules.setAs('owner', 'reports/partner-post_owner', buildReport())).toBe('denied');
  });

  it('can delete a post', async () => {
    expect(await rules.deleteAs('owner', 'posts/post')).toBe('allowed');
  });

  it.each([
    ['users/owner/cookEntries/entry', buildCookEntry()],
    ['users/owner/blockedUsers/partner', buildBlock()],
    ['sessions/session/swipes/owner_musaka', buildSwipe()],
    ['sessions/session/presence/owner', buildHeartbeat()],
    ['savedRecipes/owner_partner-post', buildSavedRecipe()],
  ])('can write %s', async (path, data) => {
    expect(await rules.setAs('owner', path, data)).toBe('allowed');
  });
});

describe.each(['users/owner', 'posts/hidden-post', 'reports/partner-post_owner'])(
  "a moderator's read of %s",
  (path) => {
    beforeEach(() =>
      rules.seed({ 'posts/hidden-post': buildHiddenPost(), 'reports/partner-post_owner': buildReport() }),
    );

    it('is denied with an old token after the role was revoked', async () => {
      await rules.seed({ 'users/moderator': buildProfile({ isModerator: false }) });

      expect(await rules.getAs('moderator', path)).toBe('denied');
    });

    it('is denied with an old token after the account was deleted', async () => {
      await rules.seed({ 'users/moderator': null });

      expect(await rules.getAs('moderator', path)).toBe('denied');
    });

    it('is denied with isModerator but no claim', async () => {
      await rules.seed({ 'users/other': buildProfile({ isModerator: true }) });

      expect(await rules.getAs('other', path)).toBe('denied');
    });
  },
);
