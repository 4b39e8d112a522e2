import { drizzle, type ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import type { SqlConnection, SqlValue } from './sqlConnection';

/** A database or a transaction on it. Every repository function takes one first. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;

type ExpoClient = Parameters<typeof drizzle>[0];

export function createDatabase(connection: SqlConnection): ExpoSQLiteDatabase {
  const client = {
    prepareSync: (sql: string) => ({
      executeSync(params: SqlValue[]) {
        const { columnNames, rows } = connection.execute(sql, params);
        const records = rows.map((row) =>
          Object.fromEntries(columnNames.map((name, index) => [name, row[index]])),
        );
        return { getAllSync: () => records, getFirstSync: () => records[0] };
      },
      executeForRawResultSync(params: SqlValue[]) {
        const { rows } = connection.execute(sql, params);
        return { getAllSync: () => rows };
      },
    }),
  };
  // Drizzle's Expo driver calls only the methods above. Given the real client, it would never
  // finalize a statement, and the tests could not run the phone's code path.
  return drizzle(client as unknown as ExpoClient);
}
