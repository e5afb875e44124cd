import { randomInt, randomUUID } from 'node:crypto';

export function createUniqueEmailAddress(): string {
  return `user-${randomUUID()}@example.test`;
}

/** Returns a Bulgarian mobile number in E.164 format. */
export function createUniquePhoneNumber(): string {
  return `+35988${randomInt(1_000_000, 10_000_000)}`;
}
