import BetterSqlite from 'better-sqlite3-multiple-ciphers';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { SqlConnection, SqlValue } from '../../src/database/sqlConnection';
import type { DatabaseFiles } from '../../src/services/databaseFiles';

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

/** Files in `directory`, in the SQLCipher 4 format that the phone writes. */
export function createNodeDatabaseFiles(directory: string): DatabaseFiles {
  return {
    exists: (fileName) => existsSync(join(directory, fileName)),
    open(fileName, hexKey) {
      const database = new BetterSqlite(join(directory, fileName));
      database.pragma("cipher = 'sqlcipher'");
      database.pragma('legacy = 4');
      database.pragma(`key = "x'${hexKey}'"`);
      return createNodeConnection(database);
    },
  };
}
