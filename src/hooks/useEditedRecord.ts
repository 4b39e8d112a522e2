import { useState } from 'react';
import type { Database } from '../database/database';
import { useJournal } from './useJournal';

/** Reads the record that a form edits, once. Gives null for a new record (`id` undefined). */
export function useEditedRecord<Row>(
  findById: (database: Database, id: string) => Row | null,
  id: string | undefined,
): Row | null {
  const { database } = useJournal();
  const [record] = useState(() => (id === undefined ? null : findById(database, id)));
  return record;
}
