import { createHash } from 'node:crypto';
import { APPLICATION_ID } from './contract';

/**
 * Derives the identifier that the stores attach to a purchase. Apple requires a UUID, so this is a
 * version 8 UUID over SHA-256. It depends on `email` and not on the uid, so that a subscription
 * outlives a deleted account. Changing the derivation unbinds every existing subscription.
 */
export function deriveAccountToken(email: string): string {
  const hex = createHash('sha256').update(`${APPLICATION_ID}:${email.toLowerCase()}`).digest('hex');
  return [
    hex.slice(0, 8),
    hex.slice(8, 12),
    `8${hex.slice(13, 16)}`,
    `8${hex.slice(17, 20)}`,
    hex.slice(20, 32),
  ].join('-');
}
