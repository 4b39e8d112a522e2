import { z } from 'zod';
import { addDays, MS_PER_HOUR } from '../time/localDate';
import { createPastTimestampSchema } from '../time/pastTimestampSchema';
import {
  createTimestamp,
  timestampSchema,
  type LocalTime,
  type Timestamp,
} from '../time/timestamp';
import { sleepEntrySchema, type SleepEntry, type SleepPeriod } from './sleepLog';
import type { SleepTimes } from './sleepTimes';

const DEFAULT_TIMES: SleepTimes = { bedTime: '23:00', wakeTime: '07:00' };
const MIN_NIGHT_MS = 3 * MS_PER_HOUR;

export interface SleepFormValues extends SleepPeriod {
  quality: number | null;
}

/** `hasOverlap` tells whether another sleep shares time with a period, which would count twice. */
export function createSleepFormSchema(
  getTime: () => number,
  hasOverlap: (period: SleepPeriod) => boolean,
): z.ZodType<SleepEntry, SleepFormValues> {
  return z
    .object({
      bed: timestampSchema,
      wake: createPastTimestampSchema(getTime),
      quality: z.custom<number>(),
    })
    .pipe(sleepEntrySchema)
    .refine((entry) => !hasOverlap(entry), {
      path: ['wake'],
      message: 'This overlaps a sleep that you already logged.',
    });
}

/** The last time before `wake` at which the clock showed `bedTime`. */
export function resolveBedtime(bedTime: LocalTime, wake: Timestamp, timeZone: string): Timestamp {
  const localDate = bedTime < wake.localTime ? wake.localDate : addDays(wake.localDate, -1);
  return createTimestamp(localDate, bedTime, timeZone);
}

/** The latest night at the user's usual times. One that is nearly over ends now. */
export function suggestNight(
  usualTimes: SleepTimes | null,
  now: Timestamp,
  timeZone: string,
): SleepPeriod {
  const { bedTime, wakeTime } = usualTimes ?? DEFAULT_TIMES;

  function createNight(wakeDate: string): SleepPeriod {
    const wake = createTimestamp(wakeDate, wakeTime, timeZone);
    return { bed: resolveBedtime(bedTime, wake, timeZone), wake };
  }

  const night = createNight(now.localDate);
  if (night.wake.at <= now.at) return night;
  if (now.at - night.bed.at < MIN_NIGHT_MS) return createNight(addDays(now.localDate, -1));
  const wake = createTimestamp(now.localDate, now.localTime, timeZone);
  return { bed: night.bed, wake };
}
