import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { POSES } from '../../domain/photos/progressPhoto';
import { timedRecordColumns } from './columns';

export const progressPhotos = sqliteTable(
  'progressPhotos',
  { ...timedRecordColumns, fileName: text().notNull(), pose: text({ enum: POSES }) },
  (table) => [index('progressPhotos_date').on(table.localDate, table.at)],
);

export type ProgressPhoto = typeof progressPhotos.$inferSelect;
