import { createTestJournal } from '../../test/support/createTestJournal';
import { seedProduct } from '../../test/support/doseFixtures';
import {
  DAILY,
  parseTimestamp,
  seedSchedule,
  seedTakenOccurrence,
} from '../../test/support/scheduleFixtures';
import { createTestFormatter } from '../../test/support/testLocale';
import { deleteProduct } from './productsRepository';
import { getReminderPlan } from './remindersRepository';

let database;
beforeEach(async () => {
  ({ database } = await createTestJournal());
  seedProduct(database);
});

function getPlan(time, { timeZone = 'Europe/Berlin', showsProduct = false } = {}) {
  const now = parseTimestamp(time, timeZone);
  return getReminderPlan(database, {
    now,
    timeZone,
    showsProduct,
    formatter: createTestFormatter(),
  });
}

const listInstants = (time, options) =>
  getPlan(time, options).reminders.map(({ at }) => new Date(at).toISOString().slice(0, 16));

test('Monday 20:00 in Berlin stays at 20:00 when daylight saving begins', () => {
  seedSchedule(database, { time: '20:00' });
  expect(listInstants('2027-03-22T10:00').slice(0, 2)).toEqual([
    '2027-03-22T19:00',
    '2027-03-29T18:00',
  ]);
});

test.each([
  ['2027-03-27T10:00', '2027-03-28'],
  ['2027-10-30T10:00', '2027-10-31'],
])('from %s, daily 02:30 in Berlin gives exactly one reminder on %s', (time, date) => {
  seedSchedule(database, { recurrence: DAILY, time: '02:30' });
  expect(listInstants(time).filter((instant) => instant.startsWith(date))).toHaveLength(1);
});

test('a reminder that fired at the first 02:30 is not queued for the second', () => {
  seedSchedule(database, { recurrence: DAILY, time: '02:30' });
  const now = { at: Date.parse('2027-10-31T01:10Z'), localDate: '2027-10-31', localTime: '02:10' };
  const options = { now, timeZone: 'Europe/Berlin', showsProduct: false };
  const { reminders } = getReminderPlan(database, { ...options, formatter: createTestFormatter() });
  expect(reminders[0].scheduledFor).toBe('2027-11-01T02:30');
});

test('reminders follow the local time of another zone', () => {
  seedSchedule(database);
  const [first] = listInstants('2027-01-11T07:00', { timeZone: 'America/New_York' });
  expect(first).toBe('2027-01-11T13:00');
});

test("due 08:00 and logged 07:55 drops today's reminder and keeps the next", () => {
  seedSchedule(database, { recurrence: DAILY });
  seedTakenOccurrence(database, '2027-01-11T08:00');
  expect(listInstants('2027-01-11T07:55')[0]).toBe('2027-01-12T07:00');
});

test('a dose whose time has passed keeps its delivered reminder', () => {
  seedSchedule(database);
  expect(getPlan('2027-01-11T09:00').elapsedIds).toEqual([
    getPlan('2027-01-11T07:00').reminders[0].id,
  ]);
});

test('many schedules stay within the limit of 50 on Android', () => {
  for (const scheduleId of ['a', 'b', 'c'])
    seedSchedule(database, { scheduleId, recurrence: DAILY });
  expect(getPlan('2027-01-11T09:00').reminders).toHaveLength(48);
});

test('only the last queued reminder asks the user to open the app', () => {
  seedSchedule(database, { recurrence: DAILY });
  const { reminders } = getPlan('2027-01-11T09:00');
  expect(reminders.filter(({ body }) => body.includes('Open Ampoule'))).toEqual([reminders[47]]);
});

test('a schedule that ends within the queue does not ask to open the app', () => {
  seedSchedule(database, { endsOn: '2027-02-01' });
  expect(getPlan('2027-01-11T09:00').reminders.at(-1).body).not.toContain('Open Ampoule');
});

test('by default a reminder names neither product nor dose', () => {
  seedSchedule(database);
  expect(JSON.stringify(getPlan('2027-01-11T07:00').reminders[0])).not.toMatch(/BPC|mg/);
});

test('after the opt-in a reminder names product and dose', () => {
  seedSchedule(database);
  const { reminders } = getPlan('2027-01-11T07:00', { showsProduct: true });
  expect(reminders[0].title).toBe('BPC-157 · 2.5 mg');
});

test('a deleted product has no reminders', () => {
  seedSchedule(database, { startsOn: '2027-01-04' });
  deleteProduct(database, 'vial', parseTimestamp('2027-01-11T07:00'));
  expect(getPlan('2027-01-11T07:00')).toEqual({ reminders: [], elapsedIds: [] });
});
