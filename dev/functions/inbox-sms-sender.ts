import type { MailSender, SmsSender } from '../../functions/src/sign-in/sign-in-dependencies';

/** Maps an E.164 number to its recipient in the inbox: `+359888123456` becomes `359888123456@sms.test`. */
export function getSmsInboxAddress(phoneNumber: string): string {
  return `${phoneNumber.replace('+', '')}@sms.test`;
}

/** Delivers each SMS to the local mail inbox. */
export function createInboxSmsSender(mailSender: MailSender): SmsSender {
  return {
    send: ({ to, text }) => mailSender.send({ to: getSmsInboxAddress(to), subject: `SMS: ${text}`, text }),
  };
}
