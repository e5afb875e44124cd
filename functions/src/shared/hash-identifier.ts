import { createHash } from 'node:crypto';

/** Converts an address, an IP address or a user id to a string that is valid in a document id. */
export function hashIdentifier(identifier: string): string {
  return createHash('sha256').update(identifier).digest('base64url');
}
