import { createLabResult } from '../../../test/support/labFixtures';
import { groupIntoSeries, hasMixedRanges } from './markerSeries';

function listSeriesValues(overridesList) {
  const seriesList = groupIntoSeries(overridesList.map(createLabResult));
  return seriesList.map(({ results }) => results.map(({ value }) => value));
}

test('results in different units form separate series', () => {
  expect(
    listSeriesValues([
      { name: 'Glucose', value: 5, unit: 'mmol/L' },
      { name: 'Glucose', value: 90, unit: 'mg/dL' },
      { name: 'Glucose', value: 5.2, unit: 'mmol/L' },
    ]),
  ).toEqual([[5, 5.2], [90]]);
});

test('spellings of one unit form one series', () => {
  expect(
    listSeriesValues([
      { value: 1, unit: 'µg/dL' },
      { value: 2, unit: 'ug / dl' },
    ]),
  ).toEqual([[1, 2]]);
});

test('different markers in one unit form separate series', () => {
  expect(
    listSeriesValues([
      { name: 'ALT', value: 1 },
      { name: 'AST', value: 2 },
    ]),
  ).toEqual([[1], [2]]);
});

test('a series has the decimals of its most precise exact value', () => {
  const results = [{ value: 6 }, { value: 5.3 }, { value: 0.125, comparator: '<' }];
  expect(groupIntoSeries(results.map(createLabResult))[0].fractionDigits).toBe(1);
});

test.each([
  [{ refHigh: 6 }, true],
  [{}, false],
  [{ refLow: null, refHigh: null }, false],
])('a second result with %j gives mixed ranges: %s', (overrides, expected) => {
  const [series] = groupIntoSeries([createLabResult(), createLabResult(overrides)]);
  expect(hasMixedRanges(series)).toBe(expected);
});
