import type { SqlConnection } from './sqlConnection';

export const MIGRATIONS_TABLE_NAME = '__drizzle_migrations';

/** Keeps each INSERT far below SQLite's limit of 32,766 bound values. */
const COPY_BATCH_SIZE = 200;

export function listTableNames(connection: SqlConnection): string[] {
  const sql = "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT GLOB 'sqlite_*'";
  return connection.execute(sql, []).rows.map(([name]) => String(name));
}

function copyTable(source: SqlConnection, target: SqlConnection, tableName: string): void {
  const columns = target
    .execute('SELECT name FROM pragma_table_info(?)', [tableName])
    .rows.map(([name]) => `\`${name}\``);
  const rowPlaceholder = `(${columns.map(() => '?').join()})`;
  const selectSql = `SELECT rowid, ${columns.join()} FROM \`${tableName}\` WHERE rowid > ? ORDER BY rowid LIMIT ${COPY_BATCH_SIZE}`;

  let { rows } = source.execute(selectSql, [Number.MIN_SAFE_INTEGER]);
  while (rows.length > 0) {
    target.execute(
      `INSERT INTO \`${tableName}\` (${columns.join()}) VALUES ${rows.map(() => rowPlaceholder).join()}`,
      rows.flatMap((row) => row.slice(1)),
    );
    const lastRowId = Number(rows[rows.length - 1]?.[0]);
    ({ rows } = source.execute(selectSql, [lastRowId]));
  }
}

/**
 * Fills each table of the empty, migrated `target` from `source`. It is synchronous, so no write can
 * interleave. After a failure, the caller discards `target`.
 */
export function copyTables(source: SqlConnection, target: SqlConnection): void {
  // A child table may be filled before its parent.
  target.execute('PRAGMA foreign_keys = OFF', []);
  target.execute('BEGIN', []);
  for (const tableName of listTableNames(target)) {
    if (tableName !== MIGRATIONS_TABLE_NAME) copyTable(source, target, tableName);
  }
  target.execute('COMMIT', []);
}
