import { getWeekday, toDayNumber, type DateRange } from '../time/localDate';
import { MINUTES_PER_DAY } from '../time/minuteOfDay';
import { fromMinuteNumber, toMinuteNumber, type LocalDateTime } from './localDateTime';
import type { Cycle, ScheduleRule } from './scheduleRule';

const DAYS_PER_WEEK = 7;

/** `dayIndex` counts from the rule's `startsOn`. */
function isInOnWeeks(cycle: Cycle | null, dayIndex: number): boolean {
  if (cycle === null) return true;
  return Math.floor(dayIndex / DAYS_PER_WEEK) % (cycle.onWeeks + cycle.offWeeks) < cycle.onWeeks;
}

/**
 * Lists the first `limit` times at which `rule` recurs in `range`. Steps are in wall-clock time, so
 * daylight saving does not shift them. The cost does not depend on the age of the rule.
 */
export function listRecurrenceTimes(
  rule: ScheduleRule,
  range: DateRange,
  limit: number,
): LocalDateTime[] {
  const { recurrence, startsOn, cycle } = rule;
  const stepMinutes =
    (recurrence.kind === 'interval' ? recurrence.intervalDays : 1) * MINUTES_PER_DAY;
  const startMinute = toMinuteNumber({ localDate: startsOn, localTime: rule.time });
  const startDay = toDayNumber(startsOn);
  const startWeekday = getWeekday(startsOn);
  const endMinute = (toDayNumber(range.to) + 1) * MINUTES_PER_DAY;
  const minutesBeforeRange = Math.max(toDayNumber(range.from) * MINUTES_PER_DAY - startMinute, 0);

  const times: LocalDateTime[] = [];
  let minute = startMinute + Math.ceil(minutesBeforeRange / stepMinutes) * stepMinutes;
  for (; minute < endMinute && times.length < limit; minute += stepMinutes) {
    const dayIndex = Math.floor(minute / MINUTES_PER_DAY) - startDay;
    const isDoseDay =
      recurrence.kind === 'interval' ||
      recurrence.weekdays.includes((startWeekday + dayIndex) % DAYS_PER_WEEK);
    if (isDoseDay && isInOnWeeks(cycle, dayIndex)) times.push(fromMinuteNumber(minute));
  }
  return times;
}
