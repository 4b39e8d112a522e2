import { deleteSleepLog } from '../../../database/sleepRepository';
import type { Deletion } from '../../../hooks/useDeletion';
import { useJournal } from '../../../hooks/useJournal';

export function useSleepDeletion(): (sleepLogId: string) => Deletion {
  const journal = useJournal();
  return (sleepLogId) => ({
    noun: 'sleep',
    onDelete: () => journal.write((database) => deleteSleepLog(database, sleepLogId)),
  });
}
