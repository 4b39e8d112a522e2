import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/lists/ListRow';
import { Notice } from '../../../components/Notice';
import { useConfirm } from '../../../components/overlays/useConfirm';
import { Screen } from '../../../components/screen/Screen';
import { existingPassphraseSchema } from '../../../domain/backup/passphrase';
import { useRecordForm } from '../../../hooks/useRecordForm';
import type { BackupSource } from '../../../services/backup/readBackup';
import { PassphraseField } from '../PassphraseField';
import { BACKUP_FAULT_MESSAGES } from './backupFaultMessages';
import { BackupSummaryCard } from './BackupSummaryCard';
import { useRestoreFlow } from './useRestoreFlow';

interface RestoreFlowProps {
  /** False in onboarding, where there is nothing to lose. */
  isReplacingJournal: boolean;
  onBack(): void;
}

/** Needs neither an open journal nor a navigator, so that a fault screen can show it too. */
export function RestoreFlow({ isReplacingJournal, onBack }: RestoreFlowProps): ReactElement {
  const { step, fault, chooseFile, openBackup, applyBackup } = useRestoreFlow();
  const form = useRecordForm(existingPassphraseSchema, { passphrase: '' });
  const confirm = useConfirm();

  function submitPassphrase(uri: string): Promise<void> {
    return form.handleSubmit(({ passphrase }) => openBackup({ uri, passphrase }))();
  }

  async function confirmRestore(source: BackupSource): Promise<void> {
    const isConfirmed =
      !isReplacingJournal ||
      (await confirm({
        title: 'Replace your journal?',
        message:
          'The journal on this phone is replaced by the backup. Whatever the backup does not hold is lost.',
        confirmLabel: 'Replace',
        isDestructive: true,
      }));
    if (isConfirmed) await applyBackup(source);
  }

  function getPrimaryButton(): ButtonProps {
    switch (step.name) {
      case 'chooseFile':
        return { label: 'Choose a file', onPress: chooseFile };
      case 'enterPassphrase':
        return { label: 'Open backup', onPress: () => submitPassphrase(step.document.uri) };
      case 'review':
        return { label: 'Restore this backup', onPress: () => confirmRestore(step.source) };
    }
  }

  return (
    <Screen
      title="Restore a backup"
      onBack={onBack}
      footer={
        <>
          {fault && <Notice tone="danger" message={BACKUP_FAULT_MESSAGES[fault]} />}
          <Button variant="primary" {...getPrimaryButton()} />
        </>
      }
    >
      {step.name === 'chooseFile' && (
        <EmptyState
          icon="archive"
          title="Bring your journal back"
          message="Choose your Ampoule backup file and enter its passphrase. You see what it holds before anything changes."
        />
      )}
      {step.name === 'enterPassphrase' && (
        <Card tone="accent">
          <ListRow icon="document-lock" title={step.document.name} subtitle="Encrypted file" />
          <PassphraseField
            control={form.control}
            name="passphrase"
            label="Passphrase"
            hint="The one you chose when you made this backup."
            onSubmitEditing={() => submitPassphrase(step.document.uri)}
          />
        </Card>
      )}
      {step.name === 'review' && <BackupSummaryCard summary={step.summary} />}
      {step.name !== 'chooseFile' && (
        <Button label="Choose another file" variant="plain" onPress={chooseFile} />
      )}
    </Screen>
  );
}
