import { addDays, getTrailingRange, type DateRange, type LocalDate } from '../time/localDate';

/** A watch can deliver its samples days late, so each sync reads these cached days again. */
const REREAD_DAY_COUNT = 7;
const MAX_SYNC_DAY_COUNT = 365;

export interface Workout {
  type: string;
  minutes: number;
}

/** The health store's own aggregate for a day, in which overlapping sources count once. */
export interface DailyTotal {
  localDate: LocalDate;
  value: number;
}

/** A day without data has no entry. */
export interface ActivityReadings {
  steps: DailyTotal[];
  activeKcal: DailyTotal[];
  workouts: (Workout & { localDate: LocalDate })[];
}

interface DailyActivity {
  localDate: LocalDate;
  steps: number | null;
  activeKcal: number | null;
  workouts: Workout[];
}

/**
 * One record for each day of `range` that has any reading. A missing total is null, never 0. A
 * sample that crosses the first midnight makes a store report part of the day before `range`.
 */
export function groupReadingsByDay(readings: ActivityReadings, range: DateRange): DailyActivity[] {
  const days = new Map<LocalDate, DailyActivity>();

  function getDay(localDate: LocalDate): DailyActivity {
    const day = days.get(localDate) ?? { localDate, steps: null, activeKcal: null, workouts: [] };
    days.set(localDate, day);
    return day;
  }

  for (const { localDate, value } of readings.steps) getDay(localDate).steps = Math.round(value);
  for (const { localDate, value } of readings.activeKcal) getDay(localDate).activeKcal = value;
  for (const { localDate, type, minutes } of readings.workouts) {
    getDay(localDate).workouts.push({ type, minutes: Math.round(minutes) });
  }
  return [...days.values()].filter(
    ({ localDate }) => localDate >= range.from && localDate <= range.to,
  );
}

/** The days that a refresh reads: the last cached week and everything since, up to a year. */
export function getRefreshRange(lastCachedDate: LocalDate, today: LocalDate): DateRange {
  const from = addDays(lastCachedDate < today ? lastCachedDate : today, -REREAD_DAY_COUNT);
  const longestRange = getTrailingRange(today, MAX_SYNC_DAY_COUNT);
  return from < longestRange.from ? longestRange : { from, to: today };
}

/** Turns a store's constant (`tableTennis`, `TABLE_TENNIS`) into words: `Table tennis`. */
export function formatWorkoutType(constantName: string | undefined): string {
  if (constantName === undefined || /^other/i.test(constantName)) return 'Workout';
  const words = constantName.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/_/g, ' ');
  return `${words.charAt(0).toUpperCase()}${words.slice(1).toLowerCase()}`;
}
