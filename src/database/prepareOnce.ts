import type { Database } from './database';

/**
 * Returns a getter for a prepared query, which it builds once for each database. Without a JIT,
 * Drizzle takes several times longer to build a small query than SQLite takes to run it.
 */
export function prepareOnce<Query>(
  prepareQuery: (database: Database) => Query,
): (database: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (database) => {
    const query = queries.get(database) ?? prepareQuery(database);
    queries.set(database, query);
    return query;
  };
}
