import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { createLiveQuery } from '../database/createLiveQuery';
import type { Database } from '../database/database';
import { useJournal } from './useJournal';

/**
 * Runs `query` now, when `args` change, and after a write. A screen that is not focused waits
 * until it is, and a write that leaves the result equal causes no render. `query` must be a
 * module-level function, and `args` must be JSON values (null, never undefined), because they are
 * compared by their JSON text.
 */
export function useJournalQuery<Args extends unknown[], Result>(
  query: (database: Database, ...args: Args) => Result,
  ...args: Args
): Result {
  const journal = useJournal();
  const navigation = useNavigation();
  const serializedArgs = JSON.stringify(args);

  const getResult = useMemo(() => {
    const parsedArgs = JSON.parse(serializedArgs) as Args;
    return createLiveQuery(
      journal,
      (database) => query(database, ...parsedArgs),
      () => navigation.isFocused(),
    );
  }, [journal, navigation, query, serializedArgs]);

  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribeFromWrites = journal.subscribe(listener);
      const unsubscribeFromFocus = navigation.addListener('focus', listener);
      return () => {
        unsubscribeFromWrites();
        unsubscribeFromFocus();
      };
    },
    [journal, navigation],
  );

  return useSyncExternalStore(subscribe, getResult);
}
