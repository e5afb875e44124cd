import { createTransport } from 'nodemailer';

import type { MailSender } from './sign-in-dependencies';

const SENDER_NAME = 'Хапка';
const SMTP_TIMEOUT_MS = 10_000;

interface SmtpSettings {
  /** A nodemailer connection URL, such as `smtps://user:password@smtp.example.com`. */
  readonly url: string;
  readonly fromAddress: string;
}

export function createSmtpMailSender(getSettings: () => SmtpSettings): MailSender {
  return {
    async send(message) {
      const { url, fromAddress } = getSettings();
      const transport = createTransport({
        url,
        dnsTimeout: SMTP_TIMEOUT_MS,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({ ...message, from: { name: SENDER_NAME, address: fromAddress } });
    },
  };
}
