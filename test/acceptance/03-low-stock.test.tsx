import { screen } from '@testing-library/react-native';
import { logDose, openInventory } from '../support/doseActions';
import { seedProduct } from '../support/doseFixtures';
import { renderApp } from '../support/renderApp';

beforeEach(() =>
  renderApp({ seed: (database) => seedProduct(database, { quantityOnHand: 4, reorderAt: 3 }) }),
);

test('a dose that crosses the threshold raises an alert on Home', async () => {
  expect(screen.queryByText('BPC-157 is running low')).not.toBeOnTheScreen();
  await logDose('1.5');
  expect(await screen.findByText('BPC-157 is running low')).toBeOnTheScreen();
});

test('the inventory marks the product as low', async () => {
  await logDose('1.5');
  await openInventory();
  expect(
    await screen.findByRole('button', { name: 'BPC-157, 2.5 mg left, Low' }),
  ).toBeOnTheScreen();
});
