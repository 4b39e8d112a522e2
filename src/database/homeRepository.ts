import type { Database } from './database';
import { findFirstRecordDate } from './journalSummaryRepository';
import { listActiveProducts } from './productsRepository';

/** True while the journal holds no product and no logged record. */
export function isJournalEmpty(database: Database): boolean {
  return listActiveProducts(database).length === 0 && findFirstRecordDate(database, null) === null;
}
