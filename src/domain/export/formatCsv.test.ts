import fc from 'fast-check';
import Papa from 'papaparse';
import { DOSE_UNITS } from '../doses/doseUnits';
import { SITE_CODES } from '../doses/sites';
import { parseImportFile } from '../import/parseImportFile';
import { toTimestamp } from '../time/timestamp';
import { createWeightColumns, DOSE_COLUMNS } from './exportColumns';
import { formatCsv } from './formatCsv';

const formatValues = (values, separator = '.') =>
  formatCsv({ A: (row) => row[0], B: (row) => row[1] }, [values], separator);

test('writes a byte-order mark, CRLF and a blank for null', () => {
  expect(formatValues([2.5, null])).toBe('\ufeffA,B\r\n2.5,\r\n');
});

test('pairs a decimal comma with semicolons, and keeps a negative number numeric', () => {
  expect(formatValues([-2.5, 'x'], ',')).toBe('\ufeffA;B\r\n-2,5;x\r\n');
});

test.each(['=SUM(A1)', '+1', '-1', '@A1', '\t=1'])('the text %j is not a formula', (text) => {
  expect(Papa.parse(formatValues([1, text]), { delimiter: ',' }).data[1]).toEqual([
    '1',
    `'${text}`,
  ]);
});

test('quotes a formula that follows another locale’s delimiter', () => {
  expect(formatValues([1, 'a;=SUM(A1)'])).toContain('1,"a;=SUM(A1)"');
});

describe('an export imports unchanged', () => {
  const separator = fc.constantFrom('.', ',');
  const timestamp = fc.integer({ min: 1e12, max: 1.8e12 }).map((at) => {
    const { localDate, localTime } = toTimestamp(at, 'UTC');
    return { localDate, localTime };
  });
  const text = fc
    .array(
      fc.oneof(
        fc.string({ unit: 'grapheme', maxLength: 4 }),
        fc.constantFrom('"', "'", '\n', ',', ';', '|', '=SUM(A1)', '<script>', '-'),
      ),
    )
    .map((fragments) => fragments.join('').trim());
  const combine = (fields) =>
    fc.tuple(timestamp, fc.record(fields)).map(([time, values]) => ({ ...time, ...values }));

  test('for doses', () => {
    const dose = combine({
      productName: text.filter(Boolean),
      dose: fc.integer({ min: 1, max: 5e6 }).map((thousandths) => thousandths / 1000),
      unit: fc.constantFrom(...DOSE_UNITS),
      siteCode: fc.constantFrom(null, ...SITE_CODES),
      notes: text,
    });
    fc.assert(
      fc.property(fc.array(dose, { minLength: 1 }), separator, (doses, decimalSeparator) => {
        const result = parseImportFile(formatCsv(DOSE_COLUMNS, doses, decimalSeparator));
        expect(result.injections).toMatchObject(doses);
      }),
      { seed: 1 },
    );
  });

  test('for weights, to 0.01 kg', () => {
    const weights = fc.array(
      combine({ value: fc.double({ min: 20.01, max: 399.99, noNaN: true }) }),
      { minLength: 1 },
    );
    fc.assert(
      fc.property(
        weights,
        fc.constantFrom('kg', 'lb'),
        separator,
        (rows, unit, decimalSeparator) => {
          const result = parseImportFile(
            formatCsv(createWeightColumns(unit), rows, decimalSeparator),
          );
          expect(result.weights).toMatchObject(
            rows.map(({ value, ...time }) => ({ ...time, weightKg: expect.closeTo(value, 1.9) })),
          );
        },
      ),
      { seed: 1 },
    );
  });
});
