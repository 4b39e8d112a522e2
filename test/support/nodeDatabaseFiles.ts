import BetterSqlite from 'better-sqlite3-multiple-ciphers';
import { copyFileSync, existsSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import type { SqlConnection, SqlValue } from '../../src/database/sqlConnection';
import {
  formatPassphrasePragma,
  formatRawKeyPragma,
  listDatabaseFileNames,
  type DatabaseFiles,
} from '../../src/services/databaseFiles';

export function createNodeConnection(database: BetterSqlite.Database): SqlConnection {
  return {
    execute(sql, params) {
      try {
        const statement = database.prepare(sql);
        if (!statement.reader) {
          statement.run(params);
          return { columnNames: [], rows: [] };
        }
        const columnNames = statement.columns().map((column) => column.name);
        // Array.from moves the rows into Jest's realm, where toEqual can compare them.
        const rows = Array.from(statement.raw().all(params) as SqlValue[][]);
        return { columnNames, rows };
      } catch (error) {
        // The addon's error class belongs to the first test file that loaded it.
        throw new Error((error as Error).message);
      }
    },
    close: () => void database.close(),
  };
}

/** Files in `directory`, in the SQLCipher 4 format that the phone writes. URIs are plain paths. */
export function createNodeDatabaseFiles(directory: string): DatabaseFiles {
  const getPath = (fileName: string): string => join(directory, fileName);

  function openWithKey(fileName: string, keyPragma: string): SqlConnection {
    const database = new BetterSqlite(getPath(fileName));
    database.pragma("cipher = 'sqlcipher'");
    database.pragma('legacy = 4');
    database.exec(keyPragma);
    return createNodeConnection(database);
  }

  return {
    exists: (fileName) => existsSync(getPath(fileName)),
    open: (fileName, hexKey) => openWithKey(fileName, formatRawKeyPragma(hexKey)),
    openWithPassphrase: (fileName, passphrase) =>
      openWithKey(fileName, formatPassphrasePragma(passphrase)),
    delete: (fileName) =>
      listDatabaseFileNames(fileName).forEach((name) => rmSync(getPath(name), { force: true })),
    rename: (fileName, newFileName) => renameSync(getPath(fileName), getPath(newFileName)),
    copyFrom: async (sourceUri, fileName) => copyFileSync(sourceUri, getPath(fileName)),
    getUri: getPath,
  };
}
