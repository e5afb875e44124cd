import { initializeApp } from 'firebase-admin/app';
import { defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from './create-functions';
import { createServerContext } from './shared/server-context';
import { createHttpSmsSender } from './sign-in/http-sms-sender';
import { createSmtpMailSender } from './sign-in/smtp-mail-sender';

const codeHashKey = defineSecret('SIGN_IN_CODE_HASH_KEY');
const smtpUrl = defineSecret('SMTP_URL');
const smsGatewayToken = defineSecret('SMS_GATEWAY_TOKEN');

const mailFromAddress = defineString('MAIL_FROM_ADDRESS');
const smsGatewayUrl = defineString('SMS_GATEWAY_URL');
const smsCountries = defineString('SMS_COUNTRIES', { default: 'BG' });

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
  mailSender: createSmtpMailSender(() => ({ url: smtpUrl.value(), fromAddress: mailFromAddress.value() })),
  smsSender: createHttpSmsSender(() => ({ url: smsGatewayUrl.value(), token: smsGatewayToken.value() })),
  senderSecrets: [smtpUrl, smsGatewayToken],
  getCodeHashKey: () => codeHashKey.value(),
  codeHashSecrets: [codeHashKey],
  getSmsCountries: () => smsCountries.value().split(/\s*,\s*/),
});
