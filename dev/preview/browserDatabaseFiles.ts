import { Asset } from 'expo-asset';
import { createStore, del, entries, set } from 'idb-keyval';
import initSqlJs, { type Database } from 'sql.js';
import wasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';
import type { SqlConnection, SqlValue } from '../../src/database/sqlConnection';
import type { DatabaseFiles } from '../../src/services/databaseFiles';
import type { StartupFault } from '../../src/services/startup/startupFault';
import { simulateStartupFault } from './security/simulateStartupFault';
import { STAND_IN_MEASURE_NAME } from './standInMeasure';
import { readUrlParameter } from './urlParameters';

const fileStore = createStore('ampoule-databases', 'files');

function createConnection(
  database: Database,
  saveFile: (bytes: Uint8Array) => void,
): SqlConnection {
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function saveDatabase(): void {
    const start = performance.now();
    saveFile(database.export());
    // idb-keyval clones the bytes in a microtask, which precedes this one.
    queueMicrotask(() => performance.measure(STAND_IN_MEASURE_NAME, { start }));
    // export() resets every PRAGMA.
    database.run('PRAGMA foreign_keys = ON');
  }

  return {
    execute(sql, params) {
      const statement = database.prepare(sql, params);
      try {
        const rows: SqlValue[][] = [];
        while (statement.step()) rows.push(statement.get());
        return { columnNames: statement.getColumnNames(), rows };
      } finally {
        statement.free();
        // export() must run outside a transaction, so it waits for the next task.
        if (/^commit/i.test(sql)) {
          clearTimeout(saveTimer);
          saveTimer = setTimeout(saveDatabase);
        }
      }
    },
    close() {
      clearTimeout(saveTimer);
      saveDatabase();
      database.close();
    },
  };
}

/** sql.js has no cipher. This checksum in `user_version` lets it reject a wrong passphrase. */
function computeChecksum(passphrase: string): number {
  return [...passphrase].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) | 0, 1);
}

/** sql.js databases, unencrypted, kept in IndexedDB. The URL's `fault` fails start-up. */
export async function loadBrowserDatabaseFiles(): Promise<DatabaseFiles> {
  const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(wasmAsset).uri });
  const loadStart = performance.now();
  const files = new Map(await entries<string, Uint8Array>(fileStore));
  performance.measure(STAND_IN_MEASURE_NAME, { start: loadStart });

  function readFile(fileName: string): Uint8Array<ArrayBuffer> {
    return new Uint8Array(files.get(fileName) ?? []);
  }

  function writeFile(fileName: string, bytes: Uint8Array): void {
    files.set(fileName, bytes);
    void set(fileName, bytes, fileStore);
  }

  function deleteFile(fileName: string): void {
    files.delete(fileName);
    void del(fileName, fileStore);
  }

  function openFile(fileName: string): SqlConnection {
    const start = performance.now();
    const database = new sqlJs.Database(readFile(fileName));
    performance.measure(STAND_IN_MEASURE_NAME, { start });
    return createConnection(database, (bytes) => writeFile(fileName, bytes));
  }

  const databaseFiles: DatabaseFiles = {
    exists: (fileName) => files.has(fileName),
    open: openFile,
    openWithPassphrase(fileName, passphrase) {
      const connection = openFile(fileName);
      const checksum = computeChecksum(passphrase);
      if (!files.has(fileName)) connection.execute(`PRAGMA user_version = ${checksum}`, []);
      return {
        ...connection,
        execute(sql, params) {
          if (connection.execute('PRAGMA user_version', []).rows[0]?.[0] !== checksum) {
            throw new Error('file is not a database');
          }
          return connection.execute(sql, params);
        },
      };
    },
    delete: deleteFile,
    rename(fileName, newFileName) {
      writeFile(newFileName, readFile(fileName));
      deleteFile(fileName);
    },
    async copyFrom(sourceUri, fileName) {
      const response = await fetch(sourceUri);
      writeFile(fileName, new Uint8Array(await response.arrayBuffer()));
    },
    getUri: (fileName) => URL.createObjectURL(new Blob([readFile(fileName)])),
  };
  const fault = readUrlParameter('fault') as StartupFault | null;
  return fault === null ? databaseFiles : simulateStartupFault(databaseFiles, fault);
}
