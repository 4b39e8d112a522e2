import { createTestFormatter } from '../../../test/support/testLocale';
import { getTrailingRange } from '../time/localDate';
import { createCategoryAxis, createDateAxis, createNumberAxis } from './xAxes';

function listLabels(axis, maxCount) {
  return axis.listTicks(maxCount).map(({ label }) => label);
}

test.each([
  [7, ['Tue', 'Thu', 'Sat', 'Mon']],
  [90, ['14 Oct', '13 Nov', '12 Dec', '11 Jan']],
  [365, ['Apr', 'Jul', 'Oct', 'Jan']],
  [730, ['Jul 2025', 'Jan 2026', 'Jul 2026', 'Jan 2027']],
])('%d days get the labels %j', (dayCount, expected) => {
  const axis = createDateAxis(getTrailingRange('2027-01-11', dayCount), createTestFormatter());
  expect(listLabels(axis, 4)).toEqual(expected);
});

test('a number axis does not repeat a label', () => {
  expect(
    listLabels(
      createNumberAxis([1, 3], (value) => value.toFixed(0)),
      8,
    ),
  ).toEqual(['1', '2', '3']);
});

test('a crowded category axis labels every other category', () => {
  expect(listLabels(createCategoryAxis(['a', 'b', 'c', 'd', 'e']), 3)).toEqual(['a', 'c', 'e']);
});
