import { and, between, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { DailySeries } from '../domain/charts/dailySeries';
import type { DateRange } from '../domain/time/localDate';
import type { Database } from './database';
import { prepareOnce } from './prepareOnce';

type DatedTable = SQLiteTable & { localDate: SQLiteColumn };

/**
 * Evaluates the aggregate `value` for each day of the rows that match `condition`, and omits a day
 * whose value is null. SQLite returns the series as two JSON arrays, because without a JIT, mapping
 * a year of rows in JavaScript costs more than the query.
 */
function prepareSeriesQuery(
  database: Database,
  table: DatedTable,
  value: SQL,
  condition: SQL | undefined,
): (parameters?: Record<string, string>) => DailySeries {
  const query = database
    .select({
      days: sql<string>`json_group_array(unixepoch(localDate) / 86400)`,
      values: sql<string>`json_group_array(dailyValue)`,
    })
    .from(
      sql`(select localDate, ${value} as dailyValue from ${table} where ${condition}
        group by localDate having dailyValue is not null order by localDate)`,
    )
    .prepare();
  return (parameters) => {
    const row = query.get(parameters);
    const days: number[] = JSON.parse(row?.days ?? '[]');
    const values: number[] = JSON.parse(row?.values ?? '[]');
    return values.map((y, index) => ({ x: days[index] ?? NaN, y }));
  };
}

export function selectDailySeries(
  database: Database,
  table: DatedTable,
  value: SQL,
  condition: SQL | undefined,
): DailySeries {
  return prepareSeriesQuery(database, table, value, condition)();
}

/** Like `selectDailySeries`, for a series that only its range varies. It is prepared once. */
export function defineDailySeries(
  table: DatedTable,
  value: SQL,
  condition?: SQL,
): (database: Database, range: DateRange) => DailySeries {
  const isInRange = between(table.localDate, sql.placeholder('from'), sql.placeholder('to'));
  const getQuery = prepareOnce((database) =>
    prepareSeriesQuery(database, table, value, and(condition, isInRange)),
  );
  return (database, { from, to }) => getQuery(database)({ from, to });
}
