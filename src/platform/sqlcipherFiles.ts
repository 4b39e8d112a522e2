import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '../database/sqlConnection';
import { CipherInactiveError, type DatabaseFiles } from '../services/databaseFiles';

function createConnection(database: SQLiteDatabase): SqlConnection {
  return {
    execute(sql, params) {
      const statement = database.prepareSync(sql);
      try {
        const result = statement.executeForRawResultSync<Record<string, SqlValue>>(params);
        return { rows: result.getAllSync(), columnNames: statement.getColumnNamesSync() };
      } finally {
        statement.finalizeSync();
      }
    },
    close: () => database.closeSync(),
  };
}

/** A plain SQLite build ignores `PRAGMA key`. `cipher_provider` answers only once a key is set. */
function isCipherActive(connection: SqlConnection): boolean {
  return ['cipher_version', 'cipher_provider'].every(
    (pragma) => connection.execute(`PRAGMA ${pragma}`, []).rows.length > 0,
  );
}

export const sqlcipherFiles: DatabaseFiles = {
  exists: (fileName) => new File(`file://${defaultDatabaseDirectory}`, fileName).exists,
  open(fileName, hexKey) {
    const connection = createConnection(openDatabaseSync(fileName));
    connection.execute(`PRAGMA key = "x'${hexKey}'"`, []);
    if (!isCipherActive(connection)) {
      connection.close();
      throw new CipherInactiveError(`SQLCipher is not active for ${fileName}`);
    }
    return connection;
  },
};
