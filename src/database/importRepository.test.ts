import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { seedDemoJournal } from '../../dev/demo/seedDemoJournal';
import { createTestJournal } from '../../test/support/createTestJournal';
import { readCsvFixture } from '../../test/support/csvFixtures';
import { seedInjection, seedProduct } from '../../test/support/doseFixtures';
import { TEST_TIME_ZONE } from '../../test/support/testClock';
import { createTestFormatter } from '../../test/support/testLocale';
import { parseImportFile } from '../domain/import/parseImportFile';
import { validateEntries } from '../domain/import/validateEntries';
import { createTimestamp } from '../domain/time/timestamp';
import { exportModule } from './exportRepository';
import { importFile, previewImport } from './importRepository';
import { listActiveProducts, setProductColumns, updateProduct } from './productsRepository';
import { injections } from './schema/doses';
import { meals, waterLogs } from './schema/food';
import { bodyMetrics } from './schema/progress';

const NOW = createTimestamp('2027-01-11', '10:00', TEST_TIME_ZONE);
const DOSE_HEADER = 'Date,Time,Product,Dose,Unit\n';

let journal;
beforeEach(async () => {
  journal = await createTestJournal();
});

const validateText = (text) => validateEntries(parseImportFile(text), NOW, TEST_TIME_ZONE);
const listRows = (table) => journal.database.select().from(table).all();
const importText = (text) =>
  journal.write((database) => importFile(database, validateText(text), NOW.at, randomUUID));

test('a preview counts the records and their dates, and writes nothing', () => {
  expect(previewImport(journal.database, validateText(readCsvFixture('shotsy-us')))).toMatchObject({
    newRecordCount: 8,
    dateRange: { from: '2025-09-04', to: '2025-09-18' },
  });
  expect(listRows(injections)).toEqual([]);
});

test('a new product has no stock and no threshold', () => {
  importText(readCsvFixture('shotsy-us'));
  expect(listActiveProducts(journal.database)).toMatchObject([
    { name: 'Mounjaro', unit: 'mg', quantityOnHand: 0, reorderAt: null },
  ]);
});

test('a dose joins the product of its name and deducts no stock', () => {
  const product = seedProduct(journal.database);
  importText(`${DOSE_HEADER}2026-05-01,08:00,bpc 157,250,mcg`);
  expect(listRows(injections)).toMatchObject([
    { productId: product.id, convertedDose: 0.25, deductedQuantity: 0 },
  ]);
  expect(listActiveProducts(journal.database)).toEqual([product]);
});

test('a dose is added once when two products have its name', () => {
  seedProduct(journal.database);
  seedProduct(journal.database, { id: 'second-vial' });
  importText(`${DOSE_HEADER}2026-05-01,08:00,BPC-157,1,mg`);
  expect(listRows(injections)).toHaveLength(1);
});

test('a failure after the doses and weights leaves the journal unchanged', () => {
  journal.connection.execute('DROP TABLE meals', []);
  journal.connection.execute('CREATE TABLE meals (localDate text)', []);
  expect(() => importText(readCsvFixture('shotsy-us'))).toThrow();
  expect([
    listRows(injections),
    listRows(bodyMetrics),
    listActiveProducts(journal.database),
  ]).toEqual([[], [], []]);
});

