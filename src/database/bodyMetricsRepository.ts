import { avg, eq, sql } from 'drizzle-orm';
import type { DailySeries } from '../domain/charts/dailySeries';
import type { MetricKind } from '../domain/progress/bodyMetric';
import type { DateRange } from '../domain/time/localDate';
import type { Database } from './database';
import { prepareOnce } from './prepareOnce';
import { deleteRecord, findRecord, orderNewestFirst, upsertRecord } from './records';
import { bodyMetrics, type BodyMetric } from './schema/progress';
import { defineDailySeries } from './selectDailySeries';

export function findBodyMetric(database: Database, id: string): BodyMetric | null {
  return findRecord(database, bodyMetrics, id);
}

export function saveBodyMetric(database: Database, metric: BodyMetric): void {
  upsertRecord(database, bodyMetrics, metric);
}

export function deleteBodyMetric(database: Database, id: string): void {
  deleteRecord(database, bodyMetrics, id);
}

const getHistoryQuery = prepareOnce((database) =>
  database
    .select()
    .from(bodyMetrics)
    .where(eq(bodyMetrics.kind, sql.placeholder('kind')))
    .orderBy(...orderNewestFirst(bodyMetrics))
    .limit(sql.placeholder('limit'))
    .prepare(),
);

/** Newest first. */
export function listBodyMetrics(database: Database, limit: number, kind: MetricKind): BodyMetric[] {
  return getHistoryQuery(database).all({ kind, limit });
}

export function findLatestBodyMetric(database: Database, kind: MetricKind): BodyMetric | null {
  return listBodyMetrics(database, 1, kind)[0] ?? null;
}

export function findFirstBodyMetric(database: Database, kind: MetricKind): BodyMetric | null {
  return (
    database
      .select()
      .from(bodyMetrics)
      .where(eq(bodyMetrics.kind, kind))
      .orderBy(bodyMetrics.localDate, bodyMetrics.at)
      .limit(1)
      .get() ?? null
  );
}

const DAILY_MEAN = avg(bodyMetrics.value);
const SERIES_QUERIES = {
  weight: defineDailySeries(bodyMetrics, DAILY_MEAN, eq(bodyMetrics.kind, 'weight')),
  mood: defineDailySeries(bodyMetrics, DAILY_MEAN, eq(bodyMetrics.kind, 'mood')),
  energy: defineDailySeries(bodyMetrics, DAILY_MEAN, eq(bodyMetrics.kind, 'energy')),
};

/** The mean of each day's entries: kilograms for weight, otherwise a rating. */
export function getMetricSeries(
  database: Database,
  kind: MetricKind,
  range: DateRange,
): DailySeries {
  return SERIES_QUERIES[kind](database, range);
}
