import { Asset } from 'expo-asset';
import { createStore, entries, set } from 'idb-keyval';
import initSqlJs, { type Database } from 'sql.js';
import wasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';
import type { SqlConnection, SqlValue } from '../../src/database/sqlConnection';
import type { DatabaseFiles } from '../../src/services/databaseFiles';

const fileStore = createStore('ampoule-databases', 'files');

function createConnection(
  database: Database,
  saveFile: (bytes: Uint8Array) => void,
): SqlConnection {
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function saveDatabase(): void {
    saveFile(database.export());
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

/** sql.js databases, unencrypted, kept in IndexedDB. */
export async function loadBrowserDatabaseFiles(): Promise<DatabaseFiles> {
  const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(wasmAsset).uri });
  const files = new Map(await entries<string, Uint8Array>(fileStore));
  return {
    exists: (fileName) => files.has(fileName),
    open: (fileName) =>
      createConnection(new sqlJs.Database(files.get(fileName)), (bytes) => {
        files.set(fileName, bytes);
        void set(fileName, bytes, fileStore);
      }),
  };
}
