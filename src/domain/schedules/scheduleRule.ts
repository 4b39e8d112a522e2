import type { DoseUnit } from '../doses/doseUnits';
import type { DateRange, LocalDate } from '../time/localDate';
import type { LocalTime } from '../time/timestamp';

/** Weekdays run from 0 (Sunday) to 6. An interval is at least 1 day, in steps of half a day. */
export type Recurrence =
  { kind: 'weekdays'; weekdays: number[] } | { kind: 'interval'; intervalDays: number };

export interface Cycle {
  onWeeks: number;
  offWeeks: number;
}

export interface DoseStep {
  startsOn: LocalDate;
  dose: number;
}

/** What the user entered. A rule has at most one occurrence a day. */
export interface ScheduleRule {
  dose: number;
  unit: DoseUnit;
  recurrence: Recurrence;
  time: LocalTime;
  /** Also the origin of an interval and of a cycle. */
  startsOn: LocalDate;
  endsOn: LocalDate | null;
  cycle: Cycle | null;
  /** In date order and in `unit`. */
  doseChanges: DoseStep[];
}

/** A rule with the dates on which it applies. A change adds a version, which preserves the past. */
export interface ScheduleVersion extends ScheduleRule {
  scheduleId: string;
  productId: string;
  isPaused: boolean;
  validFrom: LocalDate;
  /** Inclusive. Null for the current version; a deleted schedule has none. */
  validTo: LocalDate | null;
}

export const MAX_LOCAL_DATE: LocalDate = '9999-12-31';

export function getDoseOnDate(rule: ScheduleRule, localDate: LocalDate): number {
  return rule.doseChanges.reduce(
    (dose, change) => (change.startsOn <= localDate ? change.dose : dose),
    rule.dose,
  );
}

/** Returns the part of `range` in which `version` can have occurrences, or null if there is none. */
export function getActiveRange(version: ScheduleVersion, range: DateRange): DateRange | null {
  const from = [version.validFrom, version.startsOn].reduce(
    (latest, date) => (date > latest ? date : latest),
    range.from,
  );
  const to = [version.validTo, version.endsOn].reduce<LocalDate>(
    (earliest, date) => (date !== null && date < earliest ? date : earliest),
    range.to,
  );
  return version.isPaused || from > to ? null : { from, to };
}
