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

function createReading(wallTime, monotonicTime = 0) {
  return { wallTime, monotonicTime };
}

function createSyncedCache({ status = 'active', dayCount = 365, deviceTime = NOW } = {}) {
  const periodEnd = NOW + dayCount * MS_PER_DAY;
  return createCache(
    { status, trialEndsAt: null, periodEnd, checkedAt: NOW },
    createReading(deviceTime),
  );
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
  expect(hasPremium(advanceCache(cache, createReading(NOW + 7 * MS_PER_DAY - 1)))).toBe(true);
  expect(hasPremium(advanceCache(cache, createReading(NOW + 7 * MS_PER_DAY)))).toBe(false);
});

test('a trial past its end is unconfirmed, because it may have renewed', () => {
  const cache = createSyncedCache({ status: 'trial', dayCount: 3 });
  expect(getPremiumStatus(advanceCache(cache, createReading(NOW + 3 * MS_PER_DAY)))).toBe(
    'unconfirmed',
  );
});

test('setting the clock back does not revive a lapsed cache', () => {
  const lapsedCache = advanceCache(createSyncedCache(), createReading(NOW + 8 * MS_PER_DAY));
  expect(hasPremium(advanceCache(lapsedCache, createReading(NOW + MS_PER_DAY)))).toBe(false);
});

test('monotonic time ages the cache while the wall clock is held still', () => {
  expect(hasPremium(advanceCache(createSyncedCache(), createReading(NOW, 7 * MS_PER_DAY)))).toBe(
    false,
  );
});

test('the uptime after a reboot adds to the uptime before it', () => {
  const cache = advanceCache(createSyncedCache(), createReading(NOW, 4 * MS_PER_DAY));
  expect(advanceCache(cache, createReading(NOW, MS_PER_DAY)).ageMs).toBe(5 * MS_PER_DAY);
});

test.each([-400, 400])('a device clock %i days off at the sync still gives 7 days', (dayCount) => {
  const deviceTime = NOW + dayCount * MS_PER_DAY;
  const cache = createSyncedCache({ deviceTime });
  expect(hasPremium(advanceCache(cache, createReading(deviceTime + 6 * MS_PER_DAY)))).toBe(true);
  expect(hasPremium(advanceCache(cache, createReading(deviceTime + 7 * MS_PER_DAY)))).toBe(false);
});

test('no sequence of clock changes makes the cache younger', () => {
  fc.assert(
    fc.property(fc.array(fc.integer()), (offsets) => {
      let cache = createSyncedCache();
      for (const offset of offsets) {
        const nextCache = advanceCache(cache, createReading(NOW + offset));
        expect(nextCache.ageMs).toBeGreaterThanOrEqual(cache.ageMs);
        cache = nextCache;
      }
    }),
    { seed: 5 },
  );
});

test('a premium cache is stale after 6 hours', () => {
  const cache = createSyncedCache();
  expect(isCacheStale(advanceCache(cache, createReading(NOW + 6 * MS_PER_HOUR - 1)))).toBe(false);
  expect(isCacheStale(advanceCache(cache, createReading(NOW + 6 * MS_PER_HOUR)))).toBe(true);
});
