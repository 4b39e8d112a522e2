import { deleteBodyMetric } from '../../../database/bodyMetricsRepository';
import type { BodyMetric } from '../../../database/schema/progress';
import type { Deletion } from '../../../hooks/useDeletion';
import { useJournal } from '../../../hooks/useJournal';

export function useMetricDeletion(): (metric: BodyMetric) => Deletion {
  const journal = useJournal();
  return ({ id, kind }) => ({
    noun: kind === 'weight' ? kind : `${kind} rating`,
    onDelete: () => journal.write((database) => deleteBodyMetric(database, id)),
  });
}
