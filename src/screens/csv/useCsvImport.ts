import { useRef, useState } from 'react';
import { waitForPaint } from '../../components/waitForPaint';
import { importFile } from '../../database/importRepository';
import { MAX_IMPORT_BYTES } from '../../domain/import/parseImportFile';
import { useJournal } from '../../hooks/useJournal';
import { useServices } from '../../hooks/useServices';
import { useTimestampReader } from '../../hooks/useTime';
import { describeSaveError } from '../../services/describeSaveError';
import {
  analyzeSource,
  type ImportAnswers,
  type ImportSource,
  type ImportState,
  type PreviewState,
  type QuestionsState,
} from './importStates';

interface CsvImport {
  state: ImportState;
  chooseFile(): Promise<void>;
  answerQuestions(state: QuestionsState, answers: ImportAnswers): Promise<void>;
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

  function getSourceState(source: ImportSource): ImportState {
    return analyzeSource(journal.database, source, readNow(), clock.getTimeZone());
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
        return getSourceState({
          fileName: document.name,
          text: await document.readText(),
          answers: {},
        });
      }, getUnreadableState),
    answerQuestions: (previousState, answers) =>
      runTransition(async () => {
        await showBusyStep('reading');
        return getSourceState({ ...previousState.source, answers, previousState });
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
