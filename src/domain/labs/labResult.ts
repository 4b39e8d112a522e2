import { z } from 'zod';
import { roundTo } from '../numbers/roundTo';
import type { LocalDate } from '../time/localDate';

export const COMPARATORS = ['<', '<=', '>', '>='] as const;
export const MAX_FRACTION_DIGITS = 6;
const MAX_MAGNITUDE = 1e9;
const MAX_NAME_LENGTH = 80;
const MAX_UNIT_LENGTH = 20;

export type Comparator = (typeof COMPARATORS)[number];

/** A measured number, or with a `comparator` only its bound, as in `<0.5`. */
export interface LabValue {
  comparator: Comparator | null;
  value: number;
}

/** Both limits are inclusive. A one-sided range has one null limit. */
export interface ReferenceRange {
  refLow: number | null;
  refHigh: number | null;
}

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`);
}

const numberSchema = z
  .number()
  .refine((value) => Math.abs(value) <= MAX_MAGNITUDE, 'That number is too large.')
  .refine(
    (value) => roundTo(value, MAX_FRACTION_DIGITS) === value,
    `Use at most ${MAX_FRACTION_DIGITS} decimal places.`,
  );

export const labMarkerSchema = z
  .object({
    name: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter the marker’s name.'),
    comparator: z.enum(COMPARATORS).nullable(),
    value: numberSchema,
    /** Blank for a ratio or an index. */
    unit: createTextSchema(MAX_UNIT_LENGTH),
    refLow: numberSchema.nullable(),
    refHigh: numberSchema.nullable(),
  })
  .refine(({ refLow, refHigh }) => refLow === null || refHigh === null || refLow <= refHigh, {
    path: ['refHigh'],
    message: 'This is below the lower limit.',
  });

export const labPanelSchema = z.object({
  localDate: z.iso.date(),
  labName: createTextSchema(MAX_NAME_LENGTH).nullable(),
});

export type LabMarkerValues = z.infer<typeof labMarkerSchema>;
export type LabPanelValues = z.infer<typeof labPanelSchema> & { markers: LabMarkerValues[] };

/** One marker of one panel, with that panel's date and lab. */
export interface LabResult extends LabMarkerValues {
  id: string;
  panelId: string;
  nameKey: string;
  localDate: LocalDate;
  labName: string | null;
}

/** Names with one key are one marker: case and extra spaces do not count. */
export function toNameKey(name: string): string {
  return name.trim().replace(/\s+/g, ' ').toLowerCase();
}
