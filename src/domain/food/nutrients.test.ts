import { calculateKcal, scaleMealItem, scaleNutrients, sumMealItems } from './nutrients';

const RICE = { name: 'Rice', grams: 180, kcal: 200, p: 4.1, c: 42, f: 0.1 };

test('a blank macro adds no calories', () => {
  expect(calculateKcal({ proteinG: 30, carbsG: null, fatG: null })).toBe(120);
});

test('calories are unknown without any macro', () => {
  expect(calculateKcal({ proteinG: null, carbsG: null, fatG: null })).toBeNull();
});

test('scaling keeps a blank macro blank', () => {
  const nutrients = { kcal: 300, proteinG: 15, carbsG: null, fatG: 0 };
  expect(scaleNutrients(nutrients, 0.5)).toEqual({
    kcal: 150,
    proteinG: 7.5,
    carbsG: null,
    fatG: 0,
  });
});

test('a factor of 1 does not round', () => {
  const nutrients = { kcal: 100.25, proteinG: 1.25, carbsG: 0.04, fatG: null };
  expect(scaleNutrients(nutrients, 1)).toEqual(nutrients);
});

test('scaling an item scales its weight too', () => {
  expect(scaleMealItem(RICE, 2)).toEqual({ ...RICE, grams: 360, kcal: 400, p: 8.2, c: 84, f: 0.2 });
});

test('item totals have no floating-point residue', () => {
  expect(sumMealItems([RICE, RICE, RICE])).toEqual({
    kcal: 600,
    proteinG: 12.3,
    carbsG: 126,
    fatG: 0.3,
  });
});
