import { createTestJournal } from '../../test/support/createTestJournal';
import { seedMeal } from '../../test/support/foodFixtures';
import { createSeries } from '../../test/support/trendsFixtures';
import { findNutrientTotals, getNutrientSeries, listRememberedMeals } from './mealsRepository';

const RANGE = { from: '2027-01-09', to: '2027-01-11' };
let database;

beforeEach(async () => {
  ({ database } = await createTestJournal());
});

test('daily totals have a point only for each day of the range with meals', () => {
  for (const localDate of ['2027-01-08', '2027-01-09', '2027-01-11', '2027-01-11']) {
    seedMeal(database, { localDate });
  }
  expect(getNutrientSeries(database, 'kcal', RANGE)).toEqual(
    createSeries({ '2027-01-09': 370, '2027-01-11': 740 }),
  );
});

test('a macro that no meal states has a null total', () => {
  seedMeal(database, { fatG: null });
  expect(findNutrientTotals(database, '2027-01-11')).toEqual({
    kcal: 370,
    proteinG: 30,
    carbsG: 40,
    fatG: null,
  });
});

test('a meal counts on its local date, whatever its instant', () => {
  seedMeal(database, {
    localDate: '2027-01-10',
    localTime: '22:30',
    at: Date.parse('2027-01-11T06:30Z'),
  });
  expect(getNutrientSeries(database, 'kcal', RANGE)).toEqual(createSeries({ '2027-01-10': 370 }));
});

test('each name is remembered once, with its latest values, most recent first', () => {
  seedMeal(database, { localDate: '2027-01-10', name: 'Porridge', kcal: 300 });
  seedMeal(database, { localDate: '2027-01-08', name: 'porridge', kcal: 500 });
  seedMeal(database, { localDate: '2027-01-09', name: 'Soup' });
  expect(listRememberedMeals(database)).toMatchObject([
    { name: 'Porridge', kcal: 300, logCount: 2 },
    { name: 'Soup', logCount: 1 },
  ]);
});
