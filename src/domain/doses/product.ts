import { z } from 'zod';
import { PRODUCT_FORMS, PRODUCT_UNITS, type ProductForm } from './doseUnits';
import { MAX_QUANTITY, truncateQuantity } from './quantities';

const MAX_NAME_LENGTH = 60;
const MAX_NOTES_LENGTH = 2000;
const MIN_AMOUNT = 0.001;
const MAX_VOLUME_ML = 1000;
const MAX_USE_WITHIN_DAYS = 3650;
const MAX_HALF_LIFE_HOURS = 365 * 24;

const TOO_LARGE_MESSAGE = 'That number is too large.';
const USE_WITHIN_MESSAGE = 'Enter a whole number of days, up to ten years.';

/** A stock level. 0 is valid. */
export const quantitySchema = z
  .number()
  .min(0, 'Enter 0 or more.')
  .max(MAX_QUANTITY, TOO_LARGE_MESSAGE)
  .overwrite(truncateQuantity);

/** A dose, a strength or a change in stock. 0 is invalid. */
export const amountSchema = z
  .number()
  .positive({ error: 'Enter more than 0.', abort: true })
  .min(MIN_AMOUNT, 'That number is too small.')
  .max(MAX_QUANTITY, TOO_LARGE_MESSAGE);

export const notesSchema = z
  .string()
  .trim()
  .max(MAX_NOTES_LENGTH, `Keep notes to ${MAX_NOTES_LENGTH} characters.`);

/** `strength`, `quantityOnHand` and `reorderAt` are in `unit`. */
export const productSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter a name.')
    .max(MAX_NAME_LENGTH, `Keep the name to ${MAX_NAME_LENGTH} characters.`),
  form: z.enum(PRODUCT_FORMS),
  unit: z.enum(PRODUCT_UNITS),
  strength: amountSchema.nullable(),
  volumeMl: amountSchema.max(MAX_VOLUME_ML, `Enter up to ${MAX_VOLUME_ML} ml.`).nullable(),
  quantityOnHand: quantitySchema,
  reorderAt: quantitySchema.nullable(),
  expiresOn: z.iso.date().nullable(),
  openedOn: z.iso.date().nullable(),
  useWithinDays: z
    .int(USE_WITHIN_MESSAGE)
    .min(1, USE_WITHIN_MESSAGE)
    .max(MAX_USE_WITHIN_DAYS, USE_WITHIN_MESSAGE)
    .nullable(),
  halfLifeHours: amountSchema.max(MAX_HALF_LIFE_HOURS, 'Enter up to one year.').nullable(),
  notes: notesSchema,
});

export type ProductDetails = z.infer<typeof productSchema>;

/** The fields that determine how a dose converts to stock. */
export type Packaging = Pick<ProductDetails, 'form' | 'unit' | 'strength' | 'volumeMl'>;

export const FORM_NAMES: Record<ProductForm, { label: string; container: string }> = {
  vial: { label: 'Vial', container: 'vial' },
  pen: { label: 'Pen', container: 'pen' },
  capsule: { label: 'Capsule', container: 'capsule' },
  other: { label: 'Other', container: 'container' },
};

export function needsSite({ form }: Pick<ProductDetails, 'form'>): boolean {
  return form !== 'capsule';
}
