import { z } from 'zod';
import { ratingSchema } from '../progress/ratings';
import { MS_PER_DAY, MS_PER_MINUTE } from '../time/localDate';
import { pickTimestamp, timestampSchema, type Timestamp } from '../time/timestamp';

export interface SleepPeriod {
  bed: Timestamp;
  wake: Timestamp;
}

/** The stored form of a sleep. Its own timestamp is the wake time. */
interface SleepColumns extends Timestamp {
  bedAt: number;
  bedLocalDate: string;
  bedLocalTime: string;
  durationMin: number;
  quality: number;
}

/** Elapsed time, so a night with a clock change is an hour shorter or longer than it reads. */
export function computeDurationMin({ bed, wake }: SleepPeriod): number {
  return Math.round((wake.at - bed.at) / MS_PER_MINUTE);
}

/** Says, in the user's words, why `period` is no sleep. Gives null for a valid one. */
export function describePeriodError(period: SleepPeriod): string | null {
  if (computeDurationMin(period) < 1) return 'Wake time must be after bedtime.';
  if (period.wake.at - period.bed.at > MS_PER_DAY) {
    return 'Wake time must be within 24 hours of bedtime.';
  }
  return null;
}

const periodSchema = z.object({ bed: timestampSchema, wake: timestampSchema });

export const sleepEntrySchema = periodSchema.extend({ quality: ratingSchema }).superRefine(
  (period, context) => {
    const message = describePeriodError(period);
    if (message !== null) context.addIssue({ code: 'custom', path: ['wake'], message });
  },
  // By default, a missing quality would hide this error.
  { when: ({ value }) => periodSchema.safeParse(value).success },
);

export type SleepEntry = z.infer<typeof sleepEntrySchema>;

export function toSleepColumns(entry: SleepEntry): SleepColumns {
  return {
    ...pickTimestamp(entry.wake),
    bedAt: entry.bed.at,
    bedLocalDate: entry.bed.localDate,
    bedLocalTime: entry.bed.localTime,
    durationMin: computeDurationMin(entry),
    quality: entry.quality,
  };
}

export function toSleepEntry(columns: SleepColumns): SleepEntry {
  return {
    bed: { at: columns.bedAt, localDate: columns.bedLocalDate, localTime: columns.bedLocalTime },
    wake: pickTimestamp(columns),
    quality: columns.quality,
  };
}
