import fc from 'fast-check';
import { DAILY, SCHEDULE } from '../../../test/support/scheduleFixtures';
import { addDays, getWeekday } from '../time/localDate';
import { listRecurrenceTimes } from './recurrence';

const listTimes = (overrides, from, to, limit = Infinity) =>
  listRecurrenceTimes({ ...SCHEDULE, ...overrides }, { from, to }, limit);

test('weekdays recur at their time', () => {
  const recurrence = { kind: 'weekdays', weekdays: [0, 4] };
  expect(listTimes({ recurrence }, '2027-01-11', '2027-01-21')).toEqual([
    '2027-01-14T08:00',
    '2027-01-17T08:00',
    '2027-01-21T08:00',
  ]);
});

test('every 3.5 days alternates between morning and evening', () => {
  const rule = { recurrence: { kind: 'interval', intervalDays: 3.5 }, startsOn: '2027-01-04' };
  expect(listTimes(rule, '2027-01-01', '2027-01-11')).toEqual([
    '2027-01-04T08:00',
    '2027-01-07T20:00',
    '2027-01-11T08:00',
  ]);
});

test('an interval keeps its phase ten years after its start', () => {
  const rule = { recurrence: { kind: 'interval', intervalDays: 3.5 }, startsOn: '2017-01-02' };
  expect(listTimes(rule, '2027-01-05', '2027-01-11')).toEqual([
    '2027-01-07T20:00',
    '2027-01-11T08:00',
  ]);
});

test('a cycle omits its off weeks and then repeats', () => {
  expect(listTimes({ cycle: { onWeeks: 2, offWeeks: 1 } }, '2027-01-11', '2027-02-15')).toEqual([
    '2027-01-11T08:00',
    '2027-01-18T08:00',
    '2027-02-01T08:00',
    '2027-02-08T08:00',
  ]);
});

test('the limit ends an unbounded range', () => {
  expect(listTimes({ recurrence: DAILY }, '2027-01-11', '9999-12-31', 3)).toHaveLength(3);
});

describe('for any rule', () => {
  const options = { seed: 7, numRuns: 100 };
  const weekdays = fc.uniqueArray(fc.nat(6), { minLength: 1 });
  const rule = fc.record({
    recurrence: fc.oneof(
      weekdays.map((days) => ({ kind: 'weekdays', weekdays: days })),
      fc
        .integer({ min: 2, max: 40 })
        .map((count) => ({ kind: 'interval', intervalDays: count / 2 })),
    ),
    time: fc.constantFrom('00:00', '02:30', '12:00', '23:59'),
    startsOn: fc.integer({ min: -4000, max: 30 }).map((days) => addDays('2027-01-01', days)),
    cycle: fc.option(
      fc.record({
        onWeeks: fc.integer({ min: 1, max: 8 }),
        offWeeks: fc.integer({ min: 1, max: 8 }),
      }),
    ),
  });

  test('splitting a range changes no time', () => {
    fc.assert(
      fc.property(rule, fc.nat(88), (overrides, dayIndex) => {
        const splitDate = addDays('2027-01-01', dayIndex);
        expect([
          ...listTimes(overrides, '2027-01-01', splitDate),
          ...listTimes(overrides, addDays(splitDate, 1), '2027-03-31'),
        ]).toEqual(listTimes(overrides, '2027-01-01', '2027-03-31'));
      }),
      options,
    );
  });

  test('no day has two occurrences', () => {
    fc.assert(
      fc.property(rule, (overrides) => {
        const times = listTimes(overrides, '2027-01-01', '2027-03-31');
        expect(new Set(times.map((time) => time.slice(0, 10))).size).toBe(times.length);
      }),
      options,
    );
  });

  test('chosen weekdays are the only days with an occurrence', () => {
    fc.assert(
      fc.property(rule, weekdays, (overrides, days) => {
        const recurrence = { kind: 'weekdays', weekdays: days };
        const times = listTimes(
          { ...overrides, recurrence, cycle: null },
          '2027-02-01',
          '2027-02-28',
        );
        expect(new Set(times.map((time) => getWeekday(time.slice(0, 10))))).toEqual(new Set(days));
      }),
      options,
    );
  });
});
