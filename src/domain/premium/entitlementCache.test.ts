import fc from 'fast-check';
import { MS_PER_DAY, MS_PER_HOUR } from '../time/localDate';
import {
  advanceCache,
  createCache,
  getPremiumStatus,
  hasPremium,
  isCacheStale,
} from './entitlementCache';

const NOW = Date.parse('2027-01-11T09:00:00Z');

function createSyncedCache({ status = 'active', dayCount = 365, deviceTime = NOW } = {}) {
  const periodEnd = NOW + dayCount * MS_PER_DAY;
  return createCache({ status, trialEndsAt: null, periodEnd, checkedAt: NOW }, deviceTime);
}

test.each([
  ['none', false],
  ['trial', true],
  ['active', true],
  ['expired', false],
])('status %s gives premium: %s', (status, expected) => {
  expect(hasPremium(createSyncedCache({ status }))).toBe(expected);
});

test('the cache is honored until exactly 7 days after the sync', () => {
  const cache = createSyncedCache();
  expect(hasPremium(advanceCache(cache, NOW + 7 * MS_PER_DAY - 1, 0))).toBe(true);
  expect(hasPremium(advanceCache(cache, NOW + 7 * MS_PER_DAY, 0))).toBe(false);
});

test('a trial past its end is unconfirmed, because it may have renewed', () => {
  const cache = createSyncedCache({ status: 'trial', dayCount: 3 });
  expect(getPremiumStatus(advanceCache(cache, NOW + 3 * MS_PER_DAY, 0))).toBe('unconfirmed');
});

test('setting the clock back does not revive a lapsed cache', () => {
  const lapsedCache = advanceCache(createSyncedCache(), NOW + 8 * MS_PER_DAY, 0);
  expect(hasPremium(advanceCache(lapsedCache, NOW + MS_PER_DAY, 0))).toBe(false);
});

test('monotonic time ages the cache while the wall clock is held still', () => {
  expect(hasPremium(advanceCache(createSyncedCache(), NOW, 7 * MS_PER_DAY))).toBe(false);
});

test.each([-400, 400])('a device clock %i days off at the sync still gives 7 days', (dayCount) => {
  const deviceTime = NOW + dayCount * MS_PER_DAY;
  const cache = createSyncedCache({ deviceTime });
  expect(hasPremium(advanceCache(cache, deviceTime + 6 * MS_PER_DAY, 0))).toBe(true);
  expect(hasPremium(advanceCache(cache, deviceTime + 7 * MS_PER_DAY, 0))).toBe(false);
});

test('no sequence of clock changes makes the cache younger', () => {
  fc.assert(
    fc.property(fc.array(fc.integer()), (offsets) => {
      let cache = createSyncedCache();
      for (const offset of offsets) {
        const nextCache = advanceCache(cache, NOW + offset, 0);
        expect(nextCache.ageMs).toBeGreaterThanOrEqual(cache.ageMs);
        cache = nextCache;
      }
    }),
    { seed: 5 },
  );
});

test('a premium cache is stale after 6 hours', () => {
  const cache = createSyncedCache();
  expect(isCacheStale(advanceCache(cache, NOW + 6 * MS_PER_HOUR - 1, 0))).toBe(false);
  expect(isCacheStale(advanceCache(cache, NOW + 6 * MS_PER_HOUR, 0))).toBe(true);
});
