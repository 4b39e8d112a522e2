import { createTimestamp, timestampSchema, type Timestamp } from '../time/timestamp';

const EXIF_PATTERN = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d)/;
const wallClockSchema = timestampSchema.omit({ at: true });

/**
 * Reads an EXIF time such as `2026:10:17 07:33:12`, which has no zone, in `timeZone`. A missing,
 * invalid or future time gives `now`.
 */
export function getCaptureTimestamp(
  exifDateTime: string | undefined,
  now: Timestamp,
  timeZone: string,
): Timestamp {
  const [, year, month, day, localTime] = EXIF_PATTERN.exec(exifDateTime ?? '') ?? [];
  const { data } = wallClockSchema.safeParse({ localDate: `${year}-${month}-${day}`, localTime });
  if (!data) return now;
  const timestamp = createTimestamp(data.localDate, data.localTime, timeZone);
  return timestamp.at <= now.at ? timestamp : now;
}
