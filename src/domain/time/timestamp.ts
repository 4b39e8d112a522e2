import { z } from 'zod';
import { MS_PER_DAY, MS_PER_MINUTE, type LocalDate } from './localDate';

/** A wall-clock time, as 24-hour `HH:mm`. */
export type LocalTime = string;

/** An instant with the date and time that the user's clock showed, so that travel moves neither. */
export interface Timestamp {
  /** Milliseconds since the Unix epoch. */
  at: number;
  localDate: LocalDate;
  localTime: LocalTime;
}

export const timestampSchema = z.object({
  at: z.number(),
  localDate: z.iso.date(),
  localTime: z.iso.time({ precision: -1 }),
});

const wallClockFormats = new Map<string, Intl.DateTimeFormat>();

function getWallClockFormat(timeZone: string): Intl.DateTimeFormat {
  let format = wallClockFormats.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    wallClockFormats.set(timeZone, format);
  }
  return format;
}

/** Uses Intl with an explicit `timeZone`, because Hermes caches the device zone until restart. */
export function toTimestamp(at: number, timeZone: string): Timestamp {
  const [month, day, year, hour, minute] = getWallClockFormat(timeZone).format(at).split(/\D+/);
  return { at, localDate: `${year}-${month}-${day}`, localTime: `${hour}:${minute}` };
}

export function toWallClockMs(localDate: LocalDate, localTime: LocalTime): number {
  return Date.parse(`${localDate}T${localTime}:00Z`);
}

function getUtcOffsetMs(at: number, timeZone: string): number {
  const { localDate, localTime } = toTimestamp(at, timeZone);
  return toWallClockMs(localDate, localTime) - Math.floor(at / MS_PER_MINUTE) * MS_PER_MINUTE;
}

/**
 * Resolves a wall-clock time in `timeZone`. At a daylight-saving transition, a skipped time moves
 * forward by the length of the gap and a repeated time resolves to its first instant.
 */
export function createTimestamp(
  localDate: LocalDate,
  localTime: LocalTime,
  timeZone: string,
): Timestamp {
  const wallClockMs = toWallClockMs(localDate, localTime);
  const offsetBefore = getUtcOffsetMs(wallClockMs - MS_PER_DAY, timeZone);
  const offsetAfter = getUtcOffsetMs(wallClockMs + MS_PER_DAY, timeZone);
  if (offsetBefore === offsetAfter) {
    return { at: wallClockMs - offsetBefore, localDate, localTime };
  }
  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) => getUtcOffsetMs(wallClockMs - offset, timeZone) === offset,
  );
  return toTimestamp(wallClockMs - (validOffset ?? offsetBefore), timeZone);
}

/** Copies the timestamp fields out of a record. */
export function pickTimestamp({ at, localDate, localTime }: Timestamp): Timestamp {
  return { at, localDate, localTime };
}
