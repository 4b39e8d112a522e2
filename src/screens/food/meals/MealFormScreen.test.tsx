import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../../test/support/createTestServices';
import { seedMeal } from '../../../../test/support/foodFixtures';
import { renderApp } from '../../../../test/support/renderApp';
import { fillField, pressControl, startEntry } from '../../../../test/support/userActions';
import { listMealsOnDate } from '../../../database/mealsRepository';

const TODAY = '2027-01-11';
const SCAN = {
  source: 'scan',
  photoFileName: 'lunch',
  items: [{ name: 'Oats', grams: 90, kcal: 370, p: 30, c: 40, f: 10 }],
};

async function openMeal(meal, services) {
  const app = await renderApp({ services, seed: (database) => seedMeal(database, meal) });
  await pressControl('Food');
  await pressControl(/^Porridge, /);
  return app;
}

async function openScannedMeal() {
  const services = createTestServices();
  const bytes = new Uint8Array([1, 2, 3]);
  await services.photoStore.writePhoto(SCAN.photoFileName, { full: bytes, thumbnail: bytes });
  return openMeal(SCAN, services);
}

test('calories are calculated while the macros are typed', async () => {
  await renderApp();
  await pressControl('Add first meal');
  await fillField('Protein', '25');
  expect(screen.getByText('100')).toBeOnTheScreen();
});

test('typing a macro clears the error on blank calories', async () => {
  await renderApp();
  await pressControl('Add first meal');
  await pressControl('Save meal');
  const error = screen.getByText('Enter the calories, or at least one macro.');
  await fillField('Protein', '25');
  expect(error).not.toBeOnTheScreen();
});

test('a suggestion fills the form, which then asks before it is discarded', async () => {
  await renderApp({ seed: seedMeal });
  await startEntry('Meal');
  await pressControl('Porridge');
  await pressControl('Back');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Carbs')).toHaveDisplayValue('40');
});

test('a meal added from a past day is saved on that day', async () => {
  const { database } = await renderApp();
  await pressControl('Food');
  await pressControl(/9 January/);
  await pressControl('Add meal');
  await fillField('Name', 'Soup');
  await fillField('Calories', '200');
  await pressControl('Save meal');
  expect(listMealsOnDate(database, '2027-01-09')).toMatchObject([{ name: 'Soup' }]);
});

test.each([
  ['calculated calories follow', 370, 410],
  ['typed calories ignore', 400, 400],
])('%s an edited macro', async (_title, kcal, expected) => {
  const { database } = await openMeal({ kcal });
  await fillField('Protein', '40');
  await pressControl('Save meal');
  expect(listMealsOnDate(database, TODAY)).toMatchObject([{ kcal: expected }]);
});

test('a scanned meal shows its photo and items', async () => {
  await openScannedMeal();
  expect(await screen.findByLabelText('Photo of this meal')).toBeOnTheScreen();
  expect(screen.getByText('Oats')).toBeOnTheScreen();
});

test('editing a scanned meal keeps its photo and items', async () => {
  const { database } = await openScannedMeal();
  await fillField('Name', 'Breakfast');
  await pressControl('Save meal');
  expect(listMealsOnDate(database, TODAY)).toMatchObject([{ ...SCAN, name: 'Breakfast' }]);
});

test('deleting a scanned meal deletes its photo files', async () => {
  const { services } = await openScannedMeal();
  await pressControl('Delete meal');
  await pressControl('Delete');
  await screen.findByText('Meal deleted');
  expect(await services.photoStore.listFileNames()).toEqual([]);
});
