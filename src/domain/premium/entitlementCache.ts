import { z } from 'zod';
import { entitlementSchema, isEntitled, type Entitlement } from '../../../functions/src/contract';
import { clockReadingSchema, type ClockReading } from '../time/clockReading';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../time/localDate';

const PREMIUM_SYNC_INTERVAL_MS = 6 * MS_PER_HOUR;
/** Short, so that a renewal or a completed pending payment takes effect on the next foreground. */
const FREE_SYNC_INTERVAL_MS = MS_PER_MINUTE;

export const entitlementCacheSchema = z.object({
  entitlement: entitlementSchema,
  /** Time since the server answered. `entitlement` is in server time; the device clock may differ. */
  ageMs: z.number().min(0),
  /** The device's clocks when `ageMs` was last updated. */
  observedAt: clockReadingSchema,
});
export type EntitlementCache = z.infer<typeof entitlementCacheSchema>;

/** `unconfirmed` is a subscription that has lapsed locally and that only a sync can decide. */
export type PremiumStatus = Entitlement['status'] | 'unconfirmed';

export function createCache(entitlement: Entitlement, now: ClockReading): EntitlementCache {
  return { entitlement, ageMs: 0, observedAt: now };
}

/**
 * A wall clock change in either direction adds to `ageMs`, so setting the clock back gains nothing.
 * The monotonic clock counts from the phone's boot, so it covers a wall clock that is held still
 * between launches. A lower reading than the last one follows a reboot.
 */
export function advanceCache(cache: EntitlementCache, now: ClockReading): EntitlementCache {
  const { wallTime, monotonicTime } = cache.observedAt;
  const hasRebooted = now.monotonicTime < monotonicTime;
  const monotonicElapsedMs = hasRebooted ? now.monotonicTime : now.monotonicTime - monotonicTime;
  const elapsedMs = Math.max(Math.abs(now.wallTime - wallTime), monotonicElapsedMs);
  return { ...cache, ageMs: cache.ageMs + elapsedMs, observedAt: now };
}

/** The one rule that gates the meal scanner, the assistant, Insights and the report. */
export function hasPremium(cache: EntitlementCache | null): boolean {
  return cache !== null && isEntitled(cache.entitlement, cache.entitlement.checkedAt + cache.ageMs);
}

export function getPremiumStatus(cache: EntitlementCache | null): PremiumStatus {
  const status = cache?.entitlement.status ?? 'none';
  const isSubscribed = status === 'trial' || status === 'active';
  return isSubscribed && !hasPremium(cache) ? 'unconfirmed' : status;
}

export function isCacheStale(cache: EntitlementCache | null): boolean {
  if (cache === null || getPremiumStatus(cache) === 'unconfirmed') return true;
  return cache.ageMs >= (hasPremium(cache) ? PREMIUM_SYNC_INTERVAL_MS : FREE_SYNC_INTERVAL_MS);
}
