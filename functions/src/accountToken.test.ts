import fc from 'fast-check';
import { z } from 'zod';
import { deriveAccountToken } from './accountToken';

test('derives a valid UUID from any uid', () => {
  fc.assert(
    fc.property(fc.string(), (uid) => z.uuid().safeParse(deriveAccountToken(uid)).success),
    { seed: 1 },
  );
});

test('distinguishes uids that differ only in case', () => {
  expect(deriveAccountToken('alice')).not.toBe(deriveAccountToken('Alice'));
});

test('keeps the derivation that existing subscriptions are bound to', () => {
  expect(deriveAccountToken('alice')).toBe('3834b353-616f-8f0f-8eff-11a612bb3e21');
});
