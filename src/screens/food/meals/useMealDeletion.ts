import { deleteMeal } from '../../../database/mealsRepository';
import type { Meal } from '../../../database/schema/food';
import type { Deletion } from '../../../hooks/useDeletion';
import { useJournal } from '../../../hooks/useJournal';
import { useServices } from '../../../hooks/useServices';

export function useMealDeletion(): (meal: Meal) => Deletion {
  const journal = useJournal();
  const { photoStore } = useServices();
  return ({ id, photoFileName }) => ({
    noun: 'meal',
    consequence: photoFileName ? 'Its photo is deleted too. This cannot be undone.' : undefined,
    async onDelete() {
      journal.write((database) => deleteMeal(database, id));
      // The meal is gone either way, and the next launch deletes a photo that has no record.
      if (photoFileName) await photoStore.deletePhoto(photoFileName).catch(() => undefined);
    },
  });
}
