import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { timedRecordColumns } from './columns';

export const bodyMetrics = sqliteTable(
  'bodyMetrics',
  {
    ...timedRecordColumns,
    kind: text({ enum: ['weight', 'mood', 'energy'] }).notNull(),
    /** Kilograms for weight, otherwise a rating from 1 to 5. */
    value: real().notNull(),
  },
  (table) => [index('bodyMetrics_date').on(table.kind, table.localDate, table.at, table.value)],
);

/** The timestamp columns hold the wake time: a night belongs to its wake date. */
export const sleepLogs = sqliteTable(
  'sleepLogs',
  {
    ...timedRecordColumns,
    bedAt: integer().notNull(),
    bedLocalDate: text().notNull(),
    bedLocalTime: text().notNull(),
    durationMin: integer().notNull(),
    quality: integer().notNull(),
  },
  (table) => [
    index('sleepLogs_date').on(table.localDate, table.at, table.durationMin, table.quality),
  ],
);

export type BodyMetric = typeof bodyMetrics.$inferSelect;
export type SleepLog = typeof sleepLogs.$inferSelect;
