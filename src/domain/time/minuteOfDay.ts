import { MS_PER_MINUTE } from './localDate';
import type { LocalTime } from './timestamp';

export const MINUTES_PER_DAY = 24 * 60;

export function toMinuteOfDay(localTime: LocalTime): number {
  return Number(localTime.slice(0, 2)) * 60 + Number(localTime.slice(3));
}

/** A `minuteOfDay` outside one day wraps around, so -30 gives `23:30`. */
export function toLocalTime(minuteOfDay: number): LocalTime {
  return new Date(minuteOfDay * MS_PER_MINUTE).toISOString().slice(11, 16);
}
