import { MAX_MEAL_NAME_LENGTH } from './meal';
import { scaleMealItem, scaleNutrients, type MealItem, type Nutrients } from './nutrients';

/** The latest meal of one name. */
export interface RememberedMeal extends Nutrients {
  id: string;
  name: string;
  logCount: number;
}

export type MealOrder = 'recent' | 'frequent';

export interface Portion {
  factor: number;
  label: string;
}

export const WHOLE_PORTION: Portion = { factor: 1, label: '1×' };

export const PORTIONS: Portion[] = [
  { factor: 0.5, label: '½×' },
  { factor: 0.75, label: '¾×' },
  WHOLE_PORTION,
  { factor: 1.5, label: '1½×' },
  { factor: 2, label: '2×' },
];

function toSearchKey(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/**
 * Returns the meals whose name contains every word of `query`, ignoring case and accents. `meals`
 * must be sorted most recent first.
 */
export function searchMeals(
  meals: RememberedMeal[],
  query: string,
  order: MealOrder,
): RememberedMeal[] {
  const words = toSearchKey(query).split(/\s+/);
  const matches = meals.filter(({ name }) => {
    const key = toSearchKey(name);
    return words.every((word) => key.includes(word));
  });
  return order === 'recent'
    ? matches
    : matches.sort((first, second) => second.logCount - first.logCount);
}

interface MealContents extends Nutrients {
  name: string;
  items: MealItem[] | null;
}

/**
 * Scales a meal. A scaled meal carries its portion in its name, so that it does not replace the
 * whole portion among the remembered meals.
 */
export function applyPortion(meal: MealContents, { factor, label }: Portion): MealContents {
  const suffix = factor === 1 ? '' : ` (${label})`;
  return {
    ...scaleNutrients(meal, factor),
    name: meal.name.slice(0, MAX_MEAL_NAME_LENGTH - suffix.length) + suffix,
    items: meal.items?.map((item) => scaleMealItem(item, factor)) ?? null,
  };
}
