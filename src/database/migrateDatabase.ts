import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { createDatabase } from './database';
import { ignoreRedundantRollback } from './ignoreRedundantRollback';
import migrationBundle from './migrations/bundle.json';
import type { SqlConnection } from './sqlConnection';
import { listTableNames, MIGRATIONS_TABLE_NAME } from './tables';

const LATEST_MIGRATION_TIME = Math.max(...migrationBundle.journal.entries.map(({ when }) => when));

/** True if a later release has applied a migration that this release does not have. */
export function hasNewerSchema(connection: SqlConnection): boolean {
  if (!listTableNames(connection).includes(MIGRATIONS_TABLE_NAME)) return false;
  const sql = `SELECT 1 FROM ${MIGRATIONS_TABLE_NAME} WHERE created_at > ?`;
  return connection.execute(sql, [LATEST_MIGRATION_TIME]).rows.length > 0;
}

/** Applies the pending migrations in one transaction and leaves foreign keys enforced. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  // With foreign keys on, a migration that rebuilds a table deletes that table's child rows.
  connection.execute('PRAGMA foreign_keys = OFF', []);
  await migrate(createDatabase(ignoreRedundantRollback(connection)), migrationBundle);
  connection.execute('PRAGMA foreign_keys = ON', []);
}
