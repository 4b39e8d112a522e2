import fc from 'fast-check';
import { readCsvFixture } from '../../../test/support/csvFixtures';
import { MAX_IMPORT_BYTES, parseImportFile } from './parseImportFile';
import { MAX_IMPORT_ROW_COUNT } from './readTable';

const CLEAN_TEXT = 'Date,Weight (kg)\n2025-03-27,81.4\n2025-03-28,80.95\n';

const listWeights = (text, options) =>
  parseImportFile(text, options).weights.map(({ localDate, weightKg }) => [localDate, weightKg]);

test.each([
  ['commas', CLEAN_TEXT],
  ['semicolons and decimal commas', CLEAN_TEXT.replaceAll(',', ';').replaceAll('.', ',')],
  ['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
  ['quoted decimal commas', CLEAN_TEXT.replace(/(\d+)\.(\d+)/g, '"$1,$2"')],
  ['upper case', CLEAN_TEXT.toUpperCase()],
  ['a byte-order mark', `\ufeff${CLEAN_TEXT.replace('Date', '"Date"')}`],
  ['title rows', `sep=,\nWeight log; by date\n\n${CLEAN_TEXT}`],
  ['empty rows', CLEAN_TEXT.replaceAll('\n', '\n,\n \n')],
  ['mixed line ends', CLEAN_TEXT.replace('\n', '\r\n').replace('4\n', '4\r')],
  ['a row of units', CLEAN_TEXT.replace(' (kg)', '\n,kg')],
  ['units in the cells', CLEAN_TEXT.replace(' (kg)', '').replace(/\.\d+/g, '$& kg')],
  ['a unit column', CLEAN_TEXT.replace(' (kg)', ',Unit').replace(/\.\d+/g, '$&,kg')],
  ['programmers’ headers', CLEAN_TEXT.replace('Date,Weight (kg)', 'measured_at,weightKg')],
  ['German headers', CLEAN_TEXT.replace('Date,Weight (kg)', 'Datum,Körpergewicht in kg')],
  ['generic headers', CLEAN_TEXT.replace('Date,Weight', 'Day,Value')],
  ['a repeated header', CLEAN_TEXT.replace('4\n', '4\nDate,Weight (kg)\n')],
  ['three decimals', CLEAN_TEXT.replace('81.4', '81.400')],
  ['month-first dates', CLEAN_TEXT.replace(/2025-03-(\d+)/g, '3/$1/25')],
])('a file with %s gives the same weights and skips nothing', (_, text) => {
  expect(parseImportFile(text)).toMatchObject({
    weights: [
      { localDate: '2025-03-27', weightKg: 81.4 },
      { localDate: '2025-03-28', weightKg: 80.95 },
    ],
    skippedEntries: [],
  });
});

describe('a scale’s export', () => {
  test('gives only its weight column, and names the others', () => {
    expect(parseImportFile(readCsvFixture('scale'))).toMatchObject({
      weights: [
        { localTime: '06:58', weightKg: expect.closeTo(74.03) },
        { localTime: '07:04', weightKg: expect.closeTo(74.39) },
      ],
      ignoredColumnNames: ['Fat mass (lb)', 'Hydration (lb)'],
    });
  });

  test('has body water and body fat, which are not intake', () => {
    const result = parseImportFile('dateTime,fat,water,weight\n2025-05-02 06:15,24,55.3,68.2', {
      weightUnit: 'kg',
    });
    expect(result).toMatchObject({
      weights: [{ weightKg: 68.2 }],
      waterTotals: [],
      nutritionTotals: [],
    });
  });

  test('can put each date above the times of its day', () => {
    const result = parseImportFile(
      'Time,Weight\n"Mar 28, 2025",\n7:12 AM,80.9 kg\n9:40 PM,81.6 kg',
    );
    expect(result.weights).toMatchObject([
      { localDate: '2025-03-28', localTime: '07:12' },
      { localDate: '2025-03-28', localTime: '21:40' },
    ]);
  });

  test('ends where a table of other measurements starts', () => {
    expect(listWeights(`${CLEAN_TEXT}\nDate,Minutes asleep\n2025-03-28,390`)).toHaveLength(2);
  });

  test('can be in stones and pounds', () => {
    expect(listWeights('Date,Weight\n2025-03-28,13st 4lb')).toEqual([
      ['2025-03-28', expect.closeTo(84.37)],
    ]);
  });
});

describe('an ambiguous file', () => {
  const text = readCsvFixture('ambiguous');

  test('gives both questions and no records', () => {
    expect(parseImportFile(text)).toEqual({
      status: 'needs-options',
      questions: {
        weightUnit: { lineNumber: 2, text: '176.4' },
        dateOrder: { lineNumber: 2, text: '04/08/2025' },
      },
    });
  });

  test('follows the options, without its deleted row', () => {
    expect(listWeights(text, { weightUnit: 'lb', dateOrder: 'mdy' })).toEqual([
      ['2025-04-08', expect.closeTo(80.01)],
      ['2025-05-08', expect.closeTo(79.74)],
    ]);
  });
});

test('options do not override what the file states', () => {
  const options = { weightUnit: 'lb', dateOrder: 'mdy' };
  expect(listWeights('Date,Weight (kg)\n28/03/2025,81', options)).toEqual([['2025-03-28', 81]]);
});

test('a date that reads the same in both orders raises no question', () => {
  expect(listWeights('Date,Weight (kg)\n03/03/2025,81')).toEqual([['2025-03-03', 81]]);
});

test.each([
  ['2025-03-29,n/a', /“n\/a” is not a weight/],
  ['2025-03-29,8.1', /“8.1” is outside 20 to 400 kg/],
  ['2025-03-29,81,5', /more values than there are columns/],
  ['2025-02-30,81', /“2025-02-30” is not a date/],
  [',81', /no date/],
])('the row %s is skipped with its line and cause', (row, expectedReason) => {
  expect(parseImportFile(CLEAN_TEXT + row).skippedEntries).toEqual([
    { lineNumber: 4, reason: expect.stringMatching(expectedReason) },
  ]);
});

test('a decimal in a column of stones is skipped, because it can mean stones and pounds', () => {
  expect(parseImportFile('Date,Weight (st)\n2025-03-28,13.4')).toMatchObject({
    weights: [],
    skippedEntries: [{ lineNumber: 2 }],
  });
});

test('line numbers count title rows and line breaks inside cells', () => {
  const text = 'Log\r\n\r\nDate,Weight (kg),Note\r\n2025-03-27,81,"a\r\nb"\r\n2025-03-28,?,';
  expect(parseImportFile(text).skippedEntries).toMatchObject([{ lineNumber: 6 }]);
});

test.each([
  ['an empty file', ' \n', /empty/],
  ['a header alone', 'Date,Weight\n', /no rows/],
  ['a table without a weight', 'Date,Goal weight\n2025-03-28,70', /needs a Date column/],
  ['a workbook', 'PK\u0003\u0004\u0014\0\u0006\0', /CSV UTF-8/],
  [
    'an unclosed quote',
    `${CLEAN_TEXT}2025-03-29,"80\n2025-03-30,79`,
    /Line 4 has a quotation mark/,
  ],
  ['an oversized text', 'a'.repeat(MAX_IMPORT_BYTES + 1), /larger than 20 MB/],
])('%s is rejected with its cause', (_, text, expectedReason) => {
  expect(parseImportFile(text)).toEqual({
    status: 'rejected',
    reason: expect.stringMatching(expectedReason),
  });
});

describe('the row limit', () => {
  const fullText = `Date,Weight (kg)\n${'2025-03-28,81\n'.repeat(MAX_IMPORT_ROW_COUNT)}`;

  test('does not count empty rows', () => {
    expect(parseImportFile(`${fullText},\n\n`).weights).toHaveLength(MAX_IMPORT_ROW_COUNT);
  });

  test('rejects one more row', () => {
    expect(parseImportFile(`${fullText}2025-03-29,80`)).toEqual({
      status: 'rejected',
      reason: expect.stringContaining('more than 50,000 rows'),
    });
  });
});

test('arbitrary text gives a result, with records only if it is parsed', () => {
  const header = fc.constantFrom(
    '',
    'Date,Weight\n',
    'Date;Shot;Time;Nausea\n',
    'Date,Product,Dose,Unit\n',
  );
  const fragment = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 6 }),
    fc.constantFrom(
      ',',
      ';',
      '\n',
      '"',
      '|',
      '2025-03-28',
      '1/2/25',
      '45744',
      '81.4',
      'A 5 mg',
      '8:30',
    ),
  );
  fc.assert(
    fc.property(
      header,
      fc.array(fragment, { maxLength: 40, size: 'max' }),
      (headerText, fragments) => {
        const result = parseImportFile(headerText + fragments.join(''), { weightUnit: 'kg' });
        const isParsed = result.status === 'parsed';
        expect(['injections' in result, 'weights' in result]).toEqual([isParsed, isParsed]);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
