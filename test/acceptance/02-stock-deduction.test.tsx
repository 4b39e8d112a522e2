import { screen } from '@testing-library/react-native';
import { logDose, openDoseHistory, openInventory } from '../support/doseActions';
import { seedProduct } from '../support/doseFixtures';
import { renderApp } from '../support/renderApp';
import { pressControl } from '../support/userActions';

async function logDoseFromTenMilligrams() {
  await renderApp({ seed: (database) => seedProduct(database, { quantityOnHand: 10 }) });
  await logDose('2.5');
}

test('a 2.5 mg dose takes a stock of 10 mg to 7.5', async () => {
  await logDoseFromTenMilligrams();
  await openInventory();
  expect(await screen.findByRole('button', { name: 'BPC-157, 7.5 mg left' })).toBeOnTheScreen();
});

test('deleting the dose returns the stock to 10', async () => {
  await logDoseFromTenMilligrams();
  await openDoseHistory();
  await pressControl(/^BPC-157, .*2\.5 mg$/);
  await pressControl('Delete dose');
  await pressControl('Delete');
  await pressControl('Inventory');
  expect(await screen.findByRole('button', { name: 'BPC-157, 10 mg left' })).toBeOnTheScreen();
});
