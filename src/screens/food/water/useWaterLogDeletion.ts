import type { WaterLog } from '../../../database/schema/food';
import { deleteWaterLog } from '../../../database/waterRepository';
import type { Deletion } from '../../../hooks/useDeletion';
import { useJournal } from '../../../hooks/useJournal';

export function useWaterLogDeletion(): (waterLog: WaterLog) => Deletion {
  const journal = useJournal();
  return ({ id }) => ({
    noun: 'drink',
    onDelete: () => journal.write((database) => deleteWaterLog(database, id)),
  });
}
