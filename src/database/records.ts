import { between, desc, eq, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { DateRange } from '../domain/time/localDate';
import type { Database } from './database';

type KeyedTable = SQLiteTable & { id: SQLiteColumn };

export function isInRange(table: { localDate: SQLiteColumn }, { from, to }: DateRange): SQL {
  return between(table.localDate, from, to);
}

/** The order of a history. It matches each table's (localDate, at) index. */
export function orderNewestFirst(table: { localDate: SQLiteColumn; at: SQLiteColumn }): SQL[] {
  return [desc(table.localDate), desc(table.at)];
}

export function findRecord<Table extends KeyedTable>(
  database: Database,
  table: Table,
  id: string,
): Table['$inferSelect'] | null {
  return database.select().from(table).where(eq(table.id, id)).get() ?? null;
}

/** Inserts `record`, or replaces the row that has its id. */
export function upsertRecord<Table extends KeyedTable>(
  database: Database,
  table: Table,
  record: Table['$inferInsert'],
): void {
  database.insert(table).values(record).onConflictDoUpdate({ target: table.id, set: record }).run();
}

export function deleteRecord(database: Database, table: KeyedTable, id: string): void {
  database.delete(table).where(eq(table.id, id)).run();
}

/** Keeps each statement far below SQLite's limit of 32,766 bound values. */
const INSERT_BATCH_SIZE = 200;

export function insertRecords<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  records: Table['$inferInsert'][],
): void {
  for (let start = 0; start < records.length; start += INSERT_BATCH_SIZE) {
    database
      .insert(table)
      .values(records.slice(start, start + INSERT_BATCH_SIZE))
      .run();
  }
}
