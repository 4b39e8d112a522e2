import { z } from 'zod';
import type { Formatter } from '../format/formatter';
import { createDecimalSchema } from '../numbers/decimalSchemas';
import { createPastTimestampSchema } from '../time/pastTimestampSchema';
import type { Timestamp } from '../time/timestamp';
import { getDisplayUnit } from './convertDose';
import type { DoseUnit } from './doseUnits';
import { injectionSchema, type InjectionDetails, type TypedDose } from './injection';
import { amountSchema, type Packaging } from './product';
import type { SiteCode } from './sites';

export interface DoseFormValues {
  productId: string;
  dose: string;
  unit: DoseUnit;
  siteCode: SiteCode | null;
  timestamp: Timestamp;
  notes: string;
}

export type DoseFormOutput = InjectionDetails & { productId: string };

/** Parses the text of a required dose or amount. */
export function createAmountTextSchema(
  formatter: Formatter,
  blankMessage: string,
): z.ZodType<number, string> {
  return createDecimalSchema(formatter.locale.decimalSeparator, blankMessage).pipe(amountSchema);
}

export function createDoseFormSchema(
  formatter: Formatter,
  getTime: () => number,
): z.ZodType<DoseFormOutput, DoseFormValues> {
  return injectionSchema
    .pick({ unit: true, siteCode: true, notes: true })
    .extend({
      productId: z.string(),
      dose: createAmountTextSchema(formatter, 'Enter the dose that you took.'),
      timestamp: createPastTimestampSchema(getTime),
    })
    .transform(({ timestamp, ...fields }) => ({ ...fields, ...timestamp }));
}

/** Without a dose that the user entered earlier, the field stays blank: the app proposes none. */
export function getDoseFields(
  formatter: Formatter,
  product: Packaging,
  earlierDose: TypedDose | null,
): Pick<DoseFormValues, 'dose' | 'unit'> {
  return {
    dose: formatter.formatInput(earlierDose?.dose ?? null),
    unit: earlierDose?.unit ?? getDisplayUnit(product),
  };
}

/** Includes units that do not convert, which ask for confirmation, and always `currentUnit`. */
export function listOfferedUnits(product: Packaging, currentUnit: DoseUnit): DoseUnit[] {
  const units: DoseUnit[] =
    product.form === 'capsule'
      ? ['capsules', 'mg', 'mcg', 'IU']
      : ['mg', 'mcg', 'IU', 'ml', 'units'];
  return [...new Set([...units, product.unit, currentUnit])];
}
