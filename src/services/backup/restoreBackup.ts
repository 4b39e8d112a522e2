import { getBackupPhoto, listBackupPhotoNames } from '../../database/backupTables';
import { migrateDatabase } from '../../database/migrateDatabase';
import type { SqlConnection } from '../../database/sqlConnection';
import { copyTables } from '../../database/tables';
import { mergeRestoredSettings } from '../../domain/backup/mergeRestoredSettings';
import type { PhotoStore } from '../photos/photoStore';
import { loadSettings } from '../settingsStorage';
import { BACKUP_FILE_NAME, JOURNAL_FILE_NAME } from '../startup/fileNames';
import type { BackupServices, ProgressListener } from './backupServices';
import { readBackup, type BackupSource } from './readBackup';
import { commitStagedRestore, createStagedDatabase, discardStagedRestore } from './stagedRestore';

async function stageRecords(services: BackupServices, backup: SqlConnection): Promise<void> {
  const staged = await createStagedDatabase(services);
  try {
    await migrateDatabase(staged);
    copyTables(backup, staged);
  } finally {
    staged.close();
  }
}

async function addPhotos(
  photoStore: PhotoStore,
  backup: SqlConnection,
  onProgress?: ProgressListener,
): Promise<void> {
  const fileNames = listBackupPhotoNames(backup);
  for (const [index, fileName] of fileNames.entries()) {
    onProgress?.({ doneCount: index, totalCount: fileNames.length });
    // A file name identifies one image for good. Rewriting an intact one could only damage it.
    const storedPhoto = await photoStore.readPhoto(fileName).catch(() => null);
    if (!storedPhoto) await photoStore.writePhoto(fileName, getBackupPhoto(backup, fileName));
  }
}

async function undoStaging(services: BackupServices, keptPhotoNames: Set<string>): Promise<void> {
  const { databaseFiles, photoStore } = services;
  await discardStagedRestore(services);
  databaseFiles.delete(BACKUP_FILE_NAME);
  for (const fileName of await photoStore.listFileNames()) {
    if (!keptPhotoNames.has(fileName)) await photoStore.deletePhoto(fileName);
  }
}

/**
 * Stages and commits a restore, which takes effect at the next `openSession`. On a rejection, the
 * journal and its photos are as they were.
 */
export async function restoreBackup(
  services: BackupServices,
  source: BackupSource,
  onProgress?: ProgressListener,
): Promise<void> {
  const { databaseFiles, photoStore } = services;
  const currentSettings = await loadSettings(services, databaseFiles.exists(JOURNAL_FILE_NAME));
  const currentPhotoNames = new Set(await photoStore.listFileNames());
  try {
    const settings = await readBackup(services, source, async (backup, manifest) => {
      await stageRecords(services, backup);
      await addPhotos(photoStore, backup, onProgress);
      return mergeRestoredSettings(currentSettings, manifest);
    });
    await commitStagedRestore(services, settings);
  } catch (error) {
    // The next start removes whatever this clean-up cannot, so its failure must not mask `error`.
    await undoStaging(services, currentPhotoNames).catch(() => undefined);
    throw error;
  }
}
