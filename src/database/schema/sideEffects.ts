import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { timedRecordColumns } from './columns';

export const sideEffects = sqliteTable(
  'sideEffects',
  {
    ...timedRecordColumns,
    symptom: text().notNull(),
    severity: integer().notNull(),
    durationMin: integer(),
    notes: text().notNull(),
  },
  (table) => [
    index('sideEffects_date').on(table.localDate, table.at),
    index('sideEffects_symptom').on(table.symptom, table.at),
  ],
);

export type SideEffect = typeof sideEffects.$inferSelect;
