import { createTestJournal } from '../../test/support/createTestJournal';
import { createSleepEntry } from '../../test/support/trendsFixtures';
import { toDayNumber } from '../domain/time/localDate';
import {
  getMeanSleepQuality,
  getSleepDurationSeries,
  getSleepQualitySeries,
  getUsualSleepTimes,
  hasOverlappingSleep,
  saveSleepLog,
} from './sleepRepository';

const YEAR = { from: '2027-01-01', to: '2027-12-31' };
const NIGHT = createSleepEntry('2027-01-10 00:00', '2027-01-10 08:00', 5);
const NAP = createSleepEntry('2027-01-10 13:00', '2027-01-10 14:00', 2);

async function createDatabaseWith(...entries) {
  const { database } = await createTestJournal();
  entries.forEach((entry, index) => saveSleepLog(database, `sleep-${index}`, entry));
  return database;
}

test('a night across the spring clock change is 390 minutes on its wake date', async () => {
  const database = await createDatabaseWith(
    createSleepEntry('2027-03-27 23:00', '2027-03-28 06:30'),
  );
  expect(getSleepDurationSeries(database, YEAR)).toEqual([
    { x: toDayNumber('2027-03-28'), y: 390 },
  ]);
});

test('a nap adds its own duration to the day', async () => {
  const database = await createDatabaseWith(NIGHT, NAP);
  expect(getSleepDurationSeries(database, YEAR)).toEqual([
    { x: toDayNumber('2027-01-10'), y: 540 },
  ]);
});

test("a day's quality is weighted by duration", async () => {
  const database = await createDatabaseWith(NIGHT, NAP);
  expect(getSleepQualitySeries(database, YEAR)[0].y).toBeCloseTo((5 * 8 + 2) / 9);
});

test('each day counts once in the mean quality', async () => {
  const shortNight = createSleepEntry('2027-01-11 03:00', '2027-01-11 07:00', 1);
  expect(getMeanSleepQuality(await createDatabaseWith(NIGHT, shortNight), YEAR)).toBe(3);
});

test('a range without sleep has no mean quality', async () => {
  expect(getMeanSleepQuality(await createDatabaseWith(), YEAR)).toBeNull();
});

test('a nap does not shift the usual times', async () => {
  const database = await createDatabaseWith(NIGHT, NAP);
  expect(getUsualSleepTimes(database, YEAR)).toEqual({ bedTime: '00:00', wakeTime: '08:00' });
});

test.each([
  ['2027-01-09 22:00', '2027-01-10 00:01', true],
  ['2027-01-10 02:00', '2027-01-10 03:00', true],
  ['2027-01-10 08:00', '2027-01-10 09:00', false],
])('overlap of %s to %s with a night from 00:00 to 08:00 is %s', async (bed, wake, expected) => {
  const database = await createDatabaseWith(NIGHT);
  expect(hasOverlappingSleep(database, createSleepEntry(bed, wake), 'new')).toBe(expected);
});

test('an edited sleep does not overlap itself', async () => {
  expect(hasOverlappingSleep(await createDatabaseWith(NIGHT), NIGHT, 'sleep-0')).toBe(false);
});
