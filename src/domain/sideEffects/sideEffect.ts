import { z } from 'zod';
import { timestampSchema } from '../time/timestamp';

/** The words for severities 1 to 5. */
export const SEVERITY_LABELS = ['Slight', 'Mild', 'Moderate', 'Strong', 'Severe'] as const;

const MAX_SYMPTOM_LENGTH = 60;
const MAX_NOTES_LENGTH = 2000;
const MAX_DURATION_MIN = 30 * 24 * 60;
const SEVERITY_MESSAGE = 'Choose a severity from 1 to 5.';
const DURATION_MESSAGE = `Enter whole minutes, from 1 to ${MAX_DURATION_MIN} (30 days).`;

export const sideEffectSchema = timestampSchema.extend({
  symptom: z
    .string()
    .trim()
    .min(1, 'Choose a symptom or type your own.')
    .max(MAX_SYMPTOM_LENGTH, `Use at most ${MAX_SYMPTOM_LENGTH} characters.`),
  severity: z.int(SEVERITY_MESSAGE).min(1, SEVERITY_MESSAGE).max(5, SEVERITY_MESSAGE),
  durationMin: z
    .int(DURATION_MESSAGE)
    .min(1, DURATION_MESSAGE)
    .max(MAX_DURATION_MIN, DURATION_MESSAGE)
    .nullable(),
  notes: z.string().trim().max(MAX_NOTES_LENGTH, `Use at most ${MAX_NOTES_LENGTH} characters.`),
});

export type SideEffectValues = z.infer<typeof sideEffectSchema>;
