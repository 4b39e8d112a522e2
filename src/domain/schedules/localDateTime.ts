import { MS_PER_MINUTE } from '../time/localDate';
import type { Timestamp } from '../time/timestamp';

/** A wall-clock time without a time zone, as `YYYY-MM-DDTHH:mm`. String order is time order. */
export type LocalDateTime = string;

export const MINUTES_PER_DAY = 24 * 60;

export type WallClock = Pick<Timestamp, 'localDate' | 'localTime'>;

function toLocalDateTime({ localDate, localTime }: WallClock): LocalDateTime {
  return `${localDate}T${localTime}`;
}

export function splitLocalDateTime(localDateTime: LocalDateTime): WallClock {
  return { localDate: localDateTime.slice(0, 10), localTime: localDateTime.slice(11) };
}

/** Returns the wall-clock minutes since 1970-01-01T00:00. Every day has `MINUTES_PER_DAY`. */
export function toMinuteNumber(wallClock: WallClock): number {
  return Date.parse(`${toLocalDateTime(wallClock)}:00Z`) / MS_PER_MINUTE;
}

export function fromMinuteNumber(minuteNumber: number): LocalDateTime {
  return new Date(minuteNumber * MS_PER_MINUTE).toISOString().slice(0, 16);
}
