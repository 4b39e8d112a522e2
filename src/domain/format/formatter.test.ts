import { createTestFormatter, TEST_LOCALE } from '../../../test/support/testLocale';
import { createFormatter } from './formatter';

const formatter = createTestFormatter();
const germanFormatter = createFormatter(
  { ...TEST_LOCALE, languageTag: 'de-DE', decimalSeparator: ',' },
  formatter,
);

test('numbers follow the locale', () => {
  expect(germanFormatter.formatNumber(1250.5, 1)).toBe('1.250,5');
});

test('field text uses the decimal separator without grouping', () => {
  expect(germanFormatter.formatInput(1250.5)).toBe('1250,5');
});

test.each([
  [-2.14, '−2.1'],
  [0.3, '+0.3'],
  [-0.04, '0.0'],
])('a change of %d reads %s', (value, expected) => {
  expect(formatter.formatChange(value, 1)).toBe(expected);
});

test.each([
  [1, '1 dose'],
  [0, '0 doses'],
])('a count of %d reads %s', (count, expected) => {
  expect(formatter.formatCount(count, 'dose')).toBe(expected);
});

test.each([
  ['2027-01-10', 'Yesterday'],
  ['2026-12-31', '31 Dec 2026'],
])('the day %s reads %s on 2027-01-11', (localDate, expected) => {
  expect(formatter.formatDay(localDate, '2027-01-11')).toBe(expected);
});

test('a 12-hour clock shows the day period', () => {
  const usLocale = { ...TEST_LOCALE, languageTag: 'en-US', uses24HourClock: false };
  expect(createFormatter(usLocale, formatter).formatTime('21:05')).toMatch(/^9:05\sPM$/);
});

test('a 12-hour clock shows noon as 12 in a locale whose default is 24 hours', () => {
  const britishLocale = { ...TEST_LOCALE, languageTag: 'en-GB', uses24HourClock: false };
  expect(createFormatter(britishLocale, formatter).formatTime('12:30')).toMatch(/^12:30\spm$/);
});

test.each([
  [45, '45m'],
  [450, '7h 30m'],
  [479.7, '8h'],
])('%d minutes read %s', (minutes, expected) => {
  expect(formatter.formatDuration(minutes)).toBe(expected);
});
