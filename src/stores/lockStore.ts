import { createStore, type StoreApi } from 'zustand';
import { hasLockTimedOut } from '../domain/lock/hasLockTimedOut';
import type { ClockReading } from '../domain/time/clockReading';
import type { CoreServices, LifecycleState } from '../services/coreServices';
import { readClocks } from '../services/readClocks';
import type { AuthenticationResult, SecurityServices } from '../services/security/securityServices';

interface LockState {
  isLocked: boolean;
  isAuthenticating: boolean;
  lifecycleState: LifecycleState;
  /** Locks on a return from the background after the timeout, if `isLockEnabled`. */
  handleLifecycleChange(lifecycleState: LifecycleState, isLockEnabled: boolean): void;
  /** Shows the system prompt and unlocks on success. A call during a prompt fails. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
  unlock(): void;
}

export type LockStore = StoreApi<LockState>;

export function createLockStore(
  { clock, lifecycle, deviceAuthenticator }: CoreServices & SecurityServices,
  isInitiallyLocked: boolean,
): LockStore {
  let backgroundStart: ClockReading | null = null;

  return createStore<LockState>((set, get) => ({
    isLocked: isInitiallyLocked,
    isAuthenticating: false,
    lifecycleState: lifecycle.getState(),
    handleLifecycleChange(lifecycleState, isLockEnabled) {
      if (lifecycleState === 'background') backgroundStart ??= readClocks(clock);
      if (lifecycleState === 'active' && backgroundStart) {
        if (isLockEnabled && hasLockTimedOut(backgroundStart, readClocks(clock)))
          set({ isLocked: true });
        backgroundStart = null;
      }
      set({ lifecycleState });
    },
    async authenticate(promptMessage) {
      if (get().isAuthenticating) return 'failure';
      set({ isAuthenticating: true });
      const result = await deviceAuthenticator
        .authenticate(promptMessage)
        .catch(() => 'failure' as const);
      if (result === 'success') get().unlock();
      set({ isAuthenticating: false });
      return result;
    },
    unlock() {
      // Android's passcode screen backgrounds the app. That time does not count toward the timeout.
      backgroundStart = get().lifecycleState === 'background' ? readClocks(clock) : null;
      set({ isLocked: false });
    },
  }));
}

/** Also waits for the foreground, because only then is it known whether the lock timed out. */
export function waitUntilUnlocked(store: LockStore): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(resolveIfUnlocked);
    resolveIfUnlocked(store.getState());

    function resolveIfUnlocked({ isLocked, lifecycleState }: LockState): void {
      if (isLocked || lifecycleState !== 'active') return;
      unsubscribe();
      resolve();
    }
  });
}
