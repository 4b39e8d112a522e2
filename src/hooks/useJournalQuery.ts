import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import type { Database } from '../database/database';
import { useJournal } from './useJournal';

/**
 * Runs `query` now, when `args` change, and after a write. A screen that is not focused waits
 * until it is. `query` must be a module-level function, and `args` must be JSON values (null, never
 * undefined), because they are compared by their JSON text.
 */
export function useJournalQuery<Args extends unknown[], Result>(
  query: (database: Database, ...args: Args) => Result,
  ...args: Args
): Result {
  const journal = useJournal();
  const [revision, setRevision] = useState(journal.getRevision);
  useFocusEffect(
    useCallback(() => {
      const updateRevision = (): void => setRevision(journal.getRevision());
      updateRevision();
      return journal.subscribe(updateRevision);
    }, [journal]),
  );

  const serializedArgs = JSON.stringify(args);
  return useMemo(
    () => query(revision.database, ...(JSON.parse(serializedArgs) as Args)),
    [query, revision, serializedArgs],
  );
}
