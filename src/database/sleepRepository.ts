import { and, between, gt, lt, max, ne, sql, sum } from 'drizzle-orm';
import { toSleepColumns, type SleepEntry, type SleepPeriod } from '../domain/sleep/sleepLog';
import { averageSleepTimes, type SleepTimes } from '../domain/sleep/sleepTimes';
import { addDays, type DateRange } from '../domain/time/localDate';
import type { Database } from './database';
import { prepareOnce } from './prepareOnce';
import { deleteRecord, findRecord, isInRange, orderNewestFirst, upsertRecord } from './records';
import { sleepLogs, type SleepLog } from './schema/progress';
import { defineDailySeries } from './selectDailySeries';

export function findSleepLog(database: Database, id: string): SleepLog | null {
  return findRecord(database, sleepLogs, id);
}

export function saveSleepLog(database: Database, id: string, entry: SleepEntry): void {
  upsertRecord(database, sleepLogs, { id, ...toSleepColumns(entry) });
}

export function deleteSleepLog(database: Database, id: string): void {
  deleteRecord(database, sleepLogs, id);
}

const getHistoryQuery = prepareOnce((database) =>
  database
    .select()
    .from(sleepLogs)
    .orderBy(...orderNewestFirst(sleepLogs))
    .limit(sql.placeholder('limit'))
    .prepare(),
);

/** Newest first. */
export function listSleepLogs(database: Database, limit: number): SleepLog[] {
  return getHistoryQuery(database).all({ limit });
}

/** Whether a sleep other than `ignoredId` shares time with `period`. */
export function hasOverlappingSleep(
  database: Database,
  { bed, wake }: SleepPeriod,
  ignoredId: string,
): boolean {
  // The dates only narrow the search to the index. Their margin allows for any time zone.
  const nearbyDates = { from: addDays(bed.localDate, -2), to: addDays(wake.localDate, 3) };
  const overlaps = and(lt(sleepLogs.bedAt, wake.at), gt(sleepLogs.at, bed.at));
  const row = database
    .select({ id: sleepLogs.id })
    .from(sleepLogs)
    .where(and(isInRange(sleepLogs, nearbyDates), overlaps, ne(sleepLogs.id, ignoredId)))
    .get();
  return row !== undefined;
}

/** The minutes slept on each wake date, naps included. */
export const getSleepDurationSeries = defineDailySeries(sleepLogs, sum(sleepLogs.durationMin));

/** Weighted by duration, so that a nap counts for less than the night. */
const DAILY_QUALITY = sql`total(${sleepLogs.quality} * ${sleepLogs.durationMin}) / sum(${sleepLogs.durationMin})`;

export const getSleepQualitySeries = defineDailySeries(sleepLogs, DAILY_QUALITY);

const getMeanQualityQuery = prepareOnce((database) => {
  const days = database
    .select({ quality: DAILY_QUALITY.as('dailyQuality') })
    .from(sleepLogs)
    .where(between(sleepLogs.localDate, sql.placeholder('from'), sql.placeholder('to')))
    .groupBy(sleepLogs.localDate)
    .as('days');
  return database
    .select({ mean: sql<number | null>`avg(${days.quality})` })
    .from(days)
    .prepare();
});

/** The mean of `getSleepQualitySeries`. Null when `range` has no sleep. */
export function getMeanSleepQuality(database: Database, { from, to }: DateRange): number | null {
  return getMeanQualityQuery(database).get({ from, to })?.mean ?? null;
}

/** The mean bedtime and wake time of each day's longest sleep. */
export function getUsualSleepTimes(database: Database, range: DateRange): SleepTimes | null {
  // Beside max(), SQLite takes the other columns from the row that holds the maximum.
  const nights = database
    .select({
      bedTime: sleepLogs.bedLocalTime,
      wakeTime: sleepLogs.localTime,
      durationMin: max(sleepLogs.durationMin),
    })
    .from(sleepLogs)
    .where(isInRange(sleepLogs, range))
    .groupBy(sleepLogs.localDate)
    .all();
  return averageSleepTimes(nights);
}
