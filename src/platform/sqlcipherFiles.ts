import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '../database/sqlConnection';
import {
  CipherInactiveError,
  formatPassphrasePragma,
  formatRawKeyPragma,
  listDatabaseFileNames,
  type DatabaseFiles,
} from '../services/databaseFiles';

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

function openWithKey(fileName: string, keyPragma: string): SqlConnection {
  // A cached connection would outlive the deletion or replacement of its file.
  const connection = createConnection(openDatabaseSync(fileName, { useNewConnection: true }));
  connection.execute(keyPragma, []);
  if (!isCipherActive(connection)) {
    connection.close();
    throw new CipherInactiveError(`SQLCipher is not active for ${fileName}`);
  }
  return connection;
}

/** expo-sqlite reports a path, and expo-file-system takes a URI. */
function getDirectory(): Directory {
  return new Directory(`file://${defaultDatabaseDirectory}`);
}

function getFile(fileName: string): File {
  return new File(getDirectory(), fileName);
}

export const sqlcipherFiles: DatabaseFiles = {
  exists: (fileName) => getFile(fileName).exists,
  open: (fileName, hexKey) => openWithKey(fileName, formatRawKeyPragma(hexKey)),
  openWithPassphrase: (fileName, passphrase) =>
    openWithKey(fileName, formatPassphrasePragma(passphrase)),
  delete(fileName) {
    // expo-sqlite's deleteDatabaseSync leaves the side files behind.
    for (const file of listDatabaseFileNames(fileName).map(getFile)) {
      if (file.exists) file.delete();
    }
  },
  rename: (fileName, newFileName) => getFile(fileName).rename(newFileName),
  async copyFrom(sourceUri, fileName) {
    getDirectory().create({ idempotent: true });
    await new File(sourceUri).copy(getFile(fileName));
  },
  getUri: (fileName) => getFile(fileName).uri,
};
