/**
 * A backup is a migrated journal plus these two tables. They lie outside the migrations, so every
 * release must keep reading them in this form.
 */
import type { SqlConnection } from './sqlConnection';
import { listTableNames } from './tables';

export interface BackupManifest {
  createdAt: number;
  settingsJson: string;
}

interface BackupPhoto {
  full: Uint8Array;
  thumbnail: Uint8Array;
}

export function createBackupTables(connection: SqlConnection, manifest: BackupManifest): void {
  connection.execute(
    'CREATE TABLE backupManifest (createdAt integer NOT NULL, settingsJson text NOT NULL)',
    [],
  );
  connection.execute(
    'CREATE TABLE backupPhotos (fileName text PRIMARY KEY, fullJpeg blob NOT NULL, thumbnailJpeg blob NOT NULL)',
    [],
  );
  connection.execute('INSERT INTO backupManifest VALUES (?, ?)', [
    manifest.createdAt,
    manifest.settingsJson,
  ]);
}

/** Returns null for a database that is not a backup. */
export function findBackupManifest(connection: SqlConnection): BackupManifest | null {
  if (!listTableNames(connection).includes('backupManifest')) return null;
  const [row] = connection.execute('SELECT createdAt, settingsJson FROM backupManifest', []).rows;
  return row ? { createdAt: Number(row[0]), settingsJson: String(row[1]) } : null;
}

export function insertBackupPhoto(
  connection: SqlConnection,
  fileName: string,
  { full, thumbnail }: BackupPhoto,
): void {
  connection.execute('INSERT INTO backupPhotos VALUES (?, ?, ?)', [fileName, full, thumbnail]);
}

export function listBackupPhotoNames(connection: SqlConnection): string[] {
  const { rows } = connection.execute('SELECT fileName FROM backupPhotos', []);
  return rows.map(([fileName]) => String(fileName));
}

export function getBackupPhoto(connection: SqlConnection, fileName: string): BackupPhoto {
  const sql = 'SELECT fullJpeg, thumbnailJpeg FROM backupPhotos WHERE fileName = ?';
  const [full, thumbnail] = connection.execute(sql, [fileName]).rows[0] ?? [];
  return { full: full as Uint8Array, thumbnail: thumbnail as Uint8Array };
}
