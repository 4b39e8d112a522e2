import { findBackupManifest, type BackupManifest } from '../../database/backupTables';
import { createDatabase } from '../../database/database';
import {
  countRecords,
  findFirstRecordDate,
  type RecordCount,
} from '../../database/journalSummaryRepository';
import { hasNewerSchema, migrateDatabase } from '../../database/migrateDatabase';
import type { SqlConnection } from '../../database/sqlConnection';
import type { LocalDate } from '../../domain/time/localDate';
import { isDiskFullError, matchesErrorChain } from '../describeSaveError';
import { BACKUP_FILE_NAME } from '../startup/fileNames';
import { isCorruptionError } from '../startup/startupFault';
import type { StorageServices } from '../startup/storageServices';

/** SQLCipher 4's page size. A backup is a whole number of pages. */
const PAGE_BYTE_COUNT = 4096;

export type BackupFault =
  'notABackup' | 'wrongPassphrase' | 'damaged' | 'newerRelease' | 'diskFull' | 'unexpected';

class BackupError extends Error {
  constructor(readonly fault: BackupFault) {
    super(`The backup was rejected with fault ${fault}`);
  }
}

export function classifyBackupFault(error: unknown): BackupFault {
  if (error instanceof BackupError) return error.fault;
  if (isDiskFullError(error)) return 'diskFull';
  return isCorruptionError(error) ? 'damaged' : 'unexpected';
}

/** Rules out most foreign and truncated files before a passphrase is asked for. */
export function isValidBackupSize(byteCount: number): boolean {
  return byteCount > 0 && byteCount % PAGE_BYTE_COUNT === 0;
}

export interface BackupSource {
  uri: string;
  passphrase: string;
}

function readManifest(connection: SqlConnection): BackupManifest {
  let manifest: BackupManifest | null;
  try {
    manifest = findBackupManifest(connection);
  } catch (error) {
    // Only the first page fails this way. A truncated file is reported as malformed.
    const isUndecryptable = matchesErrorChain(error, /file is not a database/);
    throw isUndecryptable ? new BackupError('wrongPassphrase') : error;
  }
  if (manifest === null) throw new BackupError('notABackup');
  return manifest;
}

/** Runs `read` on a temporary copy of the backup, migrated to this release's schema. */
export async function readBackup<Result>(
  { databaseFiles }: StorageServices,
  { uri, passphrase }: BackupSource,
  read: (connection: SqlConnection, manifest: BackupManifest) => Result | Promise<Result>,
): Promise<Result> {
  let connection: SqlConnection | undefined;
  try {
    databaseFiles.delete(BACKUP_FILE_NAME);
    await databaseFiles.copyFrom(uri, BACKUP_FILE_NAME);
    connection = databaseFiles.openWithPassphrase(BACKUP_FILE_NAME, passphrase);
    const manifest = readManifest(connection);
    if (hasNewerSchema(connection)) throw new BackupError('newerRelease');
    await migrateDatabase(connection);
    return await read(connection, manifest);
  } finally {
    connection?.close();
    databaseFiles.delete(BACKUP_FILE_NAME);
  }
}

export interface BackupSummary {
  createdAt: number;
  firstRecordDate: LocalDate | null;
  recordCounts: RecordCount[];
}

export function inspectBackup(
  services: StorageServices,
  source: BackupSource,
): Promise<BackupSummary> {
  return readBackup(services, source, (connection, { createdAt }) => {
    const database = createDatabase(connection);
    return {
      createdAt,
      firstRecordDate: findFirstRecordDate(database, null),
      recordCounts: countRecords(database),
    };
  });
}
