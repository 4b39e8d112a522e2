import type { Database } from '../../database/database';
import { previewImport } from '../../database/importRepository';
import type { AmbiguousCell, ImportOptions, WaterUnit } from '../../domain/import/importTypes';
import { parseImportFile } from '../../domain/import/parseImportFile';
import type { ImportPlan } from '../../domain/import/planImport';
import { applyWaterUnit } from '../../domain/import/readWaterTotals';
import { validateEntries, type ValidatedFile } from '../../domain/import/validateEntries';
import type { Timestamp } from '../../domain/time/timestamp';

export interface ImportAnswers extends ImportOptions {
  waterUnit?: WaterUnit | 'skip';
}

export interface ImportSource {
  fileName: string;
  text: string;
  answers: ImportAnswers;
  /** The questions that led to `answers`. Back returns to them. */
  previousState?: QuestionsState;
}

export interface QuestionsState {
  step: 'questions';
  source: ImportSource;
  /** For each answer that is needed, the first cell that depends on it. */
  questions: Partial<Record<keyof ImportAnswers, AmbiguousCell | null>>;
}

export interface PreviewState {
  step: 'preview';
  source: ImportSource;
  file: ValidatedFile;
  plan: ImportPlan;
  saveError?: string;
}

export type ImportState =
  | { step: 'intro' | 'reading' | 'importing' }
  | { step: 'too-large'; fileName: string }
  | { step: 'unreadable'; fileName?: string; reason: string }
  | QuestionsState
  | PreviewState
  | { step: 'done'; plan: ImportPlan };

/** Returns the step that `source` leads to: a refusal, its open questions or its preview. */
export function analyzeSource(
  database: Database,
  source: ImportSource,
  now: Timestamp,
  timeZone: string,
): ImportState {
  const { waterUnit, ...options } = source.answers;
  const result = parseImportFile(source.text, options);
  if (result.status === 'rejected') {
    return { step: 'unreadable', fileName: source.fileName, reason: result.reason };
  }
  if (result.status === 'needs-options') {
    return { step: 'questions', source, questions: result.questions };
  }
  const [waterCell] = result.unitlessWaterCells;
  if (waterCell && !waterUnit) {
    return { step: 'questions', source, questions: { waterUnit: waterCell } };
  }
  const parsedFile = waterUnit && waterUnit !== 'skip' ? applyWaterUnit(result, waterUnit) : result;
  const file = validateEntries(parsedFile, now, timeZone);
  return { step: 'preview', source, file, plan: previewImport(database, file) };
}
