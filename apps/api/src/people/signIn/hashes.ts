import { createHmac, hash } from 'node:crypto';
import { deriveSecret, type SigningKey } from '../../platform/signingKeys.ts';

/** For a long random value. It needs no key, so it outlives a change of keys. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** For a value that a reader of the database could find by trying all: a code or an address. */
export function hashGuessable(key: SigningKey, value: string): string {
  return createHmac('sha256', deriveSecret(key, 'stored hashes')).update(value).digest('base64url');
}
