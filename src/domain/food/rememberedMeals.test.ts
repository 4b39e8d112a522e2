import { MAX_MEAL_NAME_LENGTH } from './meal';
import { applyPortion, searchMeals, WHOLE_PORTION } from './rememberedMeals';

const NUTRIENTS = { kcal: 400, proteinG: 20, carbsG: 50, fatG: null };
const HALF_PORTION = { factor: 0.5, label: '½×' };
const MEALS = [
  { ...NUTRIENTS, id: '1', name: 'Crème brûlée', logCount: 1 },
  { ...NUTRIENTS, id: '2', name: 'Chicken rice bowl', logCount: 5 },
  { ...NUTRIENTS, id: '3', name: '100% rye bread', logCount: 1 },
];

function searchIds(query, order = 'recent') {
  return searchMeals(MEALS, query, order).map(({ id }) => id);
}

test('a search ignores case and accents', () => {
  expect(searchIds('CREME')).toEqual(['1']);
});

test('a search matches its words in any order', () => {
  expect(searchIds(' bowl  chick')).toEqual(['2']);
});

test('a search has no wildcards', () => {
  expect(searchIds('%')).toEqual(['3']);
});

test('equally frequent meals stay most recent first', () => {
  expect(searchIds('', 'frequent')).toEqual(['2', '1', '3']);
});

test('a whole portion is an exact copy', () => {
  const meal = { ...NUTRIENTS, name: 'Soup', items: null };
  expect(applyPortion(meal, WHOLE_PORTION)).toEqual(meal);
});

test('another portion scales the totals and the items, and is named', () => {
  const items = [{ name: 'Leek', grams: 300, kcal: 400, p: 20, c: 50, f: 0 }];
  expect(applyPortion({ ...NUTRIENTS, name: 'Soup', items }, HALF_PORTION)).toMatchObject({
    name: 'Soup (½×)',
    kcal: 200,
    items: [{ grams: 150, kcal: 200 }],
  });
});

test('the portion suffix keeps a name within its limit', () => {
  const meal = { ...NUTRIENTS, name: 'a'.repeat(MAX_MEAL_NAME_LENGTH), items: null };
  expect(applyPortion(meal, HALF_PORTION).name).toHaveLength(MAX_MEAL_NAME_LENGTH);
});
