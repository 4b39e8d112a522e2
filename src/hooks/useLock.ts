import { useCallback } from 'react';
import { waitUntilUnlocked, type LockStore } from '../stores/lockStore';
import { createRequiredContext } from './createRequiredContext';

export const [LockStoreContext, useLockStore] =
  createRequiredContext<LockStore>('LockStoreContext');

/** The returned function resolves once the app is in the foreground and unlocked. */
export function useWaitUntilUnlocked(): () => Promise<void> {
  const store = useLockStore();
  return useCallback(() => waitUntilUnlocked(store), [store]);
}
