/**
 * A restore builds a second journal under its own key, and commits with one storage write. Until
 * that write, the current journal is untouched. After it, every start-up repeats the swap until it
 * has completed, so the process can be killed at any point.
 */
import type { SqlConnection } from '../../database/sqlConnection';
import type { Settings } from '../../domain/settings/settings';
import { SETTINGS_STORAGE_KEY } from '../settingsStorage';
import { createDatabaseKey, DATABASE_KEY_NAME } from '../startup/databaseKey';
import { JOURNAL_FILE_NAME, STAGED_FILE_NAME } from '../startup/fileNames';
import type { StorageServices } from '../startup/storageServices';

const STAGED_KEY_NAME = 'stagedDatabaseKey';
/** Its presence marks the staged journal as committed. */
const STAGED_SETTINGS_STORAGE_KEY = 'stagedSettings';

export async function discardStagedRestore(services: StorageServices): Promise<void> {
  await services.plainStorage.removeItem(STAGED_SETTINGS_STORAGE_KEY);
  services.databaseFiles.delete(STAGED_FILE_NAME);
  await services.secretStorage.removeItem(STAGED_KEY_NAME);
}

export async function createStagedDatabase(services: StorageServices): Promise<SqlConnection> {
  await discardStagedRestore(services);
  const hexKey = await createDatabaseKey(services, STAGED_KEY_NAME);
  return services.databaseFiles.open(STAGED_FILE_NAME, hexKey);
}

/** The staged database must be complete and closed. */
export function commitStagedRestore(services: StorageServices, settings: Settings): Promise<void> {
  return services.plainStorage.setItem(STAGED_SETTINGS_STORAGE_KEY, JSON.stringify(settings));
}

/** Swaps a committed restore in, and discards an uncommitted one. The journal must be closed. */
export async function finishCommittedRestore(services: StorageServices): Promise<void> {
  const { databaseFiles, plainStorage, secretStorage } = services;
  const settingsJson = await plainStorage.getItem(STAGED_SETTINGS_STORAGE_KEY);
  const hasStagedFile = databaseFiles.exists(STAGED_FILE_NAME);
  if (settingsJson === null) {
    if (hasStagedFile) await discardStagedRestore(services);
    return;
  }

  if (hasStagedFile) {
    const hexKey = await secretStorage.getItem(STAGED_KEY_NAME);
    // Without its key the staged journal is unreadable, so it must not replace the current one.
    if (hexKey === null) return discardStagedRestore(services);
    await secretStorage.setItem(DATABASE_KEY_NAME, hexKey);
    databaseFiles.delete(JOURNAL_FILE_NAME);
    databaseFiles.rename(STAGED_FILE_NAME, JOURNAL_FILE_NAME);
  }
  await plainStorage.setItem(SETTINGS_STORAGE_KEY, settingsJson);
  await discardStagedRestore(services);
}
