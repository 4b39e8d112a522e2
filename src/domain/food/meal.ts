import { z } from 'zod';
import { timestampSchema } from '../time/timestamp';

export const MAX_MEAL_NAME_LENGTH = 120;
const MAX_MEAL_KCAL = 10_000;
const MAX_MACRO_G = 2000;

function createAmountSchema(max: number, unit: string): z.ZodNumber {
  const message = `Enter between 0 and ${max} ${unit}.`;
  return z.number('Enter the calories, or at least one macro.').min(0, message).max(max, message);
}

const macroSchema = createAmountSchema(MAX_MACRO_G, 'g').nullable();

/** The fields of a meal that a user enters. Resolve a blank `kcal` with `calculateKcal` first. */
export const mealSchema = timestampSchema.extend({
  name: z
    .string()
    .trim()
    .min(1, 'Give this meal a name.')
    .max(MAX_MEAL_NAME_LENGTH, `Use at most ${MAX_MEAL_NAME_LENGTH} characters.`),
  kcal: createAmountSchema(MAX_MEAL_KCAL, 'kcal'),
  proteinG: macroSchema,
  carbsG: macroSchema,
  fatG: macroSchema,
});

export type MealValues = z.infer<typeof mealSchema>;
