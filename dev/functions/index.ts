import { initializeApp } from 'firebase-admin/app';
import { onCall } from 'firebase-functions/https';

import { createFunctions } from '../../functions/src/create-functions';
import { FUNCTION_OPTIONS } from '../../functions/src/shared/function-options';
import { createServerContext } from '../../functions/src/shared/server-context';
import { createSmtpMailSender } from '../../functions/src/sign-in/smtp-mail-sender';
import { readBackendVariable } from '../backend/backend-environment';
import { createInboxSmsSender } from './inbox-sms-sender';

const mailSender = createSmtpMailSender(() => ({
  url: readBackendVariable('INBOX_SMTP_URL'),
  fromAddress: 'hapka@example.test',
}));

export const {
  requestCode,
  verifyCode,
  createSession,
  joinSession,
  resumeSession,
  leaveSession,
  moderatePost,
  setUserSuspended,
  exportAccount,
  deleteAccount,
  recordFirstMatch,
  recountReports,
  cleanUpDeletedPost,
  copyAuthorName,
  deleteExpiredDocuments,
} = createFunctions({
  ...createServerContext(initializeApp()),
  mailSender,
  smsSender: createInboxSmsSender(mailSender),
  senderSecrets: [],
  getCodeHashKey: () => 'development-code-hash-key',
  codeHashSecrets: [],
  getSmsCountries: () => ['BG'],
});

/** The baseline that `npm run benchmark` compares callables with. */
export const returnNothing = onCall(FUNCTION_OPTIONS, () => null);
