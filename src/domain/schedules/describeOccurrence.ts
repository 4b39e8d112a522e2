import type { Formatter } from '../format/formatter';
import type { LocalDate } from '../time/localDate';
import type { WallClock } from './localDateTime';

/** `Tomorrow · 09:00`. */
export function describeOccurrenceTime(
  { localDate, localTime }: WallClock,
  today: LocalDate,
  formatter: Formatter,
): string {
  return `${formatter.formatDay(localDate, today)} · ${formatter.formatTime(localTime)}`;
}
