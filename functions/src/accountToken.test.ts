import fc from 'fast-check';
import { z } from 'zod';
import { deriveAccountToken } from './accountToken';

test('derives a valid UUID from any e-mail', () => {
  fc.assert(
    fc.property(fc.string(), (email) => z.uuid().safeParse(deriveAccountToken(email)).success),
    { seed: 1 },
  );
});

test('ignores the case of the e-mail, as Auth does', () => {
  expect(deriveAccountToken('alice@example.com')).toBe(deriveAccountToken('Alice@Example.com'));
});

test('keeps the derivation that existing subscriptions are bound to', () => {
  expect(deriveAccountToken('alice')).toBe('3834b353-616f-8f0f-8eff-11a612bb3e21');
});
