import { deleteThread } from '../../../database/chatRepository';
import type { Deletion } from '../../../hooks/useDeletion';
import { useJournal } from '../../../hooks/useJournal';

export function useThreadDeletion(threadId: string): Deletion {
  const journal = useJournal();
  return {
    noun: 'conversation',
    onDelete: () => journal.write((database) => deleteThread(database, threadId)),
  };
}
