import { randomUUID } from 'node:crypto';
import { saveBodyMetric } from '../../src/database/bodyMetricsRepository';
import type { Database } from '../../src/database/database';
import type { DailySeries } from '../../src/domain/charts/dailySeries';
import type { MetricKind } from '../../src/domain/progress/bodyMetric';
import type { SleepEntry } from '../../src/domain/sleep/sleepLog';
import { toDayNumber, type LocalDate } from '../../src/domain/time/localDate';
import { createTimestamp, type Timestamp } from '../../src/domain/time/timestamp';
import { TEST_TIME_ZONE } from './testClock';

/** `text` is `YYYY-MM-DD HH:mm`, or a date alone for 08:00. */
export function parseTimestamp(text: string, timeZone = TEST_TIME_ZONE): Timestamp {
  return createTimestamp(text.slice(0, 10), text.slice(11) || '08:00', timeZone);
}

export function createSleepEntry(bed: string, wake: string, quality = 3): SleepEntry {
  return { bed: parseTimestamp(bed), wake: parseTimestamp(wake), quality };
}

/** The keys of `values` are in the format of `parseTimestamp`. */
export function seedMetrics(
  database: Database,
  kind: MetricKind,
  values: Record<string, number>,
): void {
  for (const [time, value] of Object.entries(values)) {
    saveBodyMetric(database, { id: randomUUID(), ...parseTimestamp(time), kind, value });
  }
}

export function createSeries(values: Record<LocalDate, number>): DailySeries {
  return Object.entries(values).map(([localDate, y]) => ({ x: toDayNumber(localDate), y }));
}
