import { countDaysBetween, type LocalDate } from '../time/localDate';
import type { Timestamp } from '../time/timestamp';
import { needsSite, type ProductDetails } from './product';
import { SITE_CODES, type SiteCode } from './sites';

/** The last use of each site. A site that was never used has no entry. */
export type SiteUses = Partial<Record<SiteCode, Timestamp>>;

/** `fresh` is 0 to 2 days since the last use, `recent` 3 to 6, and `rested` 7 or more. */
export type SiteRecency = 'fresh' | 'recent' | 'rested' | 'unused';

const FRESH_DAY_COUNT = 3;
const REST_DAY_COUNT = 7;

/** Lists the enabled sites: those never used, then the least recently used. */
export function listRotationOrder(uses: SiteUses, disabledSites: readonly SiteCode[]): SiteCode[] {
  const getUseTime = (code: SiteCode): number => uses[code]?.at ?? Number.MIN_SAFE_INTEGER;
  return SITE_CODES.filter((code) => !disabledSites.includes(code)).sort(
    (first, second) => getUseTime(first) - getUseTime(second),
  );
}

/** Null if every site is disabled. */
export function suggestSite(uses: SiteUses, disabledSites: readonly SiteCode[]): SiteCode | null {
  return listRotationOrder(uses, disabledSites)[0] ?? null;
}

/** Gives each of `doses` that needs a site the next one of `rotationOrder`. */
export function assignSites<Dose extends { product: Pick<ProductDetails, 'form'> }>(
  doses: Dose[],
  rotationOrder: SiteCode[],
): (Dose & { siteCode: SiteCode | null })[] {
  const injections = doses.filter(({ product }) => needsSite(product));
  return doses.map((dose) => {
    const index = injections.indexOf(dose);
    const siteCode = index === -1 ? null : rotationOrder[index % rotationOrder.length];
    return { ...dose, siteCode: siteCode ?? null };
  });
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
