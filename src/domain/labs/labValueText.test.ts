import { createTestFormatter } from '../../../test/support/testLocale';
import {
  cycleComparator,
  formatLabResult,
  formatLabValue,
  formatReferenceRange,
  parseLabValue,
} from './labValueText';

const formatter = createTestFormatter();

test.each([
  ['5.3', null, 5.3],
  ['<0.5', '<', 0.5],
  [' < 0,5 ', '<', 0.5],
  ['>=90', '>=', 90],
  ['≤ 4', '<=', 4],
  ['-2.5', null, -2.5],
])('%j parses', (text, comparator, value) => {
  expect(parseLabValue(text, '.')).toEqual({ comparator, value });
});

test.each(['', '<', '<<5', '5<', '=5', 'negative', '<1,250', '1e3'])('%j is rejected', (text) => {
  expect(parseLabValue(text, '.')).toBeNull();
});

test.each([
  ['5', '<5'],
  ['<5', '>5'],
  ['≥5', '5'],
  ['', '<'],
])('the comparator button turns %j into %j', (text, expected) => {
  expect(cycleComparator(text)).toBe(expected);
});

test('a bound keeps its sign and is not padded', () => {
  expect(formatLabValue(formatter, { comparator: '<', value: 10 }, 1)).toBe('<10');
});

test('an exact value is padded to the decimals of its series', () => {
  expect(formatLabValue(formatter, { comparator: null, value: 6 }, 1)).toBe('6.0');
});

test('a small value is not rounded', () => {
  expect(formatLabValue(formatter, { comparator: null, value: 0.000125 })).toBe('0.000125');
});

test('a result without a unit has no trailing space', () => {
  expect(formatLabResult(formatter, { comparator: null, value: 1.1, unit: '' })).toBe('1.1');
});

test.each([
  [4.5, 5.6, '4.5–5.6'],
  [null, 100, 'up to 100'],
  [40, null, '40 or more'],
  [-2, 2, '-2 to 2'],
  [null, null, null],
])('the range %s to %s reads %j', (refLow, refHigh, expected) => {
  expect(formatReferenceRange(formatter, { refLow, refHigh })).toBe(expected);
});
