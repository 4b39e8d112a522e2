import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { DailySeries } from '../domain/charts/dailySeries';
import type { Database } from './database';

/**
 * Evaluates the aggregate `value` for each day of the rows that match `condition`, and omits a day
 * whose value is null. SQLite returns the series as one JSON text, because without a JIT, mapping
 * a year of rows in JavaScript costs more than the query.
 */
export function selectDailySeries(
  database: Database,
  table: SQLiteTable & { localDate: SQLiteColumn },
  value: SQL,
  condition: SQL | undefined,
): DailySeries {
  const { json } = database.get<{ json: string }>(sql`
    select json_group_array(json_object('x', unixepoch(localDate) / 86400, 'y', value)) as json
    from (
      select localDate, ${value} as value from ${table} where ${condition}
      group by localDate having value is not null order by localDate
    )`);
  return JSON.parse(json);
}
