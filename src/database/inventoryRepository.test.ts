import { createTestJournal } from '../../test/support/createTestJournal';
import { seedProduct } from '../../test/support/doseFixtures';
import { DAILY, seedSchedule, seedTakenOccurrence } from '../../test/support/scheduleFixtures';
import { getInventoryItem, listInventory } from './inventoryRepository';

let database;
beforeEach(async () => {
  ({ database } = await createTestJournal());
});

const getForecast = () => getInventoryItem(database, 'vial', '2027-01-11').forecast;

test.each([
  ['whole doses', 11, {}, { dosesLeft: 4, lastsUntil: '2027-02-01' }],
  ['less than one dose', 2, {}, { dosesLeft: 0, lastsUntil: null }],
  ['exact decimals', 0.3, { dose: 0.1 }, { dosesLeft: 3, lastsUntil: '2027-01-25' }],
  ['another unit', 0.5, { dose: 250, unit: 'mcg' }, { dosesLeft: 2, lastsUntil: '2027-01-18' }],
  [
    'a dose change',
    10,
    { doseChanges: [{ startsOn: '2027-01-25', dose: 5 }] },
    { dosesLeft: 3, lastsUntil: '2027-01-25' },
  ],
  [
    'off weeks',
    5,
    { cycle: { onWeeks: 1, offWeeks: 2 } },
    { dosesLeft: 2, lastsUntil: '2027-02-01' },
  ],
  ['an earlier end', 10, { endsOn: '2027-01-18' }, { dosesLeft: 4, lastsUntil: null }],
  ['years of stock', 25_000, { recurrence: DAILY }, { dosesLeft: 10_000, lastsUntil: null }],
  ['a pause', 10, { isPaused: true }, null],
  ['a unit that does not convert', 10, { unit: 'IU' }, null],
])('the forecast handles %s', (_name, quantityOnHand, overrides, expected) => {
  seedProduct(database, { quantityOnHand });
  seedSchedule(database, overrides);
  expect(getForecast()).toEqual(expected);
});

test('a product without a schedule has no forecast', () => {
  seedProduct(database);
  expect(getForecast()).toBeNull();
});

test('taking a dose does not move the run-out date', () => {
  seedProduct(database);
  seedSchedule(database);
  seedTakenOccurrence(database, '2027-01-11T08:00');
  expect(getForecast()).toEqual({ dosesLeft: 3, lastsUntil: '2027-02-01' });
});

test('two schedules share the stock in time order', () => {
  seedProduct(database);
  seedSchedule(database);
  seedSchedule(database, { scheduleId: 'evening', time: '20:00', dose: 5 });
  expect(getForecast()).toEqual({ dosesLeft: 3, lastsUntil: '2027-01-18' });
});

test('a product with an alert is listed first', () => {
  seedProduct(database);
  seedProduct(database, { id: 'low', name: 'Zinc', reorderAt: 10 });
  const names = listInventory(database, '2027-01-11').map(({ product }) => product.name);
  expect(names).toEqual(['Zinc', 'BPC-157']);
});

test('an overdue dose that Home still asks for uses up stock', () => {
  seedProduct(database, { quantityOnHand: 5 });
  seedSchedule(database, {
    startsOn: '2027-01-08',
    recurrence: { kind: 'weekdays', weekdays: [5] },
  });
  expect(getForecast()).toEqual({ dosesLeft: 2, lastsUntil: '2027-01-15' });
});
