import { integer, text } from 'drizzle-orm/sqlite-core';

/** The id and the `Timestamp` of a timed record. Index each such table on (localDate, at). */
export const timedRecordColumns = {
  id: text().primaryKey(),
  at: integer().notNull(),
  localDate: text().notNull(),
  localTime: text().notNull(),
};