describe('duplicates', () => {
  test.each(['shotsy-us', 'shotsy-uk', 'shotsy-localized', 'scale'])(
    'a second import of %s adds nothing',
    (name) => {
      const { newRecordCount } = importText(readCsvFixture(name));
      expect(importText(readCsvFixture(name))).toMatchObject({
        newRecordCount: 0,
        newProducts: [],
        duplicateCount: newRecordCount,
      });
    },
  );

  test.each([
    ['doses', 'kg'],
    ['weight', 'kg'],
    ['weight', 'lb'],
  ])('the journal’s own %s export (%s) adds nothing', (module, weightUnit) => {
    seedDemoJournal(journal.database, {
      now: NOW,
      timeZone: TEST_TIME_ZONE,
      dayCount: 90,
      seed: 3,
    });
    const text = exportModule(journal.database, module, createTestFormatter({ weightUnit }));
    expect(importText(text)).toMatchObject({
      newRecordCount: 0,
      duplicateCount: parseImportFile(text)[module === 'doses' ? 'injections' : 'weights'].length,
    });
  });

  test('any file adds nothing the second time, whatever the journal held', () => {
    const row = fc
      .tuple(
        fc.constantFrom('', '11:00', '11:30', '12:00', '12:45', '13:30'),
        fc.constantFrom(80, 81),
      )
      .map(([time, weight]) => `2026-05-01,${time},${weight}`);
    const text = fc
      .array(row, { minLength: 1, maxLength: 6 })
      .map((rows) => `Date,Time,Weight (kg)\n${rows.join('\n')}`);
    fc.assert(
      fc.property(text, text, (earlierText, laterText) => {
        journal.database.delete(bodyMetrics).run();
        importText(earlierText);
        importText(laterText);
        expect(importText(laterText).newRecordCount).toBe(0);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test.each([
    ['09:20,BPC-157,2.5,mg', 0],
    [',BPC-157,2.5,mg', 0],
    ['09:00,BPC-157,2500,mcg', 0],
    ['09:00,BPC-157,2.5,mcg', 1],
    ['21:00,BPC-157,2.5,mg', 1],
    ['09:00,BPC-157,5,mg', 1],
    ['09:00,TB-500,2.5,mg', 1],
  ])('beside 2.5 mg of BPC-157 at 09:00, the row %s adds %d', (row, expectedCount) => {
    seedProduct(journal.database);
    seedInjection(journal.database);
    expect(importText(`${DOSE_HEADER}2027-01-10,${row}`).newRecordCount).toBe(expectedCount);
  });

  test('a dose in mg is a duplicate of the same amount logged in syringe units', () => {
    seedProduct(journal.database, { strength: 5, volumeMl: 2 });
    seedInjection(journal.database, { dose: 10, unit: 'units' });
    expect(importText(`${DOSE_HEADER}2027-01-10,09:00,BPC-157,0.25,mg`).newRecordCount).toBe(0);
  });

  test('the dose of a deleted product does not bring the product back', () => {
    const { id } = seedProduct(journal.database);
    seedInjection(journal.database);
    setProductColumns(journal.database, id, { deletedAt: NOW.at });
    expect(importText(`${DOSE_HEADER}2027-01-10,09:00,BPC-157,2.5,mg`).newProducts).toEqual([]);
  });

  test('a daily total is not added to a day that has a meal', () => {
    importText('Date,Shot,Calories\n2026-05-01,,900');
    importText('Date,Shot,Calories\n2026-05-01,,1700');
    expect(listRows(meals)).toMatchObject([{ kcal: 900, source: 'import' }]);
  });
});

describe('after a product is renamed', () => {
  const firstText = `${DOSE_HEADER}2026-05-01,08:00,Zepbound,5,mg`;
  const laterText = `${DOSE_HEADER}2026-05-08,08:00,Zepbound,5,mg`;

  let product;
  beforeEach(() => {
    importText(firstText);
    [product] = listActiveProducts(journal.database);
    updateProduct(journal.database, product, { ...product, name: 'Tirzepatide' });
  });

  test('the same file adds nothing', () => {
    expect(importText(firstText)).toMatchObject({ newRecordCount: 0, newProducts: [] });
  });

  test('a new dose under the former name joins it', () => {
    importText(laterText);
    expect(listRows(injections)).toMatchObject([
      { productId: product.id },
      { productId: product.id },
    ]);
  });

  test('a product that now has the former name gets the new dose', () => {
    const { id } = seedProduct(journal.database, { name: 'Zepbound' });
    importText(laterText);
    expect(listRows(injections)).toMatchObject([{ productId: product.id }, { productId: id }]);
  });
});

test('a daily water total above 3000 ml becomes entries within that limit', () => {
  importText('Date,Shot,Water (ml)\n2026-05-01,,4000');
  expect(listRows(waterLogs)).toMatchObject([{ ml: 2000 }, { ml: 2000 }]);
});

test.each([
  ['2026-05-01', { localDate: '2026-05-01', localTime: '12:00' }],
  ['2027-01-11', NOW],
  ['2026-05-01T23:30:00Z', { localDate: '2026-05-02', localTime: '01:30' }],
])('a weight dated %s is stored at %j', (date, expectedTimestamp) => {
  importText(`Date,Weight (kg)\n${date},80`);
  expect(listRows(bodyMetrics)).toMatchObject([
    { kind: 'weight', value: 80, ...expectedTimestamp },
  ]);
});

test.each([
  ['2027-01-12,,A,1,mg', 'Dose: 2027-01-12 is in the future.'],
  ['2027-01-11,10:01,A,1,mg', 'Dose: 2027-01-11 at 10:01 is in the future.'],
  [`2026-05-01,,${'A'.repeat(61)},1,mg`, 'Dose: Keep the name to 60 characters.'],
])('the row %s is skipped', (row, reason) => {
  expect(validateText(DOSE_HEADER + row)).toMatchObject({
    injections: [],
    skippedEntries: [{ lineNumber: 2, reason }],
  });
});
