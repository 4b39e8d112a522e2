import {
  addDays,
  countDaysBetween,
  getTrailingRange,
  type DateRange,
  type LocalDate,
} from '../time/localDate';

export const STRIP_DAY_COUNT = 7;

/**
 * Returns the seven days that contain `selectedDate`. Weeks are counted back from `today`, so that
 * the strip never holds a future day.
 */
export function getStripRange(selectedDate: LocalDate, today: LocalDate): DateRange {
  const weekCount = Math.floor(countDaysBetween(selectedDate, today) / STRIP_DAY_COUNT);
  return getTrailingRange(addDays(today, -weekCount * STRIP_DAY_COUNT), STRIP_DAY_COUNT);
}
