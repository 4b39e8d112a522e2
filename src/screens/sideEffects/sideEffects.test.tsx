import { screen } from '@testing-library/react-native';
import { seedInjection, seedProduct } from '../../../test/support/doseFixtures';
import { seedSideEffect } from '../../../test/support/foodFixtures';
import { renderApp } from '../../../test/support/renderApp';
import { fillField, openModule, pressControl, startEntry } from '../../../test/support/userActions';

/** Three weekly pen doses and one vial dose. Nausea follows both 5 mg doses by 26 hours. */
function seedPatterns(database) {
  seedProduct(database, { id: 'pen', name: 'Tirzepatide' });
  seedProduct(database);
  seedInjection(database, { productId: 'pen', localDate: '2026-12-21', dose: 2.5 });
  seedInjection(database, { productId: 'pen', localDate: '2026-12-28', dose: 5 });
  seedInjection(database, { productId: 'pen', localDate: '2027-01-04', dose: 5 });
  seedInjection(database, { localDate: '2027-01-09', dose: 0.25 });
  seedSideEffect(database, { localDate: '2026-12-29', localTime: '11:00' });
  seedSideEffect(database, { localDate: '2027-01-05', localTime: '11:00' });
  seedSideEffect(database, { localDate: '2027-01-02', symptom: 'Headache' });
}

async function openPatterns(seed = seedPatterns) {
  await renderApp({ seed });
  await openModule('Side effects');
  await pressControl('Patterns');
}

test('a saved side effect shows in the history', async () => {
  await renderApp();
  await openModule('Side effects');
  await pressControl('Add first side effect');
  await pressControl('Nausea');
  await pressControl('3, Moderate');
  await fillField('Duration', '90');
  await pressControl('Save side effect');
  expect(
    await screen.findByRole('button', { name: 'Nausea, 10:00 · 1h 30m, severity 3 of 5' }),
  ).toBeOnTheScreen();
});

test('a typed symptom is offered the next time', async () => {
  await renderApp();
  await startEntry('Side effect');
  await fillField('Symptom', 'Hiccups');
  await pressControl('1, Slight');
  await pressControl('Save side effect');
  await startEntry('Side effect');
  expect(await screen.findByRole('radio', { name: 'Hiccups' })).toBeOnTheScreen();
});

test('patterns state each product with its denominator', async () => {
  await openPatterns();
  expect(screen.getByText('after 2 of 3 doses')).toBeOnTheScreen();
});

test('patterns name the most frequent time since the dose', async () => {
  await openPatterns();
  expect(screen.getByText('Most often 24 to 48 hours after: 2 of 3 doses.')).toBeOnTheScreen();
});

test('patterns split a product by dose size', async () => {
  await openPatterns();
  expect(screen.getByText('after 2 of 2 doses')).toBeOnTheScreen();
});

test('another product can be chosen', async () => {
  await openPatterns();
  await pressControl(/^Product: /);
  await pressControl('BPC-157');
  expect(screen.getByText('Not logged after any of these doses.')).toBeOnTheScreen();
});

test('another symptom can be chosen', async () => {
  await openPatterns();
  await pressControl('Headache · 1');
  expect(screen.getByText('0 of 1 entry had a dose in the 48 hours before.')).toBeOnTheScreen();
});

test('without doses, patterns say so', async () => {
  await openPatterns(seedSideEffect);
  expect(screen.getByText('No doses in this period to compare with.')).toBeOnTheScreen();
});
