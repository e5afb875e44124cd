import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@domain/auth/sign-in-code';

import type { MailMessage, SmsMessage } from './sign-in-dependencies';

const VALIDITY_TEXT = `Важи ${SIGN_IN_CODE_LIFETIME_MINUTES} минути. Не го споделяй.`;
const UNREQUESTED_MAIL_TEXT = 'Ако заявката не е от теб, просто изтрий това писмо.';

function formatCodeSentence(code: string): string {
  return `${code} е кодът ти за вход в Хапка`;
}

export function buildCodeMail(emailAddress: string, code: string): MailMessage {
  return {
    to: emailAddress,
    subject: formatCodeSentence(code),
    text: `Здравей!\n\n${formatCodeSentence(code)}.\n${VALIDITY_TEXT}\n\n${UNREQUESTED_MAIL_TEXT}\n`,
    html: `<div lang="bg" style="font-family: sans-serif; font-size: 16px; line-height: 1.5">
  <p>Здравей! Кодът ти за вход в Хапка е:</p>
  <p style="font-size: 32px; font-weight: bold; letter-spacing: 4px">${code}</p>
  <p>${VALIDITY_TEXT}</p>
  <p>${UNREQUESTED_MAIL_TEXT}</p>
</div>`,
  };
}

/** A Cyrillic SMS of more than 70 characters is billed as two. */
export function buildCodeSms(phoneNumber: string, code: string): SmsMessage {
  return { to: phoneNumber, text: `${formatCodeSentence(code)}. ${VALIDITY_TEXT}` };
}
