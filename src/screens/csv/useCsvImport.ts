import { useRef, useState } from 'react';
import { importFile, previewImport } from '../../database/importRepository';
import type { ImportOptions, ImportQuestions } from '../../domain/import/importTypes';
import { MAX_IMPORT_BYTES, parseImportFile } from '../../domain/import/parseImportFile';
import type { ImportPlan } from '../../domain/import/planImport';
import { validateEntries, type ValidatedFile } from '../../domain/import/validateEntries';
import { useJournal } from '../../hooks/useJournal';
import { useServices } from '../../hooks/useServices';
import { useTimestampReader } from '../../hooks/useTime';
import { describeSaveError } from '../../services/describeSaveError';
import { waitForPaint } from './waitForPaint';

interface SourceFile {
  name: string;
  text: string;
}

export interface QuestionsState {
  step: 'questions';
  source: SourceFile;
  questions: ImportQuestions;
}

export interface PreviewState {
  step: 'preview';
  fileName: string;
  file: ValidatedFile;
  plan: ImportPlan;
  /** The questions whose answers led to this preview. */
  previousState?: QuestionsState;
  saveError?: string;
}

type ImportState =
  | { step: 'intro' | 'reading' | 'importing' }
  | { step: 'too-large'; fileName: string }
  | { step: 'unreadable'; fileName?: string; reason: string }
  | QuestionsState
  | PreviewState
  | { step: 'done'; plan: ImportPlan };

interface CsvImport {
  state: ImportState;
  chooseFile(): Promise<void>;
  answerQuestions(state: QuestionsState, options: ImportOptions): Promise<void>;
  confirmImport(state: PreviewState): Promise<void>;
  /** Returns to `state`, or to the introduction. */
  returnTo(state?: QuestionsState): void;
}

const OPEN_FAILURE_REASON =
  'It could not be opened. If it is in cloud storage, download it to your phone first. If it comes from a spreadsheet, save it as “CSV UTF-8”.';

export function useCsvImport(): CsvImport {
  const journal = useJournal();
  const { clock, device, documents, generateId } = useServices();
  const readNow = useTimestampReader();
  const [state, setState] = useState<ImportState>({ step: 'intro' });
  // A ref, because both taps of a double tap can arrive before the next render.
  const isBusy = useRef(false);

  async function runTransition(
    getNextState: () => Promise<ImportState>,
    getFailureState: (error: unknown) => ImportState,
  ): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    setState(await getNextState().catch(getFailureState));
    isBusy.current = false;
  }

  async function showBusyStep(step: 'reading' | 'importing'): Promise<void> {
    setState({ step });
    await waitForPaint();
  }

  function analyzeSource(
    source: SourceFile,
    options?: ImportOptions,
    previousState?: QuestionsState,
  ): ImportState {
    const fileName = source.name;
    const result = parseImportFile(source.text, options);
    if (result.status === 'rejected')
      return { step: 'unreadable', fileName, reason: result.reason };
    if (result.status === 'needs-options') {
      return { step: 'questions', source, questions: result.questions };
    }
    const file = validateEntries(result, readNow(), clock.getTimeZone());
    const plan = previewImport(journal.database, file);
    return { step: 'preview', fileName, file, plan, previousState };
  }

  const getUnreadableState = (): ImportState => ({
    step: 'unreadable',
    reason: OPEN_FAILURE_REASON,
  });

  return {
    state,
    returnTo: (previousState) => setState(previousState ?? { step: 'intro' }),
    chooseFile: () =>
      runTransition(async () => {
        const document = await documents.pickDocument();
        if (!document) return state;
        if (document.byteCount > MAX_IMPORT_BYTES)
          return { step: 'too-large', fileName: document.name };
        await showBusyStep('reading');
        return analyzeSource({ name: document.name, text: await document.readText() });
      }, getUnreadableState),
    answerQuestions: (questionsState, options) =>
      runTransition(async () => {
        await showBusyStep('reading');
        return analyzeSource(questionsState.source, options, questionsState);
      }, getUnreadableState),
    confirmImport: (previewState) =>
      runTransition(
        async () => {
          await showBusyStep('importing');
          const plan = journal.write((database) =>
            importFile(database, previewState.file, clock.getTime(), generateId),
          );
          device.playHaptic('medium');
          return { step: 'done', plan };
        },
        (error) => ({ ...previewState, saveError: describeSaveError(error) }),
      ),
  };
}
