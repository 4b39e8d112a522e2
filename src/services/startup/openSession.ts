import { createJournal, type Journal } from '../../database/journal';
import { hasNewerSchema, migrateDatabase } from '../../database/migrateDatabase';
import type { SqlConnection } from '../../database/sqlConnection';
import type { Settings } from '../../domain/settings/settings';
import { finishCommittedRestore } from '../backup/stagedRestore';
import { loadSettings } from '../settingsStorage';
import { createDatabaseKey, DATABASE_KEY_NAME } from './databaseKey';
import { JOURNAL_FILE_NAME } from './fileNames';
import { StartupError } from './startupFault';
import type { StorageServices } from './storageServices';

export interface Session {
  journal: Journal;
  settings: Settings;
}

/** A key is generated only when no journal exists, because it replaces any stored one. */
async function loadOrCreateKey(services: StorageServices, hasJournal: boolean): Promise<string> {
  const keyPromise = hasJournal
    ? services.secretStorage.getItem(DATABASE_KEY_NAME)
    : createDatabaseKey(services, DATABASE_KEY_NAME);
  const hexKey = await keyPromise.catch((error: unknown) => {
    throw new StartupError('unreadableKeychain', error);
  });
  if (hexKey === null) throw new StartupError('missingKey');
  return hexKey;
}

async function prepareJournal(connection: SqlConnection): Promise<void> {
  if (hasNewerSchema(connection)) throw new StartupError('newerDatabase');
  connection.execute('PRAGMA journal_mode = WAL', []);
  await migrateDatabase(connection).catch((error: unknown) => {
    throw new StartupError('failedMigration', error);
  });
}

/** Opens the journal, creating it on a first launch. `classifyFault` diagnoses a rejection. */
export async function openSession(services: StorageServices): Promise<Session> {
  await finishCommittedRestore(services);
  const hasJournal = services.databaseFiles.exists(JOURNAL_FILE_NAME);
  const settings = await loadSettings(services, hasJournal);
  const hexKey = await loadOrCreateKey(services, hasJournal);

  const connection = services.databaseFiles.open(JOURNAL_FILE_NAME, hexKey);
  try {
    await prepareJournal(connection);
  } catch (error) {
    connection.close();
    throw error;
  }
  return { journal: createJournal(connection), settings };
}
