import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useLeaveGuard } from '../../components/forms/useLeaveGuard';
import { ModuleCard } from '../../components/ModuleCard';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { MIN_PASSPHRASE_LENGTH, newPassphraseSchema } from '../../domain/backup/passphrase';
import { useRecordForm } from '../../hooks/useRecordForm';
import { PassphraseField } from './PassphraseField';
import { useBackupSharing } from './useBackupSharing';

export function CreateBackupScreen(): ReactElement {
  const form = useRecordForm(newPassphraseSchema, { passphrase: '', confirmation: '' });
  const leaveScreen = useLeaveGuard(form.formState.isDirty);
  const { shareBackup, errorMessage } = useBackupSharing();
  const submit = form.handleSubmit(async ({ passphrase }) => {
    if (await shareBackup(passphrase)) leaveScreen();
  });

  return (
    <Screen
      title="Create a backup"
      footer={
        <>
          {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
          <Button label="Create and share" variant="primary" onPress={() => submit()} />
        </>
      }
    >
      <ModuleCard label="Protect the file" icon="lock-closed">
        <AppText color="secondary">
          The file is encrypted with a passphrase, so it is safe to keep in a cloud drive or on a
          computer.
        </AppText>
        <PassphraseField
          control={form.control}
          name="passphrase"
          label="Passphrase"
          hint={`At least ${MIN_PASSPHRASE_LENGTH} characters. Four random words work well.`}
          onSubmitEditing={() => form.setFocus('confirmation')}
        />
        <PassphraseField
          control={form.control}
          name="confirmation"
          label="Repeat the passphrase"
          onSubmitEditing={() => submit()}
        />
      </ModuleCard>
      <Notice message="Write the passphrase down. Ampoule does not keep it, and nobody can open the backup without it." />
    </Screen>
  );
}
