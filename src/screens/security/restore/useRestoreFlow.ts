import { useState } from 'react';
import { useRestartApp } from '../../../hooks/useRestartApp';
import { useServices } from '../../../hooks/useServices';
import {
  classifyBackupFault,
  inspectBackup,
  isValidBackupSize,
  type BackupFault,
  type BackupSource,
  type BackupSummary,
} from '../../../services/backup/readBackup';
import { restoreBackup } from '../../../services/backup/restoreBackup';
import type { PickedDocument } from '../../../services/security/documents';
import { useBlockingTask } from '../useBlockingTask';

type RestoreStep =
  | { name: 'chooseFile' }
  | { name: 'enterPassphrase'; document: PickedDocument }
  | { name: 'review'; source: BackupSource; summary: BackupSummary };

interface RestoreFlowState {
  step: RestoreStep;
  /** Why the last action failed. */
  fault: BackupFault | null;
  chooseFile(): Promise<void>;
  openBackup(source: BackupSource): Promise<void>;
  applyBackup(source: BackupSource): Promise<void>;
}

export function useRestoreFlow(): RestoreFlowState {
  const services = useServices();
  const restartApp = useRestartApp();
  const runBlockingTask = useBlockingTask();
  const [step, setStep] = useState<RestoreStep>({ name: 'chooseFile' });
  const [fault, setFault] = useState<BackupFault | null>(null);

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    setFault(null);
    await action().catch((error: unknown) => setFault(classifyBackupFault(error)));
  }

  return {
    step,
    fault,
    chooseFile: () =>
      runAction(async () => {
        const document = await services.documents.pickDocument();
        if (document === null) return;
        if (isValidBackupSize(document.byteCount)) {
          setStep({ name: 'enterPassphrase', document });
        } else {
          setStep({ name: 'chooseFile' });
          setFault('notABackup');
        }
      }),
    openBackup: (source) =>
      runAction(() =>
        runBlockingTask('Opening the backup', async () => {
          setStep({ name: 'review', source, summary: await inspectBackup(services, source) });
        }),
      ),
    applyBackup: (source) =>
      runAction(() =>
        runBlockingTask('Restoring your journal', async (onProgress) => {
          await restoreBackup(services, source, onProgress);
          restartApp('restore');
        }),
      ),
  };
}
