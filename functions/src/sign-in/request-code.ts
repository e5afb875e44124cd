import type { CallableRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';

import { SIGN_IN_CODE_LENGTH } from '@domain/auth/sign-in-code';

import { generateDigits } from '../shared/generate-digits';
import { parseArguments } from '../shared/parse-arguments';
import { consumeRateLimits, refundRateLimits, type RateLimitKey } from '../shared/rate-limiter';
import { createRefusal } from '../shared/refusal';
import { parseAddress, type Address } from './address';
import { getClientNetwork } from './client-network';
import { buildCodeMail, buildCodeSms } from './code-messages';
import { assertAddressUnlocked, storeCode } from './code-store';
import type { SignInDependencies } from './sign-in-dependencies';

const argumentsSchema = v.object({ address: v.string() });

interface RequestCodeResponse {
  readonly resendAfterSeconds: number;
}

/** Sends a new sign-in code. It reads no account, so neither its reply nor its latency reveals whether one exists. */
export async function requestCode(
  dependencies: SignInDependencies,
  request: CallableRequest<unknown>,
): Promise<RequestCodeResponse> {
  const address = parseAddress(parseArguments(argumentsSchema, request.data).address);
  if (address.kind === 'phone' && !dependencies.getSmsCountries().includes(address.country)) {
    throw createRefusal('invalid_address', { cause: 'unsupported_country' });
  }
  await assertAddressUnlocked(dependencies, address);
  await consumeRateLimits(dependencies, [...getAddressLimitKeys(address), ...getSharedLimitKeys(address, request)]);

  const code = generateDigits(SIGN_IN_CODE_LENGTH);
  try {
    await sendCode(dependencies, address, code);
  } catch (error) {
    logDeliveryFailure(error, address, code);
    // The user may retry at once. The shared limits stay consumed, because a send that timed out may still be billed.
    await refundRateLimits(dependencies, getAddressLimitKeys(address));
    throw createRefusal('delivery_failed');
  }
  // After the delivery, so that a failed resend leaves the previous code valid.
  await storeCode(dependencies, address, code);
  return { resendAfterSeconds: dependencies.rateLimits.codeResend.windowSeconds };
}

function getAddressLimitKeys(address: Address): RateLimitKey[] {
  return [
    { name: 'codesPerAddress', subject: address.value },
    { name: 'codeResend', subject: address.value },
  ];
}

function getSharedLimitKeys(address: Address, request: CallableRequest<unknown>): RateLimitKey[] {
  const keys: RateLimitKey[] = [];
  const clientNetwork = getClientNetwork(request);
  if (clientNetwork !== null) keys.push({ name: 'codesPerIp', subject: clientNetwork });
  if (address.kind === 'phone') keys.push({ name: 'smsPerDay', subject: 'global' });
  return keys;
}

function sendCode({ mailSender, smsSender }: SignInDependencies, address: Address, code: string): Promise<void> {
  return address.kind === 'email'
    ? mailSender.send(buildCodeMail(address.value, code))
    : smsSender.send(buildCodeSms(address.value, code));
}

function logDeliveryFailure(error: unknown, address: Address, code: string): void {
  // A server's rejection can quote the message and its recipient.
  const redactedError = String(error).replaceAll(address.value, '[address]').replaceAll(code, '[code]');
  logger.error('Sign-in code delivery failed', { addressKind: address.kind, error: redactedError });
}
