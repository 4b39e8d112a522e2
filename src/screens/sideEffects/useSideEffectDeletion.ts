import type { SideEffect } from '../../database/schema/sideEffects';
import { deleteSideEffect } from '../../database/sideEffectsRepository';
import type { Deletion } from '../../hooks/useDeletion';
import { useJournal } from '../../hooks/useJournal';

export function useSideEffectDeletion(): (sideEffect: SideEffect) => Deletion {
  const journal = useJournal();
  return ({ id }) => ({
    noun: 'side effect',
    onDelete: () => journal.write((database) => deleteSideEffect(database, id)),
  });
}
