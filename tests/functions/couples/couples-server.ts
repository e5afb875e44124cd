import { createProfile } from '../../../functions/src/shared/user-profile';
import { callFunction, createInProcessServer } from '../../support/backend/in-process-server';
import { readDocument } from '../support/documents';

const DISH_IDS = ['banitsa', 'musaka', 'tarator'];
const DISPLAY_NAME_BY_USER_ID = { host: 'Мира', guest: 'Иво', third: 'Деси' };

type UserId = keyof typeof DISPLAY_NAME_BY_USER_ID;

export type CouplesServer = Awaited<ReturnType<typeof createCouplesServer>>;

/** An in-process server with the users `host`, `guest` and `third`. */
export async function createCouplesServer(overrides: Parameters<typeof createInProcessServer>[0] = {}) {
  const server = createInProcessServer(overrides);
  const { firestore, functions } = server;
  await Promise.all(
    Object.entries(DISPLAY_NAME_BY_USER_ID).map(([userId, name]) => createProfile(firestore, userId, name)),
  );

  const createSession = (userId: UserId, dishIds = DISH_IDS) =>
    callFunction(functions.createSession, { moodFilter: 'comfort', dishIds }, { userId });
  const joinSession = (userId: UserId, code: string, dishIds = DISH_IDS) =>
    callFunction(functions.joinSession, { code, dishIds }, { userId });

  return {
    ...server,
    createSession,
    joinSession,
    leaveSession: (userId: UserId, sessionId: string) =>
      callFunction(functions.leaveSession, { sessionId }, { userId }),
    resumeSession: (userId: UserId, sessionId: string) =>
      callFunction(functions.resumeSession, { sessionId }, { userId }),
    readSession: (sessionId: string) => readDocument(firestore, `sessions/${sessionId}`),
    async createJoinedSession() {
      const session = await createSession('host');
      await joinSession('guest', session.code);
      return session;
    },
  };
}
