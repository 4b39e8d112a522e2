import { z } from 'zod';
import { LIMITS, MEAL_ITEM_LIMITS } from '../../../functions/src/contract';
import { calculateKcal, type MealItem } from '../food/nutrients';
import type { Formatter } from '../format/formatter';
import { createDecimalSchema, createOptionalDecimalSchema } from '../numbers/decimalSchemas';
import type { DecimalSeparator } from '../numbers/parseDecimal';

export type MealItemFields = Record<keyof MealItem, string>;

export const NUTRIENT_KEYS = ['kcal', 'p', 'c', 'f'] as const;

export function toMealItemFields(item: MealItem | null, formatter: Formatter): MealItemFields {
  const formatAmount = (key: Exclude<keyof MealItem, 'name'>): string =>
    formatter.formatInput(item?.[key] ?? null);
  return {
    name: item?.name ?? '',
    grams: formatAmount('grams'),
    kcal: formatAmount('kcal'),
    p: formatAmount('p'),
    c: formatAmount('c'),
    f: formatAmount('f'),
  };
}

/** A blank macro counts as 0, and a blank `kcal` is calculated from the macros. */
export function createMealItemSchema(
  separator: DecimalSeparator,
): z.ZodType<MealItem, MealItemFields> {
  function createNutrientSchema(max: number): z.ZodType<number | null, string> {
    const message = `Enter 0 to ${max}.`;
    return createOptionalDecimalSchema(separator).pipe(
      z.number().min(0, message).max(max, message).nullable(),
    );
  }

  const gramsMessage = `Enter more than 0, up to ${MEAL_ITEM_LIMITS.grams}.`;
  const macroSchema = createNutrientSchema(MEAL_ITEM_LIMITS.macroGrams);
  return z
    .object({
      name: z.string().trim().min(1, 'Name this food.').max(LIMITS.mealItemNameLength),
      grams: createDecimalSchema(separator, 'Enter the weight.').pipe(
        z.number().positive(gramsMessage).max(MEAL_ITEM_LIMITS.grams, gramsMessage),
      ),
      kcal: createNutrientSchema(MEAL_ITEM_LIMITS.kcal),
      p: macroSchema,
      c: macroSchema,
      f: macroSchema,
    })
    .transform(({ name, grams, kcal, p, c, f }, context) => {
      const resolvedKcal = kcal ?? calculateKcal({ proteinG: p, carbsG: c, fatG: f });
      if (resolvedKcal !== null) {
        return { name, grams, kcal: resolvedKcal, p: p ?? 0, c: c ?? 0, f: f ?? 0 };
      }
      context.addIssue({ code: 'custom', path: ['kcal'], message: 'Enter calories or a macro.' });
      return z.NEVER;
    });
}
