import { randomBytes } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { CipherInactiveError } from '../../../src/services/databaseFiles';
import { DATABASE_KEY_NAME } from '../../../src/services/startup/databaseKey';
import { JOURNAL_FILE_NAME } from '../../../src/services/startup/fileNames';
import type { StartupFault } from '../../../src/services/startup/startupFault';
import type { TestServices } from '../createTestServices';
import { dumpTables, withSession } from './backupFixtures';

function executeSql(phone: TestServices, sql: string): Promise<unknown> {
  return withSession(phone, ({ journal }) => journal.connection.execute(sql, []));
}

/** Leaves every migration pending, and lets SQLite grow the file no further. */
async function fillDisk(phone: TestServices): Promise<void> {
  await withSession(phone, ({ journal: { connection } }) => {
    connection.execute('PRAGMA foreign_keys = OFF', []);
    for (const name of Object.keys(dumpTables(connection))) {
      connection.execute(`DROP TABLE ${name}`, []);
    }
    connection.execute('DELETE FROM __drizzle_migrations', []);
    connection.execute('VACUUM', []);
  });
  const { open } = phone.databaseFiles;
  jest.spyOn(phone.databaseFiles, 'open').mockImplementationOnce((fileName, hexKey) => {
    const connection = open(fileName, hexKey);
    connection.execute('PRAGMA max_page_count = 1', []);
    return connection;
  });
}

/** Each puts a phone that has a journal into the state that causes its fault. */
export const FAULT_INJECTORS = {
  missingKey: (phone) => phone.secretStorage.removeItem(DATABASE_KEY_NAME),
  unreadableKeychain: (phone) =>
    jest
      .spyOn(phone.secretStorage, 'getItem')
      .mockRejectedValueOnce(new Error('User interaction is not allowed.')),
  corruptDatabase: (phone) =>
    writeFileSync(phone.databaseFiles.getUri(JOURNAL_FILE_NAME), randomBytes(8192)),
  // The first migration then runs again and meets its own tables.
  failedMigration: (phone) => executeSql(phone, 'DELETE FROM __drizzle_migrations'),
  newerDatabase: (phone) =>
    executeSql(phone, "INSERT INTO __drizzle_migrations (hash, created_at) VALUES ('', 9e12)"),
  diskFull: fillDisk,
  inactiveCipher: (phone) =>
    jest.spyOn(phone.databaseFiles, 'open').mockImplementationOnce(() => {
      throw new CipherInactiveError();
    }),
} satisfies Partial<Record<StartupFault, (phone: TestServices) => unknown>>;
