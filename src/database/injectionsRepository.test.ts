import fc from 'fast-check';
import { createTestJournal } from '../../test/support/createTestJournal';
import { seedInjection, seedProduct, VIAL } from '../../test/support/doseFixtures';
import { DOSE_UNITS } from '../domain/doses/doseUnits';
import { suggestSite } from '../domain/doses/rotation';
import { listStockAlerts } from '../domain/doses/stockStatus';
import {
  deleteInjection,
  findInjection,
  getLastSiteUses,
  insertInjectionsWithoutDeduction,
  isProductUnitInUse,
  listDoseHistory,
  listInjectionsInRange,
  saveInjection,
} from './injectionsRepository';
import { getProduct, setProductColumns } from './productsRepository';

let journal;
let database;
beforeEach(async () => {
  journal = await createTestJournal();
  database = journal.database;
});

const getStock = (productId = VIAL.id) => getProduct(database, productId).quantityOnHand;

function importInjection(dose) {
  const timestamp = { at: 0, localDate: '2026-05-01', localTime: '09:00' };
  const entry = { id: 'imported', ...timestamp, dose, unit: 'mg', siteCode: null, notes: '' };
  insertInjectionsWithoutDeduction(database, VIAL, [entry]);
  return findInjection(database, entry.id);
}

describe('logging', () => {
  test('a dose above the stock leaves 0', () => {
    seedProduct(database, { quantityOnHand: 1 });
    seedInjection(database, { dose: 2.5 });
    expect(getStock()).toBe(0);
  });

  test('seven doses of 0.1 from 1 leave exactly the threshold of 0.3, which is low', () => {
    seedProduct(database, { quantityOnHand: 1, reorderAt: 0.3 });
    for (let count = 0; count < 7; count += 1) seedInjection(database, { dose: 0.1 });
    expect(getStock()).toBe(0.3);
    expect(listStockAlerts(getProduct(database, VIAL.id), '2027-01-11')).toEqual(['low']);
  });

  test('250 mcg from 5 mg leave 4.75 mg', () => {
    seedProduct(database, { quantityOnHand: 5 });
    seedInjection(database, { dose: 250, unit: 'mcg' });
    expect(getStock()).toBe(4.75);
  });

  test('10 syringe units of a 5 mg vial with 2 ml deduct 0.25 mg', () => {
    seedProduct(database, { strength: 5, volumeMl: 2 });
    const { id } = seedInjection(database, { dose: 10, unit: 'units' });
    expect(findInjection(database, id).deductedQuantity).toBe(0.25);
  });

  test('two products logged in the same instant are both deducted, at different sites', () => {
    for (const id of ['first', 'second']) {
      seedProduct(database, { id });
      const siteCode = suggestSite(getLastSiteUses(database), []);
      seedInjection(database, { productId: id, siteCode });
    }
    expect([getStock('first'), getStock('second')]).toEqual([7.5, 7.5]);
    expect(Object.keys(getLastSiteUses(database))).toEqual(['abd_ul', 'abd_ur']);
  });

  test('an imported dose deducts nothing', () => {
    seedProduct(database);
    expect(importInjection(2.5)).toMatchObject({ convertedDose: 2.5, deductedQuantity: 0 });
    expect(getStock()).toBe(10);
  });
});

describe('editing', () => {
  test('a new amount changes the stock by the difference', () => {
    seedProduct(database);
    const entry = seedInjection(database, { dose: 2.5 });
    saveInjection(database, { ...entry, dose: 1 });
    expect(getStock()).toBe(9);
  });

  test('a later volume does not change a dose whose notes are edited', () => {
    seedProduct(database, { strength: 5, volumeMl: 2 });
    const entry = seedInjection(database, { dose: 10, unit: 'units' });
    setProductColumns(database, VIAL.id, { volumeMl: 1 });
    saveInjection(database, { ...entry, notes: 'Stung' });
    expect(findInjection(database, entry.id).convertedDose).toBe(0.25);
    expect(getStock()).toBe(9.75);
  });

  test('a corrected volume dose keeps the concentration at which it was logged', () => {
    seedProduct(database, { strength: 5, volumeMl: 2 });
    const entry = seedInjection(database, { dose: 10, unit: 'units' });
    setProductColumns(database, VIAL.id, { volumeMl: 1 });
    saveInjection(database, { ...entry, dose: 20 });
    expect(getStock()).toBe(9.5);
  });

  test('new notes on a dose that exceeded the stock take nothing from a restock', () => {
    seedProduct(database, { quantityOnHand: 1 });
    const entry = seedInjection(database, { dose: 2.5 });
    setProductColumns(database, VIAL.id, { quantityOnHand: 10 });
    saveInjection(database, { ...entry, notes: 'Stung' });
    expect(getStock()).toBe(10);
  });

  test('lowering an imported dose takes nothing from the current stock', () => {
    seedProduct(database);
    saveInjection(database, { ...importInjection(5), dose: 2.5 });
    expect(getStock()).toBe(10);
  });

  test('another product restores the first and reduces the second', () => {
    seedProduct(database);
    seedProduct(database, { id: 'other' });
    saveInjection(database, { ...seedInjection(database), productId: 'other' });
    expect([getStock(), getStock('other')]).toEqual([10, 7.5]);
  });

  test('a failed move to another product changes neither stock', () => {
    seedProduct(database);
    seedProduct(database, { id: 'other' });
    const entry = { ...seedInjection(database), productId: 'other' };
    database.run(
      "CREATE TRIGGER failWrite BEFORE UPDATE ON injections BEGIN SELECT RAISE(ABORT, 'failed'); END",
    );
    expect(() => journal.write((transaction) => saveInjection(transaction, entry))).toThrow();
    expect([getStock(), getStock('other')]).toEqual([7.5, 10]);
  });
});

