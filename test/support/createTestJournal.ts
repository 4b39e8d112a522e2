import BetterSqlite from 'better-sqlite3-multiple-ciphers';
import { createJournal, type Journal } from '../../src/database/journal';
import { migrateDatabase } from '../../src/database/migrateDatabase';
import { createNodeConnection } from './nodeDatabaseFiles';

/** An empty, migrated journal in memory, for repository tests. */
export async function createTestJournal(): Promise<Journal> {
  const connection = createNodeConnection(new BetterSqlite(':memory:'));
  await migrateDatabase(connection);
  return createJournal(connection);
}
