import { setModeratorRole } from '../../functions/src/shared/moderator-role';
import { callFunction, createInProcessServer } from '../support/backend/in-process-server';
import { createTestUser } from '../support/backend/test-users';

const VALID_ARGUMENTS = {
  createSession: { moodFilter: null, dishIds: ['musaka'] },
  joinSession: { code: '0042', dishIds: ['musaka'] },
  resumeSession: { sessionId: 'session' },
  leaveSession: { sessionId: 'session' },
  moderatePost: { postId: 'post', action: 'hide' },
  setUserSuspended: { userId: 'author', isSuspended: true },
  exportAccount: {},
  deleteAccount: {},
};

type CallableName = keyof typeof VALID_ARGUMENTS;

const CALLABLE_NAMES = Object.keys(VALID_ARGUMENTS) as CallableName[];
const MODERATOR = { userId: 'moderator', isModerator: true };

const server = createInProcessServer();

beforeAll(async () => {
  await createTestUser(MODERATOR, server);
  await createTestUser({ userId: 'member' }, server);
});

function getRefusalReason(name: CallableName, data: unknown, caller: Parameters<typeof callFunction>[2]) {
  return callFunction<Promise<unknown>>(server.functions[name], data, caller).then(
    () => null,
    (error) => error.details?.reason,
  );
}

describe('a wrong caller', () => {
  it.each(CALLABLE_NAMES)('%s refuses a signed-out client', async (name) => {
    expect(await getRefusalReason(name, VALID_ARGUMENTS[name], {})).toBe('unauthenticated');
  });

  it.each(CALLABLE_NAMES.filter((name) => name !== 'deleteAccount'))('%s refuses a deleted account', async (name) => {
    expect(await getRefusalReason(name, VALID_ARGUMENTS[name], { userId: 'deleted' })).toBe('unauthenticated');
  });

  describe.each(['moderatePost', 'setUserSuspended'] as const)('%s', (name) => {
    it.each([
      ['a user without the role', { userId: 'member' }],
      ['a token without the claim', { userId: 'moderator' }],
    ])('refuses %s', async (_description, caller) => {
      expect(await getRefusalReason(name, VALID_ARGUMENTS[name], caller)).toBe('forbidden');
    });

    it("refuses a revoked moderator's old token", async () => {
      const formerModerator = await createTestUser({ isModerator: true }, server);
      await setModeratorRole(server, formerModerator.userId, false);

      expect(await getRefusalReason(name, VALID_ARGUMENTS[name], formerModerator)).toBe('forbidden');
    });
  });
});

describe('malformed arguments', () => {
  it.each(CALLABLE_NAMES)('%s refuses data that is not an object', async (name) => {
    expect(await getRefusalReason(name, 'text', MODERATOR)).toBe('invalid_argument');
  });

  it.each<[CallableName, string, object]>([
    ['createSession', 'an unknown moodFilter', { moodFilter: 'hungry' }],
    ['createSession', 'dishIds that are not a list', { dishIds: 'musaka' }],
    ['createSession', '1,001 dish ids', { dishIds: Array.from({ length: 1001 }, (_, index) => `dish-${index}`) }],
    ['createSession', 'a dish id of 81 characters', { dishIds: ['a'.repeat(81)] }],
    ['joinSession', 'a dish id with a slash', { dishIds: ['a/b'] }],
    ['joinSession', 'a code that is a number', { code: 1234 }],
    ['joinSession', 'a code of three digits', { code: '042' }],
    ['joinSession', 'a code with a letter', { code: '004a' }],
    ['resumeSession', 'an empty sessionId', { sessionId: '' }],
    ['leaveSession', 'a sessionId that is a path', { sessionId: 'session/swipes/swipe' }],
    ['moderatePost', 'a postId that Firestore reserves', { postId: '__name__' }],
    ['moderatePost', 'an unknown action', { action: 'delete' }],
    ['setUserSuspended', 'a missing userId', { userId: undefined }],
    ['setUserSuspended', 'an isSuspended that is a string', { isSuspended: 'true' }],
    ['exportAccount', "another user's id", { userId: 'member' }],
    ['deleteAccount', "another user's id", { userId: 'member' }],
  ])('%s refuses %s', async (name, _description, overrides) => {
    expect(await getRefusalReason(name, { ...VALID_ARGUMENTS[name], ...overrides }, MODERATOR)).toBe(
      'invalid_argument',
    );
  });
});
