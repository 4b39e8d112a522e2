import { readCsvFixture } from '../../../test/support/csvFixtures';
import { parseImportFile } from './parseImportFile';
import { applyWaterUnit } from './readWaterTotals';

const parseFixture = (name) => parseImportFile(readCsvFixture(name));

describe('the US layout', () => {
  const result = parseFixture('shotsy-us');

  test('gives each shot its product, dose and time', () => {
    expect(result.injections).toMatchObject([
      {
        productName: 'Mounjaro',
        dose: 2.5,
        unit: 'mg',
        localDate: '2025-09-04',
        localTime: '07:50',
      },
      { productName: 'Mounjaro', dose: 5, unit: 'mg', localDate: '2025-09-11', localTime: '21:10' },
      {
        productName: 'Mounjaro',
        dose: 7.5,
        unit: 'mg',
        localDate: '2025-09-18',
        localTime: '07:35',
      },
    ]);
  });

  test('keeps the pain level and a site that the body map lacks in the notes', () => {
    expect(result.injections).toMatchObject([
      { siteCode: 'abd_lr', notes: 'cold pen, stung\nPain level: 3' },
      { siteCode: 'thigh_l', notes: '' },
      { siteCode: null, notes: 'Site: Stomach - Upper Mid' },
    ]);
  });

  test('converts pounds, and does not give a weight the time of the shot', () => {
    expect(result.weights).toMatchObject([
      { weightKg: expect.closeTo(109.59), localTime: null },
      { weightKg: expect.closeTo(108.05), localTime: null },
    ]);
  });

  test('halves ratings, rounds them up and drops 0', () => {
    expect(result.sideEffects).toMatchObject([
      { symptom: 'Nausea', severity: 4, notes: 'Long drive' },
      { symptom: 'Fatigue', severity: 1 },
    ]);
  });

  test('leaves the macros that a daily total lacks null', () => {
    expect(result.nutritionTotals).toMatchObject([
      { kcal: 1620, proteinG: 105, carbsG: null, fatG: null },
    ]);
  });
});

test('the UK layout has jabs and kilograms', () => {
  expect(parseFixture('shotsy-uk')).toMatchObject({
    injections: [{ productName: 'Ozempic', dose: 0.5, siteCode: 'arm_r', notes: 'After dinner' }],
    weights: [{ weightKg: 97.4 }, { weightKg: 96.9 }],
    sideEffects: [{ symptom: 'Diarrhoea', severity: 5 }],
  });
});

describe('the localized layout', () => {
  const result = parseFixture('shotsy-localized');
  const expectedShots = [
    { productName: 'Tirzepatide', dose: 5, unit: 'mg', localTime: '06:40', siteCode: 'arm_l' },
    { productName: 'TB-500', dose: 750, unit: 'mcg', localTime: '06:45', siteCode: 'thigh_r' },
  ];

  test('splits shots at bars', () => {
    expect(result.injections).toMatchObject(expectedShots);
  });

  test('splits shots at line breaks', () => {
    const text = readCsvFixture('shotsy-localized').replace(/([^,]+) \| ([^,]+)/g, '"$1\n$2"');
    expect(parseImportFile(text).injections).toMatchObject(expectedShots);
  });

  test('reports a shot that was not taken', () => {
    expect(result.skippedEntries).toEqual([
      { lineNumber: 4, reason: '“Tirzepatide 5mg” is not marked as taken.' },
    ]);
  });

  test('does not read the level column as a symptom', () => {
    expect(result.sideEffects).toMatchObject([{ symptom: 'Nausée', severity: 3 }]);
  });

  test('finds the weight column in any language by its unit', () => {
    expect(parseImportFile('Date,Shot,Súly (kg)\n2025-11-03,,79.3').weights).toMatchObject([
      { weightKg: 79.3 },
    ]);
  });
});

test.each(['"1,620"', '1.620', '1\u00a0620', '"1.620,0"', '1.62E+03'])(
  'the calories %s are 1620',
  (text) => {
    const result = parseImportFile(`Date,Shot,Calories\n2025-09-05,,${text}`);
    expect(result.nutritionTotals).toMatchObject([{ kcal: 1620 }]);
  },
);

test.each([
  ['Water (ml)', '"1,500"', 1500],
  ['Water (L)', '1.500', 1500],
  ['Water (fl oz)', '64', 1892.71],
])('%s of %s is %d ml', (header, text, expectedMl) => {
  const result = parseImportFile(`Date,Shot,${header}\n2025-09-05,,${text}`);
  expect(result.waterTotals).toMatchObject([{ ml: expect.closeTo(expectedMl) }]);
});

describe('a Water column without a unit', () => {
  const result = parseImportFile('Date,Shot,Water\n2025-09-05,,1.500');

  test('gives no total by itself', () => {
    expect(result).toMatchObject({ waterTotals: [], unitlessWaterCells: [{ text: '1.500' }] });
  });

  test.each([
    ['ml', 1500],
    ['l', 1500],
    ['oz', 44.36],
  ])('read in %s gives %d ml', (unit, expectedMl) => {
    expect(applyWaterUnit(result, unit).waterTotals).toMatchObject([
      { localDate: '2025-09-05', ml: expect.closeTo(expectedMl) },
    ]);
  });
});

test.each([
  ['Date,Shot\n2025-09-05,Mounjaro', /does not end in an amount/],
  ['Date,Shot\n2025-09-05,Mounjaro 0 mg', /not a number above 0/],
  ['Date,Shot\n2025-09-05,Mounjaro 3 clicks', /unit “clicks”/],
  ['Date,Shot\n2025-09-05,"TB-500 1,250 mcg"', /“1,250” can be read two ways/],
  ['Date,Shot,Time\n2025-09-05,Mounjaro 5 mg,noon', /“noon” is not a time/],
  ['Date,Shot,Water (L)\n2025-09-05,,64', /Water: “64” is not a number from 0 to 20/],
  ['Date,Shot,Calories\n2025-09-05,,lots', /Calories: “lots”/],
  ['Date,Shot,Day Notes\n2025-09-05,,Rest day', /“Rest day” has no dose or side effect/],
  ['Date,Shot,Nausea\n2025-09-05,,11\n2025-09-06,,2', /Nausea: “11” is not a rating/],
])('%j is skipped with its line and cause', (text, expectedReason) => {
  expect(parseImportFile(text).skippedEntries).toEqual([
    { lineNumber: 2, reason: expect.stringMatching(expectedReason) },
  ]);
});
