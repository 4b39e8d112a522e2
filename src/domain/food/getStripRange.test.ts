import fc from 'fast-check';
import { addDays, listDates } from '../time/localDate';
import { getStripRange } from './getStripRange';

const TODAY = '2027-01-11';

test.each([
  ['2027-01-11', { from: '2027-01-05', to: '2027-01-11' }],
  ['2027-01-05', { from: '2027-01-05', to: '2027-01-11' }],
  ['2027-01-04', { from: '2026-12-29', to: '2027-01-04' }],
])('%s is shown in %j', (selectedDate, expected) => {
  expect(getStripRange(selectedDate, TODAY)).toEqual(expected);
});

test('selecting another day of a strip does not move the strip', () => {
  fc.assert(
    fc.property(fc.nat(4000), (daysAgo) => {
      const range = getStripRange(addDays(TODAY, -daysAgo), TODAY);
      for (const date of listDates(range)) expect(getStripRange(date, TODAY)).toEqual(range);
    }),
    { seed: 1 },
  );
});
