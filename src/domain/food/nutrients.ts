import { roundTo } from '../numbers/roundTo';

/** A macro that the user did not enter is null. */
export interface Macros {
  proteinG: number | null;
  carbsG: number | null;
  fatG: number | null;
}

export interface Nutrients extends Macros {
  kcal: number;
}

/** One food of a scanned meal. `p`, `c` and `f` are grams of protein, carbohydrate and fat. */
export interface MealItem {
  name: string;
  grams: number;
  kcal: number;
  p: number;
  c: number;
  f: number;
}

const FRACTION_DIGITS = 1;

/** Returns 4·P + 4·C + 9·F, or null when every macro is null. */
export function calculateKcal({ proteinG, carbsG, fatG }: Macros): number | null {
  if (proteinG === null && carbsG === null && fatG === null) return null;
  return roundTo(4 * (proteinG ?? 0) + 4 * (carbsG ?? 0) + 9 * (fatG ?? 0), FRACTION_DIGITS);
}

function scaleAmount(amount: number, factor: number): number {
  return factor === 1 ? amount : roundTo(amount * factor, FRACTION_DIGITS);
}

export function scaleNutrients(nutrients: Nutrients, factor: number): Nutrients {
  const scaleMacro = (grams: number | null): number | null =>
    grams === null ? null : scaleAmount(grams, factor);
  return {
    kcal: scaleAmount(nutrients.kcal, factor),
    proteinG: scaleMacro(nutrients.proteinG),
    carbsG: scaleMacro(nutrients.carbsG),
    fatG: scaleMacro(nutrients.fatG),
  };
}

export function scaleMealItem(item: MealItem, factor: number): MealItem {
  return {
    name: item.name,
    grams: scaleAmount(item.grams, factor),
    kcal: scaleAmount(item.kcal, factor),
    p: scaleAmount(item.p, factor),
    c: scaleAmount(item.c, factor),
    f: scaleAmount(item.f, factor),
  };
}

export function sumMealItems(items: MealItem[]): Record<keyof Nutrients, number> {
  const sumField = (key: 'kcal' | 'p' | 'c' | 'f'): number =>
    roundTo(
      items.reduce((total, item) => total + item[key], 0),
      FRACTION_DIGITS,
    );
  return {
    kcal: sumField('kcal'),
    proteinG: sumField('p'),
    carbsG: sumField('c'),
    fatG: sumField('f'),
  };
}
