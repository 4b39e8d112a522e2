import { discardStagedRestore } from '../backup/stagedRestore';
import { clearPremiumData } from '../premium/clearPremiumData';
import type { Services } from '../services';
import { SETTINGS_STORAGE_KEY } from '../settingsStorage';
import { DATABASE_KEY_NAME } from '../startup/databaseKey';
import { BACKUP_FILE_NAME, JOURNAL_FILE_NAME } from '../startup/fileNames';

/**
 * Deletes everything that the app stores. The journal must be closed. A failed step does not stop
 * the later ones, and the first failure is rethrown at the end.
 */
export async function eraseAllData(services: Services): Promise<void> {
  const { databaseFiles, documents, photoStore, plainStorage, reminders, secretStorage } = services;
  // The journal goes first, so that an interruption cannot leave records without their key.
  const steps = [
    () => databaseFiles.delete(JOURNAL_FILE_NAME),
    () => secretStorage.removeItem(DATABASE_KEY_NAME),
    () => discardStagedRestore(services),
    () => photoStore.deleteAll(),
    () => databaseFiles.delete(BACKUP_FILE_NAME),
    () => documents.deleteTemporaryFiles(),
    () => reminders.cancelAll(),
    () => clearPremiumData(services),
    () => plainStorage.removeItem(SETTINGS_STORAGE_KEY),
  ];

  const errors: unknown[] = [];
  for (const runStep of steps) {
    try {
      await runStep();
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}
