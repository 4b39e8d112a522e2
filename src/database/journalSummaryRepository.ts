import { and, asc, count, eq, gt, isNull, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { LocalDate } from '../domain/time/localDate';
import type { Database } from './database';
import { prepareOnce } from './prepareOnce';
import { chatThreads } from './schema/chat';
import { injections, products } from './schema/doses';
import { meals, waterLogs } from './schema/food';
import { labPanels } from './schema/labs';
import { progressPhotos } from './schema/photos';
import { bodyMetrics, sleepLogs } from './schema/progress';
import { sideEffects } from './schema/sideEffects';

interface RecordSource {
  table: SQLiteTable;
  filter?: SQL;
}

/** The records that the user logs by date. Each filter lets its table's date index apply. */
const DATED_SOURCES = {
  doses: { table: injections },
  sideEffects: { table: sideEffects },
  meals: { table: meals },
  waterLogs: { table: waterLogs },
  weights: { table: bodyMetrics, filter: eq(bodyMetrics.kind, 'weight') },
  moods: { table: bodyMetrics, filter: eq(bodyMetrics.kind, 'mood') },
  energies: { table: bodyMetrics, filter: eq(bodyMetrics.kind, 'energy') },
  sleepLogs: { table: sleepLogs },
  labPanels: { table: labPanels },
  progressPhotos: { table: progressPhotos },
};

const COUNTED_SOURCES = {
  products: { table: products, filter: isNull(products.deletedAt) },
  ...DATED_SOURCES,
  chats: { table: chatThreads },
};

export type RecordKind = keyof typeof COUNTED_SOURCES;

export interface RecordCount {
  kind: RecordKind;
  count: number;
}

/** Omits the kinds that have no record. */
export function countRecords(database: Database): RecordCount[] {
  return Object.entries<RecordSource>(COUNTED_SOURCES)
    .map(([kind, { table, filter }]) => ({
      kind: kind as RecordKind,
      count: database.select({ count: count() }).from(table).where(filter).get()?.count ?? 0,
    }))
    .filter((recordCount) => recordCount.count > 0);
}

const getFirstDateQueries = prepareOnce((database) =>
  Object.values<RecordSource & { table: { localDate: SQLiteColumn } }>(DATED_SOURCES).map(
    ({ table, filter }) =>
      database
        .select({ localDate: table.localDate })
        .from(table)
        .where(and(filter, gt(table.localDate, sql.placeholder('afterDate'))))
        .orderBy(asc(table.localDate))
        .limit(1)
        .prepare(),
  ),
);

/** Returns the earliest date after `afterDate` that has a record. Null searches all dates. */
export function findFirstRecordDate(
  database: Database,
  afterDate: LocalDate | null,
): LocalDate | null {
  const firstDates = getFirstDateQueries(database).flatMap((query) =>
    query.all({ afterDate: afterDate ?? '' }),
  );
  return firstDates.map(({ localDate }) => String(localDate)).sort()[0] ?? null;
}
