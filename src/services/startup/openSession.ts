import { createJournal, type Journal } from '../../database/journal';
import { migrateDatabase } from '../../database/migrateDatabase';
import type { Settings } from '../../domain/settings/settings';
import type { CoreServices } from '../coreServices';
import { loadSettings } from '../settingsStorage';

export const JOURNAL_FILE_NAME = 'journal.db';
export const DATABASE_KEY_NAME = 'databaseKey';

const KEY_BYTE_COUNT = 32;

export interface Session {
  journal: Journal;
  settings: Settings;
}

async function createDatabaseKey(services: CoreServices): Promise<string> {
  const bytes = await services.generateRandomBytes(KEY_BYTE_COUNT);
  const hexKey = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  await services.secretStorage.setItem(DATABASE_KEY_NAME, hexKey);
  return hexKey;
}

/** Opens the journal, creating it and its key on a first launch. */
export async function openSession(services: CoreServices): Promise<Session> {
  const hasJournal = services.databaseFiles.exists(JOURNAL_FILE_NAME);
  const settings = await loadSettings(services, hasJournal);
  const hexKey = hasJournal
    ? await services.secretStorage.getItem(DATABASE_KEY_NAME)
    : await createDatabaseKey(services);
  if (hexKey === null) {
    throw new Error(`${JOURNAL_FILE_NAME} exists, but secretStorage has no ${DATABASE_KEY_NAME}`);
  }

  const connection = services.databaseFiles.open(JOURNAL_FILE_NAME, hexKey);
  try {
    connection.execute('PRAGMA journal_mode = WAL', []);
    await migrateDatabase(connection);
  } catch (error) {
    connection.close();
    throw error;
  }
  return { journal: createJournal(connection), settings };
}
