import { useState } from 'react';
import type { Database } from '../database/database';
import { useJournalQuery } from './useJournalQuery';

const FIRST_PAGE_SIZE = 40;

export interface PagedRecords<Row> {
  records: Row[];
  loadMore(): void;
}

type PagedQuery<Args extends unknown[], Row> = (
  database: Database,
  limit: number,
  ...args: Args
) => Row[];

/** Like `useJournalQuery`, for a query that takes a row limit. `loadMore` doubles the limit. */
export function usePagedQuery<Args extends unknown[], Row>(
  query: PagedQuery<Args, Row>,
  ...args: Args
): PagedRecords<Row> {
  return useSizedPagedQuery(FIRST_PAGE_SIZE, query, ...args);
}

/** Like `usePagedQuery`, with `firstPageSize` as the initial limit. */
export function useSizedPagedQuery<Args extends unknown[], Row>(
  firstPageSize: number,
  query: PagedQuery<Args, Row>,
  ...args: Args
): PagedRecords<Row> {
  const [limit, setLimit] = useState(firstPageSize);
  const records = useJournalQuery<[number, ...Args], Row[]>(query, limit, ...args);
  return {
    records,
    loadMore() {
      if (records.length >= limit) setLimit(limit * 2);
    },
  };
}
