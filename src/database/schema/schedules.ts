import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { DOSE_UNITS } from '../../domain/doses/doseUnits';
import type { Cycle, DoseStep, Recurrence } from '../../domain/schedules/scheduleRule';
import { products } from './doses';

/** A schedule is the versions that share a `scheduleId`. Their validity never overlaps. */
export const scheduleVersions = sqliteTable(
  'scheduleVersions',
  {
    scheduleId: text().notNull(),
    validFrom: text().notNull(),
    validTo: text(),
    productId: text()
      .notNull()
      .references(() => products.id),
    isPaused: integer({ mode: 'boolean' }).notNull(),
    dose: real().notNull(),
    unit: text({ enum: DOSE_UNITS }).notNull(),
    recurrence: text({ mode: 'json' }).$type<Recurrence>().notNull(),
    time: text().notNull(),
    startsOn: text().notNull(),
    endsOn: text(),
    cycle: text({ mode: 'json' }).$type<Cycle>(),
    doseChanges: text({ mode: 'json' }).$type<DoseStep[]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.scheduleId, table.validFrom] }),
    index('scheduleVersions_validTo').on(table.validTo),
  ],
);

export const skippedOccurrences = sqliteTable(
  'skippedOccurrences',
  {
    scheduleId: text().notNull(),
    scheduledFor: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.scheduleId, table.scheduledFor] })],
);