describe('deleting', () => {
  test('restores what was deducted, not the dose', () => {
    seedProduct(database, { quantityOnHand: 1 });
    deleteInjection(database, seedInjection(database, { dose: 2.5 }).id);
    expect(getStock()).toBe(1);
  });

  test('a second deletion restores nothing more', () => {
    seedProduct(database);
    const { id } = seedInjection(database);
    deleteInjection(database, id);
    deleteInjection(database, id);
    expect(getStock()).toBe(10);
  });
});

describe('reading', () => {
  beforeEach(() => {
    seedProduct(database);
    seedProduct(database, { id: 'other' });
  });

  test('the history of one product is newest first', () => {
    seedInjection(database, { id: 'newer', localDate: '2027-01-09' });
    seedInjection(database, { id: 'older', localDate: '2027-01-02' });
    seedInjection(database, { productId: 'other' });
    expect(listDoseHistory(database, 10, VIAL.id).map(({ id }) => id)).toEqual(['newer', 'older']);
  });

  test('a range includes both of its ends', () => {
    const dates = ['2027-01-01', '2027-01-02', '2027-01-03', '2027-01-04'];
    dates.forEach((localDate) => seedInjection(database, { localDate }));
    const found = listInjectionsInRange(database, { from: dates[1], to: dates[2] }, null);
    expect(found.map(({ localDate }) => localDate)).toEqual([dates[1], dates[2]]);
  });

  test('the site uses before a dose exclude that dose and later ones', () => {
    seedInjection(database, { localDate: '2027-01-01' });
    const dose = seedInjection(database, { localDate: '2027-01-05' });
    seedInjection(database, { localDate: '2027-01-09' });
    expect(getLastSiteUses(database, dose).thigh_l.localDate).toBe('2027-01-01');
  });

  test('only a dose that stores a quantity fixes the unit of its product', () => {
    seedInjection(database, { unit: 'mg' });
    seedInjection(database, { productId: 'other', unit: 'IU' });
    expect(isProductUnitInUse(database, VIAL.id)).toBe(true);
    expect(isProductUnitInUse(database, 'other')).toBe(false);
  });
});

describe('any sequence of log, edit and delete', () => {
  const quantity = fc.integer({ min: 1, max: 20_000 }).map((thousandths) => thousandths / 1000);
  // With few ids, a save is often an edit and a deletion often finds its dose.
  const id = fc.constantFrom('a', 'b', 'c', 'd', 'e');
  const save = fc.record({
    id,
    productId: fc.constantFrom('vial', 'capsule'),
    dose: quantity,
    unit: fc.constantFrom(...DOSE_UNITS),
    manualDeduction: quantity,
  });
  const steps = fc.array(fc.oneof(save, save, fc.record({ deletedId: id })), { maxLength: 25 });
  const getStocks = () => [getStock('vial'), getStock('capsule')];
  const timestamp = { at: 0, localDate: '2027-01-10', localTime: '09:00' };

  function runStep({ deletedId, manualDeduction, ...dose }) {
    if (deletedId) deleteInjection(database, deletedId);
    else saveInjection(database, { ...timestamp, ...dose, notes: '' }, manualDeduction);
  }

  test('keeps the stock at 0 or more, and deleting every dose restores the start', () => {
    seedProduct(database, { id: 'vial', strength: 5, volumeMl: 3 });
    seedProduct(database, { id: 'capsule', form: 'capsule', strength: 0.7 });
    const property = fc.property(quantity, steps, (quantityOnHand, sequence) => {
      setProductColumns(database, 'vial', { quantityOnHand });
      setProductColumns(database, 'capsule', { quantityOnHand });
      for (const step of sequence) {
        runStep(step);
        expect(Math.min(...getStocks())).toBeGreaterThanOrEqual(0);
      }
      listDoseHistory(database, 10, null).forEach((dose) => deleteInjection(database, dose.id));
      expect(getStocks()).toEqual([quantityOnHand, quantityOnHand]);
    });
    fc.assert(property, { seed: 1 });
  });
});
