import { createTestFormatter } from '../../../test/support/testLocale';
import { parseTimestamp } from '../../../test/support/trendsFixtures';
import { bodyMetricSchema, createMetricForm } from './bodyMetric';

const NOW = parseTimestamp('2027-01-11');

test.each([
  ['weight', 20, true],
  ['weight', 400, true],
  ['weight', 19.9, false],
  ['weight', 400.1, false],
  ['mood', 5, true],
  ['mood', 0, false],
  ['energy', 6, false],
  ['energy', 2.5, false],
])('the validity of %s %d is %s', (kind, value, expected) => {
  expect(bodyMetricSchema.safeParse({ ...NOW, kind, value }).success).toBe(expected);
});

test.each([
  ['weight', 'Enter your weight.'],
  ['mood', 'Choose a rating from 1 to 5.'],
])('an untouched new %s fails with "%s"', (kind, message) => {
  const formatter = createTestFormatter();
  const form = createMetricForm({ kind, metric: null, now: NOW, formatter, getTime: () => NOW.at });
  expect(form.schema.safeParse(form.initialValues).error.issues).toMatchObject([{ message }]);
});
