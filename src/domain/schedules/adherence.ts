import type { Occurrence, OccurrenceStatus } from './occurrences';

export interface Adherence {
  takenCount: number;
  skippedCount: number;
  missedCount: number;
  totalCount: number;
  /** `takenCount / totalCount`. Null when nothing was due. */
  ratio: number | null;
}

/** An occurrence that is still due or upcoming does not count. */
export function computeAdherence(occurrences: Occurrence[]): Adherence {
  const countStatus = (status: OccurrenceStatus): number =>
    occurrences.filter((occurrence) => occurrence.status === status).length;
  const takenCount = countStatus('taken');
  const skippedCount = countStatus('skipped');
  const missedCount = countStatus('overdue');
  const totalCount = takenCount + skippedCount + missedCount;
  const ratio = totalCount === 0 ? null : takenCount / totalCount;
  return { takenCount, skippedCount, missedCount, totalCount, ratio };
}
