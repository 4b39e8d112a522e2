import fc from 'fast-check';
import { createSeries } from '../../../test/support/trendsFixtures';
import { getMeanValue } from '../charts/dailySeries';
import { computeChange, computeMovingAverage, computeWeeklyRate } from './weightTrend';

test('the moving average covers seven calendar days, not seven entries', () => {
  const series = createSeries({ '2027-01-01': 90, '2027-01-07': 88, '2027-01-08': 86 });
  expect(computeMovingAverage(series).map(({ y }) => y)).toEqual([90, 89, 87]);
});

test('the moving average equals the mean of each window', () => {
  const points = fc.record({ x: fc.nat(60), y: fc.double({ min: 20, max: 400, noNaN: true }) });
  fc.assert(
    fc.property(fc.uniqueArray(points, { selector: ({ x }) => x, maxLength: 40 }), (series) => {
      series.sort((first, second) => first.x - second.x);
      for (const { x, y } of computeMovingAverage(series)) {
        expect(y).toBeCloseTo(
          getMeanValue(series.filter((point) => point.x <= x && point.x > x - 7)),
          6,
        );
      }
    }),
    { seed: 1 },
  );
});

test('one entry has no change', () => {
  expect(computeChange(createSeries({ '2027-01-01': 90 }))).toBeNull();
});

test('the weekly rate is by elapsed time', () => {
  const series = createSeries({ '2027-01-01': 90, '2027-01-08': 89.5, '2027-01-29': 88 });
  expect(computeWeeklyRate(series)).toBeCloseTo(-0.5);
});

test('a few days give no weekly rate', () => {
  expect(computeWeeklyRate(createSeries({ '2027-01-01': 90, '2027-01-03': 88 }))).toBeNull();
});
