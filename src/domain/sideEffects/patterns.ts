import { MS_PER_DAY, MS_PER_HOUR } from '../time/localDate';

/** Every list of instants in this file is in epoch milliseconds and sorted ascending. */
type Instants = number[];

export const WINDOW_HOURS = 48;
const WINDOW_MS = WINDOW_HOURS * MS_PER_HOUR;

/** The last bin of `countByDaysSinceDose`. It also holds every later day. */
export const LAST_DAY_BIN = 7;

/** A symptom followed `followedCount` of `doseCount` doses. */
export interface DoseRatio {
  followedCount: number;
  doseCount: number;
}

export function getShare({ followedCount, doseCount }: DoseRatio): number {
  return followedCount / doseCount;
}

/** Returns the index of the first instant at or after `at`, by binary search. */
function findLowerBound(instants: Instants, at: number): number {
  let low = 0;
  let high = instants.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((instants[middle] ?? Infinity) < at) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Both ends are inclusive. */
function hasInstantBetween(instants: Instants, from: number, to: number): boolean {
  return (instants[findLowerBound(instants, from)] ?? Infinity) <= to;
}

/** Counts the doses that have a symptom in the 48 hours after them. A dose counts once. */
export function countFollowedDoses(doses: Instants, symptoms: Instants): DoseRatio {
  return {
    followedCount: doses.filter((at) => hasInstantBetween(symptoms, at, at + WINDOW_MS)).length,
    doseCount: doses.length,
  };
}

/** Counts the symptoms that have no dose in the 48 hours before them. */
export function countSymptomsWithoutDose(doses: Instants, symptoms: Instants): number {
  return symptoms.filter((at) => !hasInstantBetween(doses, at - WINDOW_MS, at)).length;
}

/**
 * Returns one ratio per 24-hour period after a dose, starting with day 0. A dose counts toward a
 * period only if that period began before the next dose and before `now`, so a symptom belongs to
 * the latest dose alone. The last bin is left out while no symptom falls in it, because a weekly
 * dose that is a minute late already reaches it.
 */
export function countByDaysSinceDose(
  doses: Instants,
  symptoms: Instants,
  now: number,
): DoseRatio[] {
  const bins: DoseRatio[] = [];
  doses.forEach((doseAt, index) => {
    const lastInstant = (doses[index + 1] ?? now + 1) - 1;
    for (let day = 0; day <= LAST_DAY_BIN; day += 1) {
      const from = doseAt + day * MS_PER_DAY;
      if (from > lastInstant) break;
      const to = day === LAST_DAY_BIN ? lastInstant : Math.min(from + MS_PER_DAY - 1, lastInstant);
      const bin = (bins[day] ??= { followedCount: 0, doseCount: 0 });
      bin.doseCount += 1;
      if (hasInstantBetween(symptoms, from, to)) bin.followedCount += 1;
    }
  });
  return bins.filter((bin, day) => day < LAST_DAY_BIN || bin.followedCount > 0);
}
