import { createDatabase, type Database } from './database';
import { ignoreRedundantRollback } from './ignoreRedundantRollback';
import type { SqlConnection } from './sqlConnection';

/** A new object after each write, so that a query can depend on its identity. */
export interface JournalRevision {
  database: Database;
}

/** The open, migrated database, with change notification. */
export interface Journal {
  /** For reads. Writes go through `write`. */
  database: Database;
  connection: SqlConnection;
  /** Runs the synchronous `change` in one transaction, then notifies the subscribers. */
  write<Result>(change: (database: Database) => Result): Result;
  getRevision(): JournalRevision;
  subscribe(listener: () => void): () => void;
}

export function createJournal(connection: SqlConnection): Journal {
  const database = createDatabase(ignoreRedundantRollback(connection));
  const listeners = new Set<() => void>();
  let revision: JournalRevision = { database };

  return {
    database,
    connection,
    write(change) {
      const result = database.transaction(change);
      revision = { database };
      listeners.forEach((listener) => listener());
      return result;
    },
    getRevision: () => revision,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
