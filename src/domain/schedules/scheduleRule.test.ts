import { SCHEDULE } from '../../../test/support/scheduleFixtures';
import { getDoseOnDate } from './scheduleRule';

const rule = {
  ...SCHEDULE,
  doseChanges: [
    { startsOn: '2027-02-01', dose: 5 },
    { startsOn: '2027-03-01', dose: 7.5 },
  ],
};

test.each([
  ['2027-01-31', 2.5],
  ['2027-02-01', 5],
  ['2027-06-01', 7.5],
])('the dose on %s is %d', (localDate, expected) => {
  expect(getDoseOnDate(rule, localDate)).toBe(expected);
});
