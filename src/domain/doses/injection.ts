import { z } from 'zod';
import { timestampSchema } from '../time/timestamp';
import { DOSE_UNITS } from './doseUnits';
import { amountSchema, notesSchema } from './product';
import { SITE_CODES } from './sites';

/** A dose as the user typed it, before its conversion and deduction. */
export const injectionSchema = timestampSchema.extend({
  dose: amountSchema,
  unit: z.enum(DOSE_UNITS),
  siteCode: z.enum(SITE_CODES).nullable(),
  notes: notesSchema,
});

export type InjectionDetails = z.infer<typeof injectionSchema>;

export type TypedDose = Pick<InjectionDetails, 'dose' | 'unit'>;
