import { createTestJournal } from '../../test/support/createTestJournal';
import { seedInjection, seedProduct, VIAL } from '../../test/support/doseFixtures';
import { seedSchedule } from '../../test/support/scheduleFixtures';
import { listDoseHistory } from './injectionsRepository';
import { listOpenOccurrences } from './occurrencesRepository';
import {
  adjustStock,
  deleteProduct,
  getProduct,
  listActiveProducts,
  updateProduct,
} from './productsRepository';

const NOW = { at: 1, localDate: '2027-01-11', localTime: '10:00' };

let database;
beforeEach(async () => {
  ({ database } = await createTestJournal());
});

test('products are ordered by name, whatever its case', () => {
  ['beta', 'Gamma', 'Alpha'].forEach((name) => seedProduct(database, { id: name, name }));
  expect(listActiveProducts(database).map(({ name }) => name)).toEqual(['Alpha', 'beta', 'Gamma']);
});

test('discarding 30 of 33 leaves 3 and records no dose', () => {
  seedProduct(database, { quantityOnHand: 33 });
  adjustStock(database, VIAL.id, 'discard', 30);
  expect(getProduct(database, VIAL.id).quantityOnHand).toBe(3);
  expect(listDoseHistory(database, 1, null)).toEqual([]);
});

test('a restock adds exactly and fills the stock bar', () => {
  seedProduct(database, { quantityOnHand: 10 });
  adjustStock(database, VIAL.id, 'recount', 0.1);
  adjustStock(database, VIAL.id, 'restock', 0.2);
  expect(getProduct(database, VIAL.id)).toMatchObject({
    quantityOnHand: 0.3,
    restockedQuantity: 0.3,
  });
});

test('an edit that leaves the quantity untouched keeps a dose logged meanwhile', () => {
  const original = seedProduct(database, { quantityOnHand: 10 });
  seedInjection(database, { dose: 2.5 });
  updateProduct(database, original, { ...VIAL, name: 'Renamed' });
  expect(getProduct(database, VIAL.id)).toMatchObject({ name: 'Renamed', quantityOnHand: 7.5 });
});

describe('a deleted product', () => {
  beforeEach(() => {
    seedProduct(database);
    seedSchedule(database);
    seedInjection(database);
    deleteProduct(database, VIAL.id, NOW);
  });

  test('leaves the inventory', () => {
    expect(listActiveProducts(database)).toEqual([]);
  });

  test('keeps its history readable', () => {
    expect(listDoseHistory(database, 1, null)[0].product.name).toBe(VIAL.name);
  });

  test('has no more occurrences to remind of', () => {
    expect(listOpenOccurrences(database, NOW.localDate, 1)).toEqual([]);
  });
});
