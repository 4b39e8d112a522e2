import { addDays, countDaysBetween, getTrailingRange, getWeekday, listDates } from './localDate';

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('countDaysBetween is negative when the end precedes the start', () => {
  expect(countDaysBetween('2027-01-01', '2026-12-30')).toBe(-2);
});

test('getWeekday returns 0 for Sunday', () => {
  expect(getWeekday('2027-01-10')).toBe(0);
});

test('a trailing range includes its last date', () => {
  expect(listDates(getTrailingRange('2027-01-01', 2))).toEqual(['2026-12-31', '2027-01-01']);
});
