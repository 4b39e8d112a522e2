import { createTestJournal } from '../../test/support/createTestJournal';
import { createSeries, parseTimestamp, seedMetrics } from '../../test/support/trendsFixtures';
import { findLatestBodyMetric, getMetricSeries, saveBodyMetric } from './bodyMetricsRepository';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

test('a series has only the days in its range that have entries, oldest first', async () => {
  const { database } = await createTestJournal();
  seedMetrics(database, 'weight', { '2027-01-31': 88, '2026-12-31': 91, '2027-01-01': 90.5 });
  expect(getMetricSeries(database, 'weight', JANUARY)).toEqual(
    createSeries({ '2027-01-01': 90.5, '2027-01-31': 88 }),
  );
});

test("a day's entries are averaged", async () => {
  const { database } = await createTestJournal();
  seedMetrics(database, 'mood', { '2027-01-05 08:00': 2, '2027-01-05 20:00': 5 });
  expect(getMetricSeries(database, 'mood', JANUARY)).toEqual(createSeries({ '2027-01-05': 3.5 }));
});

test('a series excludes the other kinds', async () => {
  const { database } = await createTestJournal();
  seedMetrics(database, 'mood', { '2027-01-05': 2 });
  expect(getMetricSeries(database, 'energy', JANUARY)).toEqual([]);
});

test('a mood logged late in Los Angeles stays on its local date', async () => {
  const { database } = await createTestJournal();
  const timestamp = parseTimestamp('2027-01-10 22:30', 'America/Los_Angeles');
  saveBodyMetric(database, { id: 'mood', ...timestamp, kind: 'mood', value: 4 });
  expect(getMetricSeries(database, 'mood', JANUARY)).toEqual(createSeries({ '2027-01-10': 4 }));
});

test('a backdated entry does not become the latest', async () => {
  const { database } = await createTestJournal();
  seedMetrics(database, 'weight', { '2027-01-10': 88, '2027-01-02': 90 });
  expect(findLatestBodyMetric(database, 'weight').value).toBe(88);
});
