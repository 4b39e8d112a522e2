import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { SwitchRow } from '../../components/lists/SwitchRow';
import { showToast } from '../../components/overlays/showToast';
import { useLockStore } from '../../hooks/useLock';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';

export function LockSwitch(): ReactElement {
  const isLockEnabled = useSetting('lockEnabled');
  const updateSettings = useUpdateSettings();
  const { isAuthenticating, authenticate } = useStore(useLockStore());

  async function changeLock(lockEnabled: boolean): Promise<void> {
    const result = await authenticate(lockEnabled ? 'Turn on the lock' : 'Turn off the lock');
    if (result === 'failure') {
      showToast({ message: 'Not confirmed, so the lock is unchanged.', tone: 'warning' });
    } else if (result === 'unavailable' && lockEnabled) {
      showToast({ message: 'Set a passcode in your phone’s settings first.', tone: 'warning' });
    } else if (await updateSettings({ lockEnabled })) {
      showToast({ message: lockEnabled ? 'Lock turned on' : 'Lock turned off' });
    }
  }

  return (
    <SwitchRow
      icon="lock-closed"
      title="Lock Ampoule"
      subtitle="Face, fingerprint or passcode, after a minute away"
      value={isLockEnabled}
      isDisabled={isAuthenticating}
      onChange={changeLock}
    />
  );
}
