import { setTimeout as sleep } from 'node:timers/promises';

import { SIGN_IN_CODE_LENGTH } from '@domain/auth/sign-in-code';

import { readBackendVariable } from '../../../dev/backend/backend-environment';
import { getSmsInboxAddress } from '../../../dev/functions/inbox-sms-sender';

const DELIVERY_TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 100;

interface InboxMessage {
  readonly id: string;
  readonly from: readonly { readonly name: string; readonly address: string }[];
  readonly subject: string;
  readonly text: string;
  readonly html?: string;
}

/** Waits for a message to `address` (lower-case e-mail or E.164), removes it from the inbox and returns it. */
export async function receiveMessage(address: string): Promise<InboxMessage> {
  const recipient = address.includes('@') ? address : getSmsInboxAddress(address);
  const messagesUrl = `${readBackendVariable('INBOX_URL')}/api/email`;
  const deadlineMs = Date.now() + DELIVERY_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const response = await fetch(`${messagesUrl}?to.address=${encodeURIComponent(recipient)}`);
    const [message] = (await response.json()) as InboxMessage[];
    if (message) {
      await fetch(`${messagesUrl}/${message.id}`, { method: 'DELETE' });
      return message;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`No message for ${recipient} arrived within ${DELIVERY_TIMEOUT_MS} ms`);
}

/** Returns the code in the next message to `address`. Each call consumes one message, oldest first. */
export async function receiveSignInCode(address: string): Promise<string> {
  return extractSignInCode((await receiveMessage(address)).text);
}

export function extractSignInCode(text: string): string {
  const code = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`).exec(text)?.[0];
  if (code === undefined) throw new Error(`text holds no sign-in code: ${text}`);
  return code;
}

/** Returns a well-formed code that differs from `code`. */
export function createWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}
