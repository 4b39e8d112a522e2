import { createSleepEntry } from '../../../test/support/trendsFixtures';
import { computeDurationMin, sleepEntrySchema, toSleepColumns, toSleepEntry } from './sleepLog';

function listErrors(entry) {
  return sleepEntrySchema.safeParse(entry).error?.issues.map(({ message }) => message) ?? [];
}

test.each([
  ['2027-01-10 23:00', '2027-01-10 23:00', ['Wake time must be after bedtime.']],
  ['2027-01-10 23:00', '2027-01-11 23:00', []],
  ['2027-01-10 23:00', '2027-01-11 23:01', ['Wake time must be within 24 hours of bedtime.']],
])('%s to %s has the errors %j', (bed, wake, expected) => {
  expect(listErrors(createSleepEntry(bed, wake))).toEqual(expected);
});

test('a missing quality does not hide an invalid period', () => {
  expect(listErrors(createSleepEntry('2027-01-10 23:00', '2027-01-10 06:30', null))).toEqual([
    'Choose a rating from 1 to 5.',
    'Wake time must be after bedtime.',
  ]);
});

test('the night of the autumn clock change is an hour longer', () => {
  expect(computeDurationMin(createSleepEntry('2027-10-30 23:00', '2027-10-31 06:30'))).toBe(510);
});

test('an entry survives conversion to its columns and back', () => {
  const entry = createSleepEntry('2027-01-10 23:00', '2027-01-11 06:30');
  expect(toSleepEntry(toSleepColumns(entry))).toEqual(entry);
});
