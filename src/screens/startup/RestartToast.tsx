import { useEffect } from 'react';
import { showToast } from '../../components/overlays/showToast';
import { useWaitUntilUnlocked } from '../../hooks/useLock';
import type { StartReason } from '../../services/startup/startApp';

const MESSAGES = { restore: 'Backup restored', erase: 'All data deleted' };

/** Confirms a restore or a deletion, whose own screen the restart has unmounted. */
export function RestartToast({ reason }: { reason: StartReason }): null {
  const waitUntilUnlocked = useWaitUntilUnlocked();
  useEffect(() => {
    if (reason === 'launch') return;
    void waitUntilUnlocked().then(() => showToast({ message: MESSAGES[reason] }));
  }, [reason, waitUntilUnlocked]);
  return null;
}
