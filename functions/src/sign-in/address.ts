// The smaller /mobile metadata cannot distinguish a landline from a malformed number.
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import * as v from 'valibot';

import { createRefusal } from '../shared/refusal';

const DEFAULT_COUNTRY = 'BG';
const MAX_EMAIL_LENGTH = 254;
const emailSchema = v.pipe(v.string(), v.maxLength(MAX_EMAIL_LENGTH), v.email());

/** A sign-in address. `value` is canonical: a lower-case e-mail address, or a mobile number in E.164 format. */
export type Address =
  | { readonly kind: 'email'; readonly value: string }
  | { readonly kind: 'phone'; readonly value: string; readonly country: string };

/** Parses what the user typed, or refuses with `invalid_address`. */
export function parseAddress(input: string): Address {
  // A number copied from a phone's contacts is wrapped in invisible directional formatting characters.
  const normalizedInput = input
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
  return normalizedInput.includes('@') ? parseEmailAddress(normalizedInput) : parseMobileNumber(normalizedInput);
}

function parseEmailAddress(input: string): Address {
  if (!v.is(emailSchema, input)) throw createRefusal('invalid_address', { cause: 'malformed' });
  return { kind: 'email', value: input };
}

function parseMobileNumber(input: string): Address {
  const phoneNumber = parsePhoneNumberFromString(input, { defaultCountry: DEFAULT_COUNTRY, extract: false });
  const numberType = phoneNumber?.getType();
  if (numberType === 'FIXED_LINE') throw createRefusal('invalid_address', { cause: 'landline' });

  const isMobile = numberType === 'MOBILE' || numberType === 'FIXED_LINE_OR_MOBILE';
  if (!isMobile || !phoneNumber?.country) throw createRefusal('invalid_address', { cause: 'malformed' });
  return { kind: 'phone', value: phoneNumber.number, country: phoneNumber.country };
}
