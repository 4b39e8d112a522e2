import { useState } from 'react';
import type { Database } from '../database/database';
import { useJournalQuery } from './useJournalQuery';

const FIRST_PAGE_SIZE = 40;

export interface PagedRecords<Row> {
  records: Row[];
  loadMore(): void;
}

/** Like `useJournalQuery`, for a query that takes a row limit. `loadMore` doubles the limit. */
export function usePagedQuery<Args extends unknown[], Row>(
  query: (database: Database, limit: number, ...args: Args) => Row[],
  ...args: Args
): PagedRecords<Row> {
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  const records = useJournalQuery<[number, ...Args], Row[]>(query, limit, ...args);
  return {
    records,
    loadMore() {
      if (records.length >= limit) setLimit(limit * 2);
    },
  };
}
