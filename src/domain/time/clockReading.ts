import { z } from 'zod';

export const clockReadingSchema = z.object({ wallTime: z.number(), monotonicTime: z.number() });

/** Both clocks at one moment, in milliseconds. Comparing two readings reveals a clock change. */
export type ClockReading = z.infer<typeof clockReadingSchema>;
