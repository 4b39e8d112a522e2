import { deleteLabPanel } from '../../database/labsRepository';
import type { Deletion } from '../../hooks/useDeletion';
import { useJournal } from '../../hooks/useJournal';

export function usePanelDeletion(): (panelId: string) => Deletion {
  const journal = useJournal();
  return (panelId) => ({
    noun: 'panel',
    consequence: 'All of its results are deleted with it. This cannot be undone.',
    onDelete: () => journal.write((database) => deleteLabPanel(database, panelId)),
  });
}
