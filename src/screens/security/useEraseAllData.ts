import { useConfirm } from '../../components/overlays/useConfirm';
import { useRestartApp } from '../../hooks/useRestartApp';
import { useServices } from '../../hooks/useServices';

/** Keeps a double tap on the first dialog from confirming the second, which appears in its place. */
const DIALOG_GAP_MS = 400;

/** The returned function asks twice, then deletes everything and returns to onboarding. */
export function useEraseAllData(): () => Promise<void> {
  const confirm = useConfirm();
  const restartApp = useRestartApp();
  const { device } = useServices();

  return async () => {
    const isContinuing = await confirm({
      title: 'Delete all data?',
      message:
        'This removes every record, photo, reminder and setting from this phone, and signs you out. Backup files that you saved elsewhere stay. A subscription is not cancelled.',
      confirmLabel: 'Continue',
      isDestructive: true,
    });
    if (!isContinuing) return;
    await new Promise((resolve) => setTimeout(resolve, DIALOG_GAP_MS));
    const isConfirmed = await confirm({
      title: 'This cannot be undone',
      message: 'Without a backup file, nobody can bring your journal back, not even us.',
      confirmLabel: 'Delete everything',
      cancelLabel: 'Keep my data',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    device.playHaptic('heavy');
    restartApp('erase');
  };
}
