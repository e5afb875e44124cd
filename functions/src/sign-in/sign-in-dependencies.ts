import type { CallableOptions } from 'firebase-functions/https';

import type { ServerContext } from '../shared/server-context';

export interface MailMessage {
  readonly to: string;
  readonly subject: string;
  readonly text: string;
  readonly html?: string;
}

export interface SmsMessage {
  /** A phone number in E.164 format. */
  readonly to: string;
  readonly text: string;
}

export interface MailSender {
  /** Rejects if the mail server does not accept the message. */
  send(message: MailMessage): Promise<void>;
}

export interface SmsSender {
  /** Rejects if the gateway does not accept the message. */
  send(message: SmsMessage): Promise<void>;
}

type Secrets = NonNullable<CallableOptions['secrets']>;

/** Settings are getters because parameters and secrets have no value until a request runs. */
export interface SignInDependencies extends ServerContext {
  readonly mailSender: MailSender;
  readonly smsSender: SmsSender;
  /** The secrets that `mailSender` and `smsSender` read. */
  readonly senderSecrets: Secrets;
  readonly getCodeHashKey: () => string;
  /** The secrets that `getCodeHashKey` reads. */
  readonly codeHashSecrets: Secrets;
  /** The ISO 3166-1 alpha-2 codes of the countries to which an SMS may be sent. */
  readonly getSmsCountries: () => readonly string[];
}
