import { detectDateOrder, parseDateTime } from './parseDateTime';

test.each([
  '2025-03-28',
  '2025/3/28',
  '20250328',
  '2025年3月28日',
  '28/03/2025',
  '28.3.25',
  '28-03-2025',
  '28. 3. 2025',
  '28 Mar 2025',
  '28-MAR-25',
  '28th March 2025',
  'March 28, 2025',
  'Fri, Mar 28 2025',
  '45744',
  '2025-03-28T00:00:00Z',
])('%s is 28 March 2025 without a time', (text) => {
  expect(parseDateTime(text, 'dmy')).toEqual({
    localDate: '2025-03-28',
    localTime: null,
    isUtc: false,
  });
});

test.each([
  ['2025-03-28 21:05:59', '21:05'],
  ['2025-03-28T21:05:00.000+01:00', '21:05'],
  ['Mar 28, 2025 at 9:05\u202fPM', '21:05'],
  ['28/03/2025, 12:10 a.m.', '00:10'],
  ['28/03/2025 12 pm', '12:00'],
  ['45744.75', '18:00'],
])('%s has the local time %s', (text, localTime) => {
  expect(parseDateTime(text, 'dmy')).toEqual({ localDate: '2025-03-28', localTime, isUtc: false });
});

test.each(['2025-03-28T21:05:00Z', '2025-03-28 21:05:00+0000', '1743195900', '1743195900000'])(
  '%s is in UTC',
  (text) => {
    expect(parseDateTime(text, 'dmy')).toEqual({
      localDate: '2025-03-28',
      localTime: '21:05',
      isUtc: true,
    });
  },
);

test.each([
  '',
  'Total',
  '2025-02-30',
  '2025-13-01',
  '25-03-28',
  '28/03/202',
  '2025-03-28 25:00',
  '28 Foo 2025',
  '84.5',
])('"%s" is rejected', (text) => {
  expect(parseDateTime(text, 'dmy')).toBeNull();
});

test.each([
  [['01/02/2025', '13/02/2025'], 'dmy'],
  [['01/02/2025', '02/13/2025'], 'mdy'],
  [['01/02/2025', '03/02/2025'], null],
  [['13/02/2025', '02/13/2025'], null],
])('the date order of %j is %s', (texts, expectedOrder) => {
  expect(detectDateOrder(texts)).toBe(expectedOrder);
});
