import { screen } from '@testing-library/react-native';
import { seedInjection, seedProduct } from '../../../../test/support/doseFixtures';
import { renderApp } from '../../../../test/support/renderApp';
import {
  DAILY,
  seedSchedule,
  seedTakenOccurrence,
} from '../../../../test/support/scheduleFixtures';
import { backgroundApp, pressControl } from '../../../../test/support/userActions';
import { listInjectionsInRange } from '../../../database/injectionsRepository';
import { getProduct } from '../../../database/productsRepository';
import { SITE_CODES } from '../../../domain/doses/sites';
import { MS_PER_DAY } from '../../../domain/time/localDate';

function renderSchedule({ product, schedule, seed, settings } = {}) {
  return renderApp({
    settings,
    seed(database) {
      seedProduct(database, product);
      seedSchedule(database, schedule);
      seed?.(database);
    },
  });
}

function seedSecondProduct(database) {
  seedProduct(database, { id: 'pen', name: 'Tirzepatide' });
  seedSchedule(database, { scheduleId: 'second', productId: 'pen', dose: 5 });
}

const listDoses = (database) =>
  listInjectionsInRange(database, { from: '2027-01-01', to: '2027-01-31' }, null);

test('a product without a schedule leads to the schedule form', async () => {
  await renderApp({ seed: seedProduct });
  await pressControl('Add schedule');
  expect(screen.getByRole('button', { name: 'Product: BPC-157' })).toBeOnTheScreen();
});

test('one tap logs the scheduled dose at the site that the card shows', async () => {
  const { database } = await renderSchedule();
  expect(screen.getByText('Next site Upper left abdomen')).toBeOnTheScreen();
  await pressControl('Log dose');
  expect(listDoses(database)).toMatchObject([
    { dose: 2.5, siteCode: 'abd_ul', localTime: '10:00', scheduledFor: '2027-01-11T08:00' },
  ]);
});

test('the card names the last site', async () => {
  await renderSchedule({
    seed: (database) => seedInjection(database, { localDate: '2027-01-08' }),
  });
  expect(screen.getByText('Last: Left thigh · Fri')).toBeOnTheScreen();
});

test('Undo restores the stock and the due dose', async () => {
  const { database } = await renderSchedule();
  await pressControl('Log dose');
  await pressControl('Undo');
  expect(getProduct(database, 'vial').quantityOnHand).toBe(10);
  expect(screen.getByText('Due today · 08:00')).toBeOnTheScreen();
});

test('a double tap on Log dose records one dose, even when another is due', async () => {
  const { database } = await renderSchedule({ seed: seedSecondProduct });
  await pressControl('Log dose');
  await pressControl('Log dose');
  expect(listDoses(database)).toHaveLength(1);
});

test('two products due together are both deducted, at different sites', async () => {
  const { database } = await renderSchedule({ seed: seedSecondProduct });
  await pressControl('Log Tirzepatide');
  await pressControl('Log dose');
  expect(getProduct(database, 'vial').quantityOnHand).toBe(7.5);
  expect(getProduct(database, 'pen').quantityOnHand).toBe(5);
  expect(new Set(listDoses(database).map(({ siteCode }) => siteCode)).size).toBe(2);
});

test('a second due dose is logged at the site that its row shows', async () => {
  const { database } = await renderSchedule({ seed: seedSecondProduct });
  expect(screen.getByText(/08:00 · 5 mg.Upper right abdomen$/s)).toBeOnTheScreen();
  await pressControl('Log Tirzepatide');
  expect(listDoses(database)).toMatchObject([{ siteCode: 'abd_ur' }]);
});

test('a long list of due doses is collapsed until the user asks for more', async () => {
  await renderSchedule({
    seed(database) {
      for (const hour of [10, 11, 12, 13, 14, 15]) {
        seedSchedule(database, { scheduleId: `at-${hour}`, time: `${hour}:00` });
      }
    },
  });
  await pressControl('Show 2 more');
  expect(screen.getAllByRole('button', { name: 'Log BPC-157' })).toHaveLength(6);
});

test('Skip moves on to the next dose and logs nothing', async () => {
  const { database } = await renderSchedule();
  await pressControl('Skip');
  expect(screen.getByText('Mon 18 Jan · 08:00')).toBeOnTheScreen();
  expect(listDoses(database)).toEqual([]);
});

test('a capsule is logged without a site', async () => {
  const { database } = await renderSchedule({
    product: { form: 'capsule' },
    schedule: { dose: 1, unit: 'capsules' },
  });
  await pressControl('Log dose');
  expect(listDoses(database)).toMatchObject([{ siteCode: null }]);
});

test.each([
  ['the unit no longer converts', { schedule: { unit: 'units' } }],
  ['every site is switched off', { settings: { disabledSites: [...SITE_CODES] } }],
])('Log dose opens the form when %s', async (_name, options) => {
  await renderSchedule(options);
  await pressControl('Log dose');
  expect(screen.getByRole('button', { name: 'Save dose' })).toBeOnTheScreen();
});

test("on Tuesday, Monday's dose is overdue and one tap fulfils it", async () => {
  const { services, database } = await renderSchedule();
  await backgroundApp(services, MS_PER_DAY);
  expect(screen.getByText('Overdue · Yesterday')).toBeOnTheScreen();
  await pressControl('Log dose');
  expect(listDoses(database)).toMatchObject([
    { localDate: '2027-01-12', scheduledFor: '2027-01-11T08:00' },
  ]);
});

test("past midnight, the card asks for the new day's dose", async () => {
  const { services } = await renderSchedule({
    schedule: { recurrence: DAILY },
    seed: (database) => seedTakenOccurrence(database, '2027-01-11T08:00'),
  });
  expect(screen.getByText('All done for today')).toBeOnTheScreen();
  await backgroundApp(services, MS_PER_DAY);
  expect(screen.getByText('Due today · 08:00')).toBeOnTheScreen();
});
