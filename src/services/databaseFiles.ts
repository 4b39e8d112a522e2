import type { SqlConnection } from '../database/sqlConnection';

/** The SQLite build has no cipher, so it would write plaintext. */
export class CipherInactiveError extends Error {}

/** The SQLCipher files in the app's private database directory. */
export interface DatabaseFiles {
  exists(fileName: string): boolean;
  /**
   * Opens or creates `fileName` with a raw key of 64 hex digits. A wrong key fails on the first read.
   * @throws CipherInactiveError before anything is written.
   */
  open(fileName: string, hexKey: string): SqlConnection;
}
