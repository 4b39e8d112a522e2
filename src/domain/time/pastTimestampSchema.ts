import type { z } from 'zod';
import { timestampSchema, type Timestamp } from './timestamp';

/** Rejects a timestamp later than `getTime()`, which is read at each validation. */
export function createPastTimestampSchema(getTime: () => number): z.ZodType<Timestamp, Timestamp> {
  return timestampSchema.refine(({ at }) => at <= getTime(), 'This time is in the future.');
}
