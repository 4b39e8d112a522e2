import { createTestFormatter } from '../../../test/support/testLocale';
import { createDaysSinceDoseChart, describePeakDay } from './patternCharts';

const formatter = createTestFormatter();
const BY_DAY = [
  { followedCount: 14, doseCount: 100 },
  { followedCount: 1, doseCount: 1 },
];

test('a day that one dose reached does not outrank a frequent one', () => {
  expect(describePeakDay(formatter, BY_DAY)).toBe(
    'Most often in the first 24 hours: 14 of 100 doses.',
  );
});

test('the summary of the chart states every denominator', () => {
  expect(createDaysSinceDoseChart(formatter, BY_DAY).summary).toBe(
    '14 of 100 doses in the first 24 hours; 1 of 1 dose 24 to 48 hours after',
  );
});
