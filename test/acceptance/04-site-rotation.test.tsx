import { screen } from '@testing-library/react-native';
import { findLastInjection } from '../../src/database/injectionsRepository';
import { seedInjection, seedProduct } from '../support/doseFixtures';
import { renderApp } from '../support/renderApp';
import { pressControl } from '../support/userActions';

async function openMapAfterLeftThighYesterday() {
  const app = await renderApp({
    seed(database) {
      seedProduct(database);
      seedInjection(database, { siteCode: 'thigh_l', localDate: '2027-01-10' });
    },
  });
  await pressControl('Doses', /tab/);
  return app;
}

test('the suggested site is another one that was never used', async () => {
  await openMapAfterLeftThighYesterday();
  expect(screen.getByRole('button', { name: /suggested next$/ })).toHaveAccessibleName(
    'Upper left abdomen, Never used, suggested next',
  );
});

test('picking the site of yesterday shows a warning', async () => {
  await openMapAfterLeftThighYesterday();
  await pressControl('Left thigh, Used yesterday');
  expect(
    screen.getByText('You used this site yesterday. Upper left abdomen is next in your rotation.'),
  ).toBeOnTheScreen();
});

test('the warning does not block the save', async () => {
  const { database } = await openMapAfterLeftThighYesterday();
  await pressControl('Left thigh, Used yesterday');
  await pressControl('Save dose');
  expect(findLastInjection(database, null)).toMatchObject({
    siteCode: 'thigh_l',
    localDate: '2027-01-11',
  });
});
