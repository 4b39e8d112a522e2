import type { Formatter } from '../format/formatter';
import { addDays } from '../time/localDate';
import { MINUTES_PER_DAY } from '../time/minuteOfDay';
import { fromMinuteNumber, splitLocalDateTime, toMinuteNumber } from './localDateTime';
import type { Recurrence, ScheduleRule } from './scheduleRule';

const REFERENCE_SUNDAY = '1970-01-04';

/** Lists the seven weekdays in the locale's order, with their short names. */
export function listWeekdays(formatter: Formatter): { weekday: number; name: string }[] {
  return Array.from({ length: 7 }, (_, index) => {
    const weekday = (formatter.locale.firstWeekday + index) % 7;
    return { weekday, name: formatter.formatDate(addDays(REFERENCE_SUNDAY, weekday), 'weekday') };
  });
}

function describeRecurrence(recurrence: Recurrence, formatter: Formatter): string {
  if (recurrence.kind === 'interval') {
    const { intervalDays } = recurrence;
    return intervalDays === 1 ? 'Every day' : `Every ${formatter.formatCount(intervalDays, 'day')}`;
  }
  if (recurrence.weekdays.length === 7) return 'Every day';
  const names = listWeekdays(formatter)
    .filter(({ weekday }) => recurrence.weekdays.includes(weekday))
    .map(({ name }) => name);
  return `Every ${names.join(', ')}`;
}

/** An interval with a half day alternates between two times. */
function describeTimes({ recurrence, startsOn, time }: ScheduleRule, formatter: Formatter): string {
  if (recurrence.kind === 'weekdays' || Number.isInteger(recurrence.intervalDays)) {
    return formatter.formatTime(time);
  }
  const startMinute = toMinuteNumber({ localDate: startsOn, localTime: time });
  const { localTime } = splitLocalDateTime(fromMinuteNumber(startMinute + MINUTES_PER_DAY / 2));
  return `${formatter.formatTime(time)} or ${formatter.formatTime(localTime)}`;
}

/** `Every Mon, Thu at 09:00 · 8 weeks on, 4 off · until 1 Mar 2027`. */
export function describeSchedule(rule: ScheduleRule, formatter: Formatter): string {
  const { recurrence, cycle, endsOn } = rule;
  return [
    `${describeRecurrence(recurrence, formatter)} at ${describeTimes(rule, formatter)}`,
    cycle && `${formatter.formatCount(cycle.onWeeks, 'week')} on, ${cycle.offWeeks} off`,
    endsOn && `until ${formatter.formatDate(endsOn, 'medium')}`,
  ]
    .filter(Boolean)
    .join(' · ');
}
