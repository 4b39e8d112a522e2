import { createTestJournal } from '../../test/support/createTestJournal';
import { seedMeal } from '../../test/support/foodFixtures';
import { listDailyNutrition, listRememberedMeals } from './mealsRepository';

const RANGE = { from: '2027-01-09', to: '2027-01-11' };
let database;

beforeEach(async () => {
  ({ database } = await createTestJournal());
});

test('daily totals have a row only for each day of the range with meals', () => {
  for (const localDate of ['2027-01-08', '2027-01-09', '2027-01-11', '2027-01-11']) {
    seedMeal(database, { localDate });
  }
  expect(listDailyNutrition(database, RANGE)).toEqual([
    { localDate: '2027-01-09', kcal: 370, proteinG: 30, carbsG: 40, fatG: 10 },
    { localDate: '2027-01-11', kcal: 740, proteinG: 60, carbsG: 80, fatG: 20 },
  ]);
});

test('a macro that no meal states has a null total', () => {
  seedMeal(database, { fatG: null });
  expect(listDailyNutrition(database, RANGE)[0].fatG).toBeNull();
});

test('a meal counts on its local date, whatever its instant', () => {
  seedMeal(database, {
    localDate: '2027-01-10',
    localTime: '22:30',
    at: Date.parse('2027-01-11T06:30Z'),
  });
  expect(listDailyNutrition(database, RANGE)[0].localDate).toBe('2027-01-10');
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
