import type { SqlConnection } from '../database/sqlConnection';

/** The SQLite build has no cipher, so it would write plaintext. */
export class CipherInactiveError extends Error {}

/** SQLite keeps a database in `fileName` plus these files beside it. */
export function listDatabaseFileNames(fileName: string): string[] {
  return ['', '-wal', '-shm', '-journal'].map((suffix) => fileName + suffix);
}

/** `PRAGMA key` takes no bound value, so the key is written as a literal. */
export function formatRawKeyPragma(hexKey: string): string {
  if (!/^[0-9a-f]{64}$/.test(hexKey)) throw new Error('hexKey must be 64 hexadecimal digits');
  return `PRAGMA key = "x'${hexKey}'"`;
}

/** NFC makes an accented letter match however a keyboard composes it. */
export function formatPassphrasePragma(passphrase: string): string {
  if (passphrase === '') throw new Error('passphrase is empty, which would disable encryption');
  return `PRAGMA key = '${passphrase.normalize('NFC').replaceAll("'", "''")}'`;
}

/** The SQLCipher files in the app's private database directory. */
export interface DatabaseFiles {
  exists(fileName: string): boolean;
  /**
   * Opens or creates `fileName` with a raw key of 64 hex digits. A wrong key fails on the first read.
   * @throws CipherInactiveError before anything is written.
   */
  open(fileName: string, hexKey: string): SqlConnection;
  /** Like `open`, with a key that SQLCipher derives from `passphrase`. */
  openWithPassphrase(fileName: string, passphrase: string): SqlConnection;
  /** Deletes a closed database and its side files. A missing file is no error. */
  delete(fileName: string): void;
  /** Renames a closed database. `newFileName` must not exist. */
  rename(fileName: string, newFileName: string): void;
  /** Copies the file at `sourceUri` into the directory. `fileName` must not exist. */
  copyFrom(sourceUri: string, fileName: string): Promise<void>;
  getUri(fileName: string): string;
}
