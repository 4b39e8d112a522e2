import { z } from 'zod';
import type { Formatter } from '../format/formatter';
import { createOptionalDecimalSchema } from '../numbers/decimalSchemas';
import { createPastTimestampSchema } from '../time/pastTimestampSchema';
import type { Timestamp } from '../time/timestamp';
import { mealSchema, type MealValues } from './meal';
import { calculateKcal, type Nutrients } from './nutrients';

type NutrientTexts = Record<keyof Nutrients, string>;

export interface MealFormValues extends NutrientTexts {
  name: string;
  timestamp: Timestamp;
}

/** A blank `kcal` is calculated from the macros. A typed 0 is kept. */
export function createMealFormSchema(
  formatter: Formatter,
  getTime: () => number,
): z.ZodType<MealValues, MealFormValues> {
  const decimalSchema = createOptionalDecimalSchema(formatter.locale.decimalSeparator);
  return z
    .object({
      name: z.string(),
      kcal: decimalSchema,
      proteinG: decimalSchema.pipe(mealSchema.shape.proteinG),
      carbsG: decimalSchema.pipe(mealSchema.shape.carbsG),
      fatG: decimalSchema.pipe(mealSchema.shape.fatG),
      timestamp: createPastTimestampSchema(getTime),
    })
    .transform(({ timestamp, ...fields }) => ({
      ...fields,
      ...timestamp,
      kcal: fields.kcal ?? calculateKcal(fields),
    }))
    .pipe(mealSchema);
}

/** Calories that equal their calculated value stay blank, so that they follow an edited macro. */
export function toNutrientTexts(formatter: Formatter, nutrients: Nutrients | null): NutrientTexts {
  if (nutrients === null) return { kcal: '', proteinG: '', carbsG: '', fatG: '' };
  const { kcal, proteinG, carbsG, fatG } = nutrients;
  return {
    kcal: kcal === calculateKcal(nutrients) ? '' : formatter.formatInput(kcal),
    proteinG: formatter.formatInput(proteinG),
    carbsG: formatter.formatInput(carbsG),
    fatG: formatter.formatInput(fatG),
  };
}
