import fc from 'fast-check';
import { createTimestamp, toTimestamp } from './timestamp';

const toIsoString = (timestamp) => new Date(timestamp.at).toISOString();

test('an evening instant in Los Angeles keeps its local date', () => {
  expect(toTimestamp(Date.parse('2027-01-11T06:30:00Z'), 'America/Los_Angeles')).toMatchObject({
    localDate: '2027-01-10',
    localTime: '22:30',
  });
});

test('midnight is 00:00', () => {
  expect(toTimestamp(Date.parse('2027-01-11T00:00:00Z'), 'UTC').localTime).toBe('00:00');
});

test('a time skipped by daylight saving moves forward', () => {
  expect(createTimestamp('2027-03-28', '02:30', 'Europe/Berlin').localTime).toBe('03:30');
});

test('a time repeated by daylight saving resolves to its first instant', () => {
  expect(toIsoString(createTimestamp('2027-10-31', '02:30', 'Europe/Berlin'))).toBe(
    '2027-10-31T00:30:00.000Z',
  );
});

test('a time after the transition uses the new offset', () => {
  expect(toIsoString(createTimestamp('2027-03-28', '06:30', 'Europe/Berlin'))).toBe(
    '2027-03-28T04:30:00.000Z',
  );
});

test('every wall-clock time that exists resolves to an instant that shows it', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: Date.parse('2015-01-01'), max: Date.parse('2035-01-01') }),
      fc.constantFrom('Europe/Berlin', 'America/Sao_Paulo', 'Asia/Kathmandu', 'Pacific/Auckland'),
      (at, timeZone) => {
        const { localDate, localTime } = toTimestamp(at, timeZone);
        const resolved = createTimestamp(localDate, localTime, timeZone);
        expect(toTimestamp(resolved.at, timeZone)).toMatchObject({ localDate, localTime });
      },
    ),
    { seed: 1 },
  );
});
