import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { MAX_IMPORT_MEGABYTES } from '../../domain/import/parseImportFile';
import { useFormatter } from '../../hooks/useFormatter';
import { ImportIntro } from './ImportIntro';
import { ImportPreview } from './ImportPreview';
import { ImportQuestionsForm } from './ImportQuestionsForm';
import { RecordCountsCard } from './RecordCountsCard';
import { useCsvImport } from './useCsvImport';

const TITLE = 'Import from CSV';

export function CsvImportScreen(): ReactElement {
  const navigation = useNavigation();
  const { formatCount } = useFormatter();
  const { state, chooseFile, answerQuestions, confirmImport, returnTo } = useCsvImport();
  const chooseAnotherAction = { label: 'Choose another file', onPress: chooseFile };

  switch (state.step) {
    case 'intro':
      return <ImportIntro title={TITLE} onChooseFile={chooseFile} />;
    case 'reading':
    case 'importing':
      return (
        <Screen key="busy" title={TITLE}>
          <LoadingState
            message={state.step === 'reading' ? 'Reading your file…' : 'Adding to your journal…'}
          />
        </Screen>
      );
    case 'too-large':
      return (
        <Screen key={state.step} title={TITLE} subtitle={state.fileName}>
          <EmptyState
            icon="document"
            tone="warning"
            title="This file is too large"
            message={`Ampoule imports files up to ${MAX_IMPORT_MEGABYTES} MB. Export a shorter period, or split the file and import each part.`}
            action={chooseAnotherAction}
          />
        </Screen>
      );
    case 'unreadable':
      return (
        <Screen key={state.step} title={TITLE} subtitle={state.fileName}>
          <EmptyState
            icon="alert-circle"
            tone="danger"
            title="This file can’t be read"
            message={state.reason}
            action={chooseAnotherAction}
          />
        </Screen>
      );
    case 'questions':
      return (
        <ImportQuestionsForm
          key={Object.keys(state.questions).join()}
          title={TITLE}
          state={state}
          onSubmit={(answers) => answerQuestions(state, answers)}
          onBack={() => returnTo(state.source.previousState)}
        />
      );
    case 'preview':
      return (
        <ImportPreview
          title={TITLE}
          state={state}
          onConfirm={() => confirmImport(state)}
          onChooseFile={chooseFile}
          onBack={() => returnTo(state.source.previousState)}
        />
      );
    case 'done':
      return (
        <Screen
          key={state.step}
          title={TITLE}
          footer={
            <>
              <Button
                label="Go to Home"
                variant="primary"
                onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
              />
              <Button label="Import another file" variant="plain" onPress={chooseFile} />
            </>
          }
        >
          <EmptyState
            icon="checkmark-circle"
            tone="success"
            title="Your history is in"
            message={`${formatCount(state.plan.newRecordCount, 'record')} added to your journal.`}
          />
          <RecordCountsCard label="Added" plan={state.plan} />
          {state.plan.newProducts.length > 0 && (
            <Notice
              icon="cube"
              message="New products start with no stock. Add what you have in Inventory."
              action={{ label: 'Open Inventory', onPress: () => navigation.navigate('Inventory') }}
            />
          )}
        </Screen>
      );
  }
}
