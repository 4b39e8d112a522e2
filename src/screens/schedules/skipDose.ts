import type { Database } from '../../database/database';
import { skipOccurrence, unskipOccurrence } from '../../database/occurrencesRepository';
import type { OccurrenceKey } from '../../domain/schedules/occurrences';
import type { QuickSaveResult } from '../../hooks/useQuickSave';

export function skipDose(database: Database, occurrence: OccurrenceKey): QuickSaveResult {
  skipOccurrence(database, occurrence);
  return {
    message: 'Dose skipped',
    undo: (undoDatabase) => unskipOccurrence(undoDatabase, occurrence),
  };
}

export function unskipDose(database: Database, occurrence: OccurrenceKey): QuickSaveResult {
  unskipOccurrence(database, occurrence);
  return {
    message: 'The dose is open again',
    undo: (undoDatabase) => skipOccurrence(undoDatabase, occurrence),
  };
}
