import { SCHEDULE } from '../../../test/support/scheduleFixtures';
import { getDoseOnDate, listDoseSteps } from './scheduleRule';

const version = {
  ...SCHEDULE,
  validFrom: '2027-01-11',
  validTo: null,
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
  expect(getDoseOnDate(version, localDate)).toBe(expected);
});

test('the steps of a range begin with the dose that applies on its first day', () => {
  expect(listDoseSteps(version, { from: '2027-02-10', to: '2027-03-10' })).toEqual([
    { startsOn: '2027-02-10', dose: 5 },
    { startsOn: '2027-03-01', dose: 7.5 },
  ]);
});

test('a paused version has no steps', () => {
  const range = { from: '2027-02-10', to: '2027-03-10' };
  expect(listDoseSteps({ ...version, isPaused: true }, range)).toEqual([]);
});
