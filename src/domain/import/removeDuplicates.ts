import type { LocalDate } from '../time/localDate';
import { toMinuteOfDay } from '../time/minuteOfDay';
import type { LocalTime } from '../time/timestamp';
import type { Candidate } from './validateEntries';

export interface WallClock {
  localDate: LocalDate;
  localTime: LocalTime;
}

/** An event that is logged in two apps rarely has the same minute in both. */
const TIME_TOLERANCE_MIN = 60;

/**
 * Returns the values of the candidates that are not in `savedRecords`. A saved record matches at
 * most one candidate of its day: first one of the same time, then one of a nearby time, then one
 * without a time.
 */
export function removeDuplicates<Saved extends WallClock, Values extends WallClock>(
  candidates: Candidate<Values>[],
  savedRecords: Saved[],
  isSameValue: (values: Values, saved: Saved) => boolean,
): Values[] {
  const unmatchedByDate = new Map<LocalDate, Saved[]>();
  for (const saved of savedRecords) {
    const dayRecords = unmatchedByDate.get(saved.localDate) ?? [];
    dayRecords.push(saved);
    unmatchedByDate.set(saved.localDate, dayRecords);
  }

  function consumeMatch(values: Values, toleranceMin: number): boolean {
    const dayRecords = unmatchedByDate.get(values.localDate) ?? [];
    const index = dayRecords.findIndex(
      (saved) =>
        Math.abs(toMinuteOfDay(saved.localTime) - toMinuteOfDay(values.localTime)) <=
          toleranceMin && isSameValue(values, saved),
    );
    if (index >= 0) dayRecords.splice(index, 1);
    return index >= 0;
  }

  return candidates
    .filter(({ values, hasTime }) => !(hasTime && consumeMatch(values, 0)))
    .filter(({ values, hasTime }) => !(hasTime && consumeMatch(values, TIME_TOLERANCE_MIN)))
    .filter(({ values, hasTime }) => hasTime || !consumeMatch(values, Infinity))
    .map(({ values }) => values);
}
