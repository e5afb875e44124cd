import { randomInt } from 'node:crypto';

/** Returns `length` cryptographically random decimal digits, leading zeros included. */
export function generateDigits(length: number): string {
  return String(randomInt(10 ** length)).padStart(length, '0');
}
