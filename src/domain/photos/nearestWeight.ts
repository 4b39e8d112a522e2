import type { DailySeries } from '../charts/dailySeries';
import {
  addDays,
  fromDayNumber,
  toDayNumber,
  type DateRange,
  type LocalDate,
} from '../time/localDate';

/** A weight further from the photo than this says nothing about it. */
const MAX_DAY_DISTANCE = 14;

export interface NearestWeight {
  localDate: LocalDate;
  weightKg: number;
}

export function getWeightSearchRange(localDate: LocalDate): DateRange {
  return {
    from: addDays(localDate, -MAX_DAY_DISTANCE),
    to: addDays(localDate, MAX_DAY_DISTANCE),
  };
}

/** `weights` is sorted oldest first, so the earlier of two equally near days wins. */
export function findNearestWeight(
  weights: DailySeries,
  localDate: LocalDate,
): NearestWeight | null {
  const dayNumber = toDayNumber(localDate);
  let nearest: DailySeries[number] | null = null;
  for (const point of weights) {
    if (!nearest || Math.abs(point.x - dayNumber) < Math.abs(nearest.x - dayNumber))
      nearest = point;
  }
  return nearest && { localDate: fromDayNumber(nearest.x), weightKg: nearest.y };
}

/** Null unless both photos have a weight, from different days. */
export function computeWeightChange(
  before: NearestWeight | null,
  after: NearestWeight | null,
): number | null {
  if (!before || !after || before.localDate === after.localDate) return null;
  return after.weightKg - before.weightKg;
}
