/** A calendar date without a time zone, as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

/** Returns the number of days since 1970-01-01. */
export function toDayNumber(localDate: LocalDate): number {
  return Date.parse(localDate) / MS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): LocalDate {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(localDate: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(localDate) + dayCount);
}

/** Negative when `to` precedes `from`. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return toDayNumber(to) - toDayNumber(from);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(localDate: LocalDate): number {
  return new Date(localDate).getUTCDay();
}

/** Returns the `dayCount` days that end on `lastDate`. */
export function getTrailingRange(lastDate: LocalDate, dayCount: number): DateRange {
  return { from: addDays(lastDate, 1 - dayCount), to: lastDate };
}

export function listDates({ from, to }: DateRange): LocalDate[] {
  const firstDayNumber = toDayNumber(from);
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) =>
    fromDayNumber(firstDayNumber + index),
  );
}
