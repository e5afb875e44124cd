import { millisecondsInSecond } from 'date-fns/constants';

import { callFunction, createInProcessServer } from '../../support/backend/in-process-server';
import { createWrongCode, extractSignInCode } from '../../support/backend/inbox';

export const EMAIL_ADDRESS = 'mira@example.test';
export const PHONE_NUMBER = '+359888123456';

/** Creates an isolated in-process server and the calls that a sign-in screen makes to it. */
export function createSignInClient(...serverArguments: Parameters<typeof createInProcessServer>) {
  const server = createInProcessServer(...serverArguments);

  const getLastCode = () => extractSignInCode(server.sentMessages.at(-1)?.text ?? '');

  const requestCode = (address: string, forwardedFor = '') =>
    callFunction(server.functions.requestCode, { address }, { forwardedFor });

  const verifyCode = (address: string, code: string) => callFunction(server.functions.verifyCode, { address, code });

  /** Returns the reason of the refusal. */
  const submitWrongCode = (address: string): Promise<unknown> =>
    verifyCode(address, createWrongCode(getLastCode())).catch((error) => error.details.reason);

  async function submitWrongCodes(address: string, attemptCount: number): Promise<unknown[]> {
    const reasons = [];
    while (reasons.length < attemptCount) reasons.push(await submitWrongCode(address));
    return reasons;
  }

  /** Waits for the resend interval to pass, then requests a code. */
  function resendCode(address: string) {
    server.advanceClock(30 * millisecondsInSecond);
    return requestCode(address);
  }

  async function signIn(address: string) {
    await resendCode(address);
    return verifyCode(address, getLastCode());
  }

  return { server, getLastCode, requestCode, resendCode, verifyCode, submitWrongCode, submitWrongCodes, signIn };
}
