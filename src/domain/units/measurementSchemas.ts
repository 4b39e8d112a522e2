import type { z } from 'zod';
import type { Formatter } from '../format/formatter';
import { createOptionalDecimalSchema } from '../numbers/decimalSchemas';
import { roundTo } from '../numbers/roundTo';
import { convertFromKg, convertFromMl, convertToKg, convertToMl } from './units';

interface Limits {
  min: number;
  max: number;
}

export const WEIGHT_LIMITS_KG: Limits = { min: 20, max: 400 };
export const DRINK_LIMITS_ML: Limits = { min: 1, max: 3000 };

/** A number field that is typed in the user's unit and stored in kg or ml. */
export interface MeasurementField {
  initialText: string;
  /** Gives the value to store, or null for blank text. `initialText` gives the stored value. */
  schema: z.ZodType<number | null, string>;
}

interface Conversion {
  unit: string;
  fractionDigits: number;
  toStored(value: number): number;
  toDisplayed(value: number): number;
}

function createMeasurementField(
  formatter: Formatter,
  storedValue: number | null,
  limits: Limits,
  { unit, fractionDigits, toStored, toDisplayed }: Conversion,
): MeasurementField {
  const initialValue =
    storedValue === null ? null : roundTo(toDisplayed(storedValue), fractionDigits);
  // The message rounds the limits inwards, so that both numbers that it names are accepted.
  const min = formatter.formatNumber(Math.ceil(toDisplayed(limits.min) * 10) / 10, 1);
  const max = formatter.formatNumber(Math.floor(toDisplayed(limits.max) * 10) / 10, 1);
  return {
    initialText: formatter.formatInput(initialValue),
    schema: createOptionalDecimalSchema(formatter.locale.decimalSeparator)
      .transform((value) => {
        if (value === null) return null;
        return value === initialValue ? storedValue : toStored(value);
      })
      .refine(
        (value) => value === null || (value >= limits.min && value <= limits.max),
        `Enter between ${min} and ${max} ${unit}.`,
      ),
  };
}

export function createWeightField(formatter: Formatter, storedKg: number | null): MeasurementField {
  const unit = formatter.weightUnit;
  return createMeasurementField(formatter, storedKg, WEIGHT_LIMITS_KG, {
    unit,
    fractionDigits: 1,
    toStored: (value) => convertToKg(value, unit),
    toDisplayed: (value) => convertFromKg(value, unit),
  });
}

export function createVolumeField(
  formatter: Formatter,
  storedMl: number | null,
  limitsMl: Limits,
): MeasurementField {
  const unit = formatter.volumeUnit;
  return createMeasurementField(formatter, storedMl, limitsMl, {
    unit,
    fractionDigits: unit === 'oz' ? 1 : 0,
    toStored: (value) => convertToMl(value, unit),
    toDisplayed: (value) => convertFromMl(value, unit),
  });
}
