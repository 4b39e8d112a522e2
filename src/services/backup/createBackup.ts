import { createBackupTables, insertBackupPhoto } from '../../database/backupTables';
import type { Journal } from '../../database/journal';
import { migrateDatabase } from '../../database/migrateDatabase';
import { listReferencedFileNames } from '../../database/photosRepository';
import type { SqlConnection } from '../../database/sqlConnection';
import { copyTables } from '../../database/tables';
import type { Settings } from '../../domain/settings/settings';
import { BACKUP_FILE_NAME } from '../startup/fileNames';
import type { BackupServices, ProgressListener } from './backupServices';

interface BackupRequest {
  journal: Journal;
  settings: Settings;
  passphrase: string;
  onProgress?: ProgressListener;
}

export interface CreatedBackup {
  uri: string;
  createdAt: number;
  /** The photos that are missing or damaged on this phone, and so absent from the backup. */
  skippedPhotoCount: number;
}

async function writeBackup(
  { clock, photoStore }: BackupServices,
  backup: SqlConnection,
  { journal, settings, onProgress }: BackupRequest,
): Promise<Omit<CreatedBackup, 'uri'>> {
  await migrateDatabase(backup);
  const createdAt = clock.getTime();
  copyTables(journal.connection, backup);
  createBackupTables(backup, { createdAt, settingsJson: JSON.stringify(settings) });

  const fileNames = [...new Set(listReferencedFileNames(journal.database))];
  let skippedPhotoCount = 0;
  for (const [index, fileName] of fileNames.entries()) {
    onProgress?.({ doneCount: index, totalCount: fileNames.length });
    const photo = await photoStore.readPhoto(fileName).catch(() => null);
    if (photo) insertBackupPhoto(backup, fileName, photo);
    else skippedPhotoCount += 1;
  }
  return { createdAt, skippedPhotoCount };
}

/** Writes the records, settings and photos to one SQLCipher file. A failure leaves no file. */
export async function createBackup(
  services: BackupServices,
  request: BackupRequest,
): Promise<CreatedBackup> {
  const { databaseFiles } = services;
  databaseFiles.delete(BACKUP_FILE_NAME);
  const backup = databaseFiles.openWithPassphrase(BACKUP_FILE_NAME, request.passphrase);
  try {
    const result = await writeBackup(services, backup, request).finally(() => backup.close());
    return { ...result, uri: databaseFiles.getUri(BACKUP_FILE_NAME) };
  } catch (error) {
    databaseFiles.delete(BACKUP_FILE_NAME);
    throw error;
  }
}
