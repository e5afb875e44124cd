import { onDocumentDeleted, onDocumentUpdated, onDocumentWritten } from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { deleteAccount } from './account/delete-account';
import { exportAccount } from './account/export-account';
import { deleteExpiredDocuments } from './clean-up/delete-expired-documents';
import { createSession } from './couples/create-session';
import { recordFirstMatch } from './couples/first-match';
import { joinSession } from './couples/join-session';
import { leaveSession } from './couples/leave-session';
import { resumeSession } from './couples/resume-session';
import { moderatePost } from './moderation/moderate-post';
import { recountReports } from './moderation/recount-reports';
import { setUserSuspended } from './moderation/set-user-suspended';
import { cleanUpDeletedPost } from './posts/clean-up-deleted-post';
import { copyAuthorName } from './posts/copy-author-name';
import { FUNCTION_OPTIONS } from './shared/function-options';
import { requestCode } from './sign-in/request-code';
import type { SignInDependencies } from './sign-in/sign-in-dependencies';
import { verifyCode } from './sign-in/verify-code';

// Only the sign-in functions read secrets.
const DEFAULT_OPTIONS = { ...FUNCTION_OPTIONS, secrets: [] };
// Every trigger is idempotent, so a failed run can be delivered again.
const TRIGGER_OPTIONS = { ...DEFAULT_OPTIONS, retry: true };
// For work that grows with the stored data. The default timeout is 60 s.
const BULK_OPTIONS = { ...DEFAULT_OPTIONS, timeoutSeconds: 540, memory: '512MiB' } as const;

/** The composition root of the server. Each entry exports every function of the result under its key. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- The type would repeat every handler's signature.
export function createFunctions(dependencies: SignInDependencies) {
  const { codeHashSecrets, senderSecrets } = dependencies;
  return {
    requestCode: onCall({ ...FUNCTION_OPTIONS, secrets: [...codeHashSecrets, ...senderSecrets] }, (request) =>
      requestCode(dependencies, request),
    ),
    verifyCode: onCall({ ...FUNCTION_OPTIONS, secrets: codeHashSecrets }, (request) =>
      verifyCode(dependencies, request),
    ),

    createSession: onCall(DEFAULT_OPTIONS, (request) => createSession(dependencies, request)),
    joinSession: onCall(DEFAULT_OPTIONS, (request) => joinSession(dependencies, request)),
    resumeSession: onCall(DEFAULT_OPTIONS, (request) => resumeSession(dependencies, request)),
    leaveSession: onCall(DEFAULT_OPTIONS, (request) => leaveSession(dependencies, request)),
    moderatePost: onCall(DEFAULT_OPTIONS, (request) => moderatePost(dependencies, request)),
    setUserSuspended: onCall(DEFAULT_OPTIONS, (request) => setUserSuspended(dependencies, request)),
    exportAccount: onCall(BULK_OPTIONS, (request) => exportAccount(dependencies, request)),
    deleteAccount: onCall(BULK_OPTIONS, (request) => deleteAccount(dependencies, request)),

    recordFirstMatch: onDocumentWritten(
      { ...TRIGGER_OPTIONS, document: 'sessions/{sessionId}/swipes/{swipeId}' },
      (event) => recordFirstMatch(dependencies, event),
    ),
    recountReports: onDocumentWritten({ ...TRIGGER_OPTIONS, document: 'reports/{reportId}' }, (event) =>
      recountReports(dependencies, event),
    ),
    cleanUpDeletedPost: onDocumentDeleted({ ...TRIGGER_OPTIONS, document: 'posts/{postId}' }, (event) =>
      cleanUpDeletedPost(dependencies, event.params.postId),
    ),
    copyAuthorName: onDocumentUpdated({ ...TRIGGER_OPTIONS, document: 'users/{userId}' }, (event) =>
      copyAuthorName(dependencies, event),
    ),

    deleteExpiredDocuments: onSchedule({ ...BULK_OPTIONS, schedule: 'every 60 minutes' }, () =>
      deleteExpiredDocuments(dependencies),
    ),
  };
}
