import { countDaysBetween, type LocalDate } from '../time/localDate';
import type { Timestamp } from '../time/timestamp';
import { SITE_CODES, type SiteCode } from './sites';

/** The last use of each site. A site that was never used has no entry. */
export type SiteUses = Partial<Record<SiteCode, Timestamp>>;

/** `fresh` is 0 to 2 days since the last use, `recent` 3 to 6, and `rested` 7 or more. */
export type SiteRecency = 'fresh' | 'recent' | 'rested' | 'unused';

const FRESH_DAY_COUNT = 3;
const REST_DAY_COUNT = 7;

/** Returns a never-used site, or else the least recently used. Null if every site is disabled. */
export function suggestSite(uses: SiteUses, disabledSites: readonly SiteCode[]): SiteCode | null {
  const getUseTime = (code: SiteCode): number => uses[code]?.at ?? -Infinity;
  return SITE_CODES.filter((code) => !disabledSites.includes(code)).reduce<SiteCode | null>(
    (oldest, code) => (oldest === null || getUseTime(code) < getUseTime(oldest) ? code : oldest),
    null,
  );
}

/** Counts calendar days, and gives null for a never-used site. Westward travel cannot give -1. */
export function countDaysSinceUse(uses: SiteUses, code: SiteCode, date: LocalDate): number | null {
  const lastUse = uses[code];
  return lastUse ? Math.max(countDaysBetween(lastUse.localDate, date), 0) : null;
}

export function getSiteRecency(daysSinceUse: number | null): SiteRecency {
  if (daysSinceUse === null) return 'unused';
  if (daysSinceUse < FRESH_DAY_COUNT) return 'fresh';
  return daysSinceUse < REST_DAY_COUNT ? 'recent' : 'rested';
}

export function isRecentUse(daysSinceUse: number | null): daysSinceUse is number {
  return daysSinceUse !== null && daysSinceUse < REST_DAY_COUNT;
}
