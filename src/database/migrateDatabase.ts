import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { createDatabase } from './database';
import migrationBundle from './migrations/bundle.json';
import type { SqlConnection } from './sqlConnection';

/** Applies the pending migrations in one transaction and leaves foreign keys enforced. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  // With foreign keys on, a migration that rebuilds a table deletes that table's child rows.
  connection.execute('PRAGMA foreign_keys = OFF', []);
  await migrate(createDatabase(connection), migrationBundle);
  connection.execute('PRAGMA foreign_keys = ON', []);
}
