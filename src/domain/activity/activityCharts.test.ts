import { createSeries } from '../../../test/support/trendsFixtures';
import { averageCompleteDays } from './activityCharts';

test("today's unfinished count does not lower the average", () => {
  expect(
    averageCompleteDays(createSeries({ '2027-01-10': 8000, '2027-01-11': 200 }), '2027-01-11'),
  ).toBe(8000);
});

test('today counts when it is the only day', () => {
  expect(averageCompleteDays(createSeries({ '2027-01-11': 200 }), '2027-01-11')).toBe(200);
});
