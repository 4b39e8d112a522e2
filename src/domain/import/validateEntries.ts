import { z } from 'zod';
import { injectionSchema, type InjectionDetails } from '../doses/injection';
import { productSchema } from '../doses/product';
import { mealSchema, type MealValues } from '../food/meal';
import { calculateKcal } from '../food/nutrients';
import { bodyMetricSchema } from '../progress/bodyMetric';
import { sideEffectSchema, type SideEffectValues } from '../sideEffects/sideEffect';
import { timestampSchema, toTimestamp, toWallClockMs, type Timestamp } from '../time/timestamp';
import { DRINK_LIMITS_ML } from '../units/measurementSchemas';
import { createTimestampResolver } from './createTimestampResolver';
import type { FileEntry, ParsedFile, SkippedEntry } from './importTypes';
import { collectEntries, sortByLine } from './skippedEntries';
import type { WaterAmount } from './splitWaterTotal';

export interface ImportValues {
  injections: InjectionDetails & { productName: string };
  weights: z.infer<typeof bodyMetricSchema>;
  sideEffects: SideEffectValues;
  meals: MealValues;
  waterTotals: WaterAmount;
}

export type ImportKind = keyof ImportValues;

export interface Candidate<Values> {
  values: Values;
  /** False if the file gives only the date, so that the time in `values` is a default. */
  hasTime: boolean;
}

export type ValidatedFile = { [Kind in ImportKind]: Candidate<ImportValues[Kind]>[] } & Pick<
  ParsedFile,
  'skippedEntries' | 'ignoredColumnNames'
>;

const DEFAULT_TIME = '12:00';
const DAILY_TOTAL_NAME = 'Daily total';

const importedInjectionSchema = injectionSchema.extend({ productName: productSchema.shape.name });
/** A day's total can exceed the limit of one drink: `splitWaterTotal` divides it. */
const waterTotalSchema = timestampSchema.extend({
  ml: z.number().min(DRINK_LIMITS_ML.min, 'The amount is too small.'),
});

/** Gives each entry its instant in `timeZone`, and checks it with the schema of its form. */
export function validateEntries(file: ParsedFile, now: Timestamp, timeZone: string): ValidatedFile {
  const resolveTimestamp = createTimestampResolver(timeZone);
  const skippedEntries = [...file.skippedEntries];

  function getTimestamp({ localDate, localTime, isUtc }: FileEntry): Timestamp {
    if (localTime !== null && isUtc)
      return toTimestamp(toWallClockMs(localDate, localTime), timeZone);
    if (localTime === null && localDate === now.localDate && now.localTime < DEFAULT_TIME)
      return now;
    return resolveTimestamp(localDate, localTime ?? DEFAULT_TIME);
  }

  function validate<Values>(
    label: string,
    schema: z.ZodType<Values>,
    entries: FileEntry[],
  ): Candidate<Values>[] {
    const results = entries.map((entry): Candidate<Values> | SkippedEntry => {
      const { lineNumber } = entry;
      const timestamp = getTimestamp(entry);
      if (timestamp.at > now.at) {
        const reason = `${label}: ${timestamp.localDate} ${entry.localTime ? `at ${timestamp.localTime} ` : ''}is in the future.`;
        return { lineNumber, reason };
      }
      const result = schema.safeParse({ ...entry, ...timestamp });
      return result.success
        ? { values: result.data, hasTime: entry.localTime !== null }
        : { lineNumber, reason: `${label}: ${result.error.issues[0]?.message}` };
    });
    return collectEntries(results, skippedEntries);
  }

  const weights = file.weights.map((entry) => ({
    ...entry,
    kind: 'weight',
    value: entry.weightKg,
  }));
  const sideEffects = file.sideEffects.map((entry) => ({ ...entry, durationMin: null }));
  const meals = file.nutritionTotals.map((entry) => ({
    ...entry,
    name: DAILY_TOTAL_NAME,
    kcal: entry.kcal ?? calculateKcal(entry),
  }));
  return {
    injections: validate('Dose', importedInjectionSchema, file.injections),
    weights: validate('Weight', bodyMetricSchema, weights),
    sideEffects: validate('Side effect', sideEffectSchema, sideEffects),
    meals: validate('Nutrition', mealSchema, meals),
    waterTotals: validate('Water', waterTotalSchema, file.waterTotals),
    skippedEntries: sortByLine(skippedEntries),
    ignoredColumnNames: file.ignoredColumnNames,
  };
}
