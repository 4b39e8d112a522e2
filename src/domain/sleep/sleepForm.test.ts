import fc from 'fast-check';
import { TEST_TIME_ZONE } from '../../../test/support/testClock';
import { parseTimestamp } from '../../../test/support/trendsFixtures';
import { toTimestamp } from '../time/timestamp';
import { createSleepFormSchema, suggestNight } from './sleepForm';

test.each([
  ['2027-01-11 10:00', '2027-01-10 23:00', '2027-01-11 07:00'],
  ['2027-01-11 06:40', '2027-01-10 23:00', '2027-01-11 06:40'],
  ['2027-01-11 00:30', '2027-01-09 23:00', '2027-01-10 07:00'],
])('at %s the suggested night is %s to %s', (now, bed, wake) => {
  expect(suggestNight(null, parseTimestamp(now), TEST_TIME_ZONE)).toEqual({
    bed: parseTimestamp(bed),
    wake: parseTimestamp(wake),
  });
});

test('the suggested night is valid at any instant', () => {
  const instants = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2028-01-01') });
  const usualTimes = fc.record({
    bedTime: fc.constantFrom('21:15', '00:00', '02:30'),
    wakeTime: fc.constantFrom('05:45', '11:00'),
  });
  fc.assert(
    fc.property(instants, usualTimes, (at, times) => {
      const night = suggestNight(times, toTimestamp(at, TEST_TIME_ZONE), TEST_TIME_ZONE);
      const schema = createSleepFormSchema(
        () => at,
        () => false,
      );
      return schema.safeParse({ ...night, quality: 3 }).success;
    }),
    { seed: 1 },
  );
});
