import { useState } from 'react';
import { showToast } from '../../components/overlays/showToast';
import { useConfirm } from '../../components/overlays/useConfirm';
import { useFormatter } from '../../hooks/useFormatter';
import { useJournal } from '../../hooks/useJournal';
import { useServices } from '../../hooks/useServices';
import { useSettingsStore, useUpdateSettings } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useTime';
import { createBackup, type CreatedBackup } from '../../services/backup/createBackup';
import { isDiskFullError } from '../../services/describeSaveError';
import { useBlockingTask } from './useBlockingTask';

interface BackupSharing {
  /** Resolves to whether the user confirmed that the file was saved. */
  shareBackup(passphrase: string): Promise<boolean>;
  errorMessage: string | null;
}

export function useBackupSharing(): BackupSharing {
  const services = useServices();
  const journal = useJournal();
  const settingsStore = useSettingsStore();
  const updateSettings = useUpdateSettings();
  const today = useToday();
  const { formatCount } = useFormatter();
  const runBlockingTask = useBlockingTask();
  const confirm = useConfirm();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  /** The share sheet does not report a cancellation, and a false backup date would mislead. */
  async function confirmSaved({ createdAt, skippedPhotoCount }: CreatedBackup): Promise<boolean> {
    const photoWarning =
      skippedPhotoCount > 0
        ? ` It lacks ${formatCount(skippedPhotoCount, 'photo')} that could not be read.`
        : '';
    const isSaved = await confirm({
      title: 'Did you save the file?',
      message: `A backup protects you once it is somewhere other than this phone.${photoWarning}`,
      confirmLabel: 'Yes, it is saved',
      cancelLabel: 'Not yet',
    });
    if (!isSaved || !(await updateSettings({ lastBackupAt: createdAt }))) return false;
    services.device.playHaptic('medium');
    showToast({ message: 'Backup saved' });
    return true;
  }

  async function shareBackup(passphrase: string): Promise<boolean> {
    setErrorMessage(null);
    try {
      const backup = await runBlockingTask('Creating your backup', async (onProgress) => {
        const { settings } = settingsStore.getState();
        const created = await createBackup(services, { journal, settings, passphrase, onProgress });
        await services.documents.shareFile(`Ampoule-backup-${today}.ampoule`, created.uri);
        return created;
      });
      return backup !== null && (await confirmSaved(backup));
    } catch (error) {
      setErrorMessage(
        isDiskFullError(error)
          ? 'No backup was made: your phone is out of storage. Free some space, then try again.'
          : 'No backup was made. Your journal is unchanged, so please try again.',
      );
      return false;
    }
  }

  return { shareBackup, errorMessage };
}
