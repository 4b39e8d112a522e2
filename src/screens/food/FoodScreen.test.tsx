import { screen } from '@testing-library/react-native';
import { seedMeal } from '../../../test/support/foodFixtures';
import { renderApp } from '../../../test/support/renderApp';
import { backgroundApp, pressControl } from '../../../test/support/userActions';
import { MS_PER_DAY } from '../../domain/time/localDate';

async function openFood(meal) {
  const app = await renderApp({ seed: (database) => seedMeal(database, meal) });
  await pressControl('Food');
  return app;
}

test('the ring shows the calories left', async () => {
  await openFood({ kcal: 500 });
  expect(screen.getByText('1,500')).toBeOnTheScreen();
  expect(screen.getByText('kcal left')).toBeOnTheScreen();
});

test('past the goal, the ring shows the excess', async () => {
  await openFood({ kcal: 2150 });
  expect(screen.getByText('150')).toBeOnTheScreen();
  expect(screen.getByText('kcal over')).toBeOnTheScreen();
});

test('the week strip opens an earlier day', async () => {
  await openFood({ localDate: '2027-01-09' });
  await pressControl(/9 January, 370 kcal$/);
  expect(screen.getByText('Porridge')).toBeOnTheScreen();
});

test('the date picker opens any past day', async () => {
  const { services } = await openFood({ localDate: '2025-03-02' });
  services.dateTimePicker.open.mockResolvedValueOnce('2025-03-02');
  await pressControl('Choose a day');
  expect(screen.getByText('Porridge')).toBeOnTheScreen();
});

test('changing tabs returns to today', async () => {
  await openFood();
  await pressControl(/9 January/);
  await pressControl('Home');
  await pressControl('Food');
  expect(screen.getByRole('radio', { name: /11 January/ })).toBeChecked();
});

test('the day rolls over at midnight', async () => {
  const { services } = await openFood();
  await backgroundApp(services, MS_PER_DAY);
  expect(screen.getByRole('radio', { name: /12 January, no meals/ })).toBeChecked();
});
