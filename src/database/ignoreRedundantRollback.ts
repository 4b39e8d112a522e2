import type { SqlConnection } from './sqlConnection';

/**
 * SQLite rolls a transaction back by itself when the disk is full. Drizzle's own ROLLBACK then
 * fails, and that error would replace the disk-full error.
 */
export function ignoreRedundantRollback(connection: SqlConnection): SqlConnection {
  return {
    execute(sql, params) {
      try {
        return connection.execute(sql, params);
      } catch (error) {
        const isRedundantRollback =
          /^rollback/i.test(sql) &&
          /no transaction is active|no such savepoint/.test(String(error));
        if (!isRedundantRollback) throw error;
        return { columnNames: [], rows: [] };
      }
    },
    close: () => connection.close(),
  };
}
