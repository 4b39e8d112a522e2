import { act, fireEvent, screen } from '@testing-library/react-native';
import { seedMeal } from '../../../../test/support/foodFixtures';
import { renderApp } from '../../../../test/support/renderApp';
import { fillField, pressControl } from '../../../../test/support/userActions';
import { listMealsOnDate } from '../../../database/mealsRepository';

/** Returns a function that lists today's meals. */
async function openRepeatMeal(meal) {
  const { database } = await renderApp({
    seed: (journal) => seedMeal(journal, { localDate: '2027-01-10', ...meal }),
  });
  await pressControl('Repeat a meal');
  return () => listMealsOnDate(database, '2027-01-11');
}

test('a meal is repeated in two taps from Home', async () => {
  const listMeals = await openRepeatMeal();
  await pressControl(/^Porridge, /);
  expect(listMeals()).toMatchObject([{ name: 'Porridge', kcal: 370, localTime: '10:00' }]);
});

test('a double tap repeats once', async () => {
  const listMeals = await openRepeatMeal();
  const row = await screen.findByRole('button', { name: /^Porridge, / });
  await act(async () => {
    fireEvent.press(row);
    fireEvent.press(row);
  });
  expect(listMeals()).toHaveLength(1);
});

test('Undo removes the repeated meal', async () => {
  const listMeals = await openRepeatMeal();
  await pressControl(/^Porridge, /);
  await pressControl('Undo');
  expect(listMeals()).toEqual([]);
});

test('a portion scales the meal', async () => {
  const listMeals = await openRepeatMeal();
  await pressControl('1½×');
  await pressControl(/^Porridge, /);
  expect(listMeals()).toMatchObject([{ kcal: 555, proteinG: 45, carbsG: 60, fatG: 15 }]);
});

test('a portion past the limits of a meal is refused', async () => {
  const listMeals = await openRepeatMeal({ kcal: 6000 });
  await pressControl('2×');
  await pressControl(/^Porridge, /);
  expect(screen.getByText(/too large for one meal/)).toBeOnTheScreen();
  expect(listMeals()).toEqual([]);
});

test('a repeated scan does not share the photo', async () => {
  const listMeals = await openRepeatMeal({ source: 'scan', photoFileName: 'lunch' });
  await pressControl(/^Porridge, /);
  expect(listMeals()).toMatchObject([{ photoFileName: null }]);
});

test('a search without a match starts a new meal of that name', async () => {
  await openRepeatMeal();
  await fillField('Search meals', 'Pizza');
  await pressControl('Add a new meal');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Pizza');
});
