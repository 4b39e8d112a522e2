import { index, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { MealItem } from '../../domain/food/nutrients';
import { timedRecordColumns } from './columns';

export const meals = sqliteTable(
  'meals',
  {
    ...timedRecordColumns,
    name: text().notNull(),
    kcal: real().notNull(),
    proteinG: real(),
    carbsG: real(),
    fatG: real(),
    source: text({ enum: ['manual', 'scan', 'import'] }).notNull(),
    photoFileName: text(),
    items: text({ mode: 'json' }).$type<MealItem[]>(),
  },
  (table) => [index('meals_date').on(table.localDate, table.at)],
);

export const waterLogs = sqliteTable(
  'waterLogs',
  { ...timedRecordColumns, ml: real().notNull() },
  (table) => [index('waterLogs_date').on(table.localDate, table.at)],
);

export type Meal = typeof meals.$inferSelect;
export type WaterLog = typeof waterLogs.$inferSelect;
