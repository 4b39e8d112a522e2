import { z } from 'zod';
import { MAX_MEAL_NAME_LENGTH, mealSchema, type MealValues } from '../food/meal';
import { scaleMealItem, sumMealItems, type MealItem } from '../food/nutrients';
import { createPastTimestampSchema } from '../time/pastTimestampSchema';
import type { Timestamp } from '../time/timestamp';

const NAMED_ITEM_COUNT = 2;

interface ScannedMealFields {
  /** Blank for the name that `suggestMealName` gives. */
  name: string;
  timestamp: Timestamp;
  /** The multiple of `items` that the user ate. */
  portion: number;
  /** The amounts in the photo. */
  items: MealItem[];
}

export type ScannedMeal = MealValues & { items: MealItem[] };

export function applyPortion(items: MealItem[], portion: number): MealItem[] {
  return items.map((item) => scaleMealItem(item, portion));
}

/** Names a meal after its first items. */
export function suggestMealName(items: MealItem[]): string {
  const names = items.slice(0, NAMED_ITEM_COUNT).map(({ name }) => name);
  const combinedName = names.join(' and ');
  return combinedName.length <= MAX_MEAL_NAME_LENGTH ? combinedName : (names[0] ?? '');
}

export function createScannedMealSchema(
  getTime: () => number,
): z.ZodType<ScannedMeal, ScannedMealFields> {
  return z
    .object({
      name: z.string().trim().max(MAX_MEAL_NAME_LENGTH),
      timestamp: createPastTimestampSchema(getTime),
      portion: z.number().positive(),
      items: z.array(z.custom<MealItem>()).min(1, 'Add at least one food.'),
    })
    .transform(({ name, timestamp, portion, items }, context) => {
      const eatenItems = applyPortion(items, portion);
      const meal = mealSchema.safeParse({
        ...timestamp,
        ...sumMealItems(eatenItems),
        name: name || suggestMealName(items),
      });
      if (meal.success) return { ...meal.data, items: eatenItems };
      const message = 'That is more than one meal can hold. Check the amounts.';
      context.addIssue({ code: 'custom', path: ['items'], message });
      return z.NEVER;
    });
}
