import { createTestFormatter } from '../../../test/support/testLocale';
import { createSeries } from '../../../test/support/trendsFixtures';
import { getTrailingRange, toDayNumber } from '../time/localDate';
import { bucketSeries, describeBucket, smoothBuckets } from './dailySeries';

const SERIES = createSeries({ '2027-01-04': 10, '2027-01-05': 2, '2027-01-11': 4 });
const QUARTER = getTrailingRange('2027-01-11', 90);

test('a month keeps one value a day', () => {
  expect(bucketSeries(SERIES, getTrailingRange('2027-01-11', 30))).toEqual({
    span: 1,
    points: SERIES,
  });
});

test('a quarter is averaged by week, over the days that have a value', () => {
  expect(bucketSeries(SERIES, QUARTER).points).toEqual(
    createSeries({ '2027-01-01': 10, '2027-01-08': 3 }),
  );
});

test('the first bucket is named by its days within the range', () => {
  expect(describeBucket(toDayNumber('2026-10-16'), 7, QUARTER, createTestFormatter())).toBe(
    'Average, 14 Oct – 19 Oct',
  );
});

test('ratings that alternate between 2 and 4 give a trend near 3', () => {
  const points = Array.from({ length: 30 }, (_, x) => ({ x, y: x % 2 === 0 ? 2 : 4 }));
  const deviations = smoothBuckets({ span: 1, points }).map(({ y }) => Math.abs(y - 3));
  expect(Math.max(...deviations)).toBeLessThan(0.25);
});

test('the trend does not mix values across a gap', () => {
  const points = createSeries({ '2027-01-01': 1, '2027-01-11': 5 });
  expect(smoothBuckets({ span: 1, points })).toEqual(points);
});
