import isEqual from 'fast-deep-equal/es6';
import type { Database } from './database';
import type { Journal } from './journal';

/**
 * Runs `query` and returns a getter for its result. After a write, the getter runs `query` again
 * once `canRefresh` returns true. An equal result keeps its identity, so React skips the render.
 */
export function createLiveQuery<Result>(
  journal: Journal,
  query: (database: Database) => Result,
  canRefresh: () => boolean,
): () => Result {
  let revision = journal.getRevision();
  let result = query(journal.database);

  return () => {
    if (revision !== journal.getRevision() && canRefresh()) {
      const newResult = query(journal.database);
      if (!isEqual(newResult, result)) result = newResult;
      revision = journal.getRevision();
    }
    return result;
  };
}
