import fc from 'fast-check';
import {
  ENTITLEMENT_MAX_AGE_MS,
  isEntitled,
  LIMITS,
  scanMealRequestSchema,
  type Entitlement,
} from './contract';

const ACTIVE: Entitlement = { status: 'active', trialEndsAt: null, periodEnd: 1_000, checkedAt: 0 };

describe('isEntitled', () => {
  test.each([
    ['none', false],
    ['trial', true],
    ['active', true],
    ['expired', false],
  ] as const)('status %s gives %s', (status, expected) => {
    expect(isEntitled({ ...ACTIVE, status }, 0)).toBe(expected);
  });

  test('ends exactly at periodEnd', () => {
    expect([999, 1_000].map((now) => isEntitled(ACTIVE, now))).toEqual([true, false]);
  });

  test('is false without a periodEnd', () => {
    expect(isEntitled({ ...ACTIVE, periodEnd: null }, 0)).toBe(false);
  });

  test('ends 7 days after checkedAt, however long the period runs', () => {
    fc.assert(
      fc.property(fc.nat(), (remainingMs) => {
        const entitlement = { ...ACTIVE, periodEnd: ENTITLEMENT_MAX_AGE_MS + remainingMs };
        expect(isEntitled(entitlement, ENTITLEMENT_MAX_AGE_MS - 1)).toBe(true);
        expect(isEntitled(entitlement, ENTITLEMENT_MAX_AGE_MS)).toBe(false);
      }),
      { seed: 1 },
    );
  });
});

describe('scanMealRequestSchema', () => {
  test('accepts any bytes that start with the JPEG signature', () => {
    fc.assert(
      fc.property(fc.uint8Array(), (bytes) => {
        const imageBase64 = Buffer.from([0xff, 0xd8, 0xff, ...bytes]).toString('base64');
        expect(scanMealRequestSchema.safeParse({ imageBase64 }).success).toBe(true);
      }),
      { seed: 1 },
    );
  });

  test('rejects a full-size image whose last character is not base64', () => {
    const imageBase64 = `${'/9j/'.padEnd(LIMITS.imageBase64Length - 1, 'A')}!`;
    expect(scanMealRequestSchema.safeParse({ imageBase64 }).success).toBe(false);
  });
});
