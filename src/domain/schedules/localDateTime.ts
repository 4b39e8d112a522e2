import { MS_PER_MINUTE } from '../time/localDate';
import { toWallClockMs, type Timestamp } from '../time/timestamp';

/** A wall-clock time without a time zone, as `YYYY-MM-DDTHH:mm`. String order is time order. */
export type LocalDateTime = string;

export type WallClock = Pick<Timestamp, 'localDate' | 'localTime'>;

export function splitLocalDateTime(localDateTime: LocalDateTime): WallClock {
  return { localDate: localDateTime.slice(0, 10), localTime: localDateTime.slice(11) };
}

/** Returns the wall-clock minutes since 1970-01-01T00:00. Every day has `MINUTES_PER_DAY`. */
export function toMinuteNumber({ localDate, localTime }: WallClock): number {
  return toWallClockMs(localDate, localTime) / MS_PER_MINUTE;
}

export function fromMinuteNumber(minuteNumber: number): LocalDateTime {
  return new Date(minuteNumber * MS_PER_MINUTE).toISOString().slice(0, 16);
}
