import { and, avg, eq } from 'drizzle-orm';
import type { DailySeries } from '../domain/charts/dailySeries';
import type { MetricKind } from '../domain/progress/bodyMetric';
import type { DateRange } from '../domain/time/localDate';
import type { Database } from './database';
import { deleteRecord, findRecord, isInRange, orderNewestFirst, upsertRecord } from './records';
import { bodyMetrics, type BodyMetric } from './schema/progress';
import { selectDailySeries } from './selectDailySeries';

export function findBodyMetric(database: Database, id: string): BodyMetric | null {
  return findRecord(database, bodyMetrics, id);
}

export function saveBodyMetric(database: Database, metric: BodyMetric): void {
  upsertRecord(database, bodyMetrics, metric);
}

export function deleteBodyMetric(database: Database, id: string): void {
  deleteRecord(database, bodyMetrics, id);
}

/** Newest first. */
export function listBodyMetrics(database: Database, limit: number, kind: MetricKind): BodyMetric[] {
  return database
    .select()
    .from(bodyMetrics)
    .where(eq(bodyMetrics.kind, kind))
    .orderBy(...orderNewestFirst(bodyMetrics))
    .limit(limit)
    .all();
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

/** The mean of each day's entries: kilograms for weight, otherwise a rating. */
export function getMetricSeries(
  database: Database,
  kind: MetricKind,
  range: DateRange,
): DailySeries {
  const condition = and(eq(bodyMetrics.kind, kind), isInRange(bodyMetrics, range));
  return selectDailySeries(database, bodyMetrics, avg(bodyMetrics.value), condition);
}
