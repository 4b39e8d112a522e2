import { z } from 'zod';
import type { Formatter } from '../format/formatter';
import { createOptionalDecimalSchema } from '../numbers/decimalSchemas';
import { createPastTimestampSchema } from '../time/pastTimestampSchema';
import { pickTimestamp, type Timestamp } from '../time/timestamp';
import { sideEffectSchema, type SideEffectValues } from './sideEffect';
import { findKnownSymptom } from './symptoms';

export interface SideEffectFormValues {
  symptom: string;
  severity: number | null;
  timestamp: Timestamp;
  durationMin: string;
  notes: string;
}

/** A symptom that matches one of `knownSymptoms` takes its spelling. */
export function createSideEffectFormSchema(
  formatter: Formatter,
  knownSymptoms: string[],
  getTime: () => number,
): z.ZodType<SideEffectValues, SideEffectFormValues> {
  const { symptom, severity, durationMin, notes } = sideEffectSchema.shape;
  return z
    .object({
      symptom: symptom.transform((text) => findKnownSymptom(knownSymptoms, text) ?? text),
      severity: z.number().nullable().pipe(severity),
      timestamp: createPastTimestampSchema(getTime),
      durationMin: createOptionalDecimalSchema(formatter.locale.decimalSeparator).pipe(durationMin),
      notes,
    })
    .transform(({ timestamp, ...fields }) => ({ ...fields, ...timestamp }));
}

/** `sideEffect` is null for a new record, which starts at `now`. */
export function toSideEffectFormValues(
  formatter: Formatter,
  sideEffect: SideEffectValues | null,
  now: Timestamp,
): SideEffectFormValues {
  return {
    symptom: sideEffect?.symptom ?? '',
    severity: sideEffect?.severity ?? null,
    timestamp: pickTimestamp(sideEffect ?? now),
    durationMin: formatter.formatInput(sideEffect?.durationMin ?? null),
    notes: sideEffect?.notes ?? '',
  };
}
