import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useLockStore } from '../../hooks/useLock';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSettings';
import { CoverScreen } from '../startup/CoverScreen';
import { LockScreen } from './LockScreen';

/**
 * Covers `children` while the app is locked, and in the app switcher whether or not the lock is on.
 * They stay mounted, so that a half-filled form survives.
 */
export function LockGate({ children }: PropsWithChildren): ReactElement {
  const { lifecycle, setAppSwitcherProtection } = useServices();
  const isLockEnabled = useSetting('lockEnabled');
  const { isLocked, lifecycleState, handleLifecycleChange } = useStore(useLockStore());

  useEffect(() => {
    handleLifecycleChange(lifecycle.getState(), isLockEnabled);
    return lifecycle.subscribe((state) => handleLifecycleChange(state, isLockEnabled));
  }, [lifecycle, handleLifecycleChange, isLockEnabled]);

  useEffect(() => {
    void setAppSwitcherProtection(isLockEnabled);
  }, [setAppSwitcherProtection, isLockEnabled]);

  const isCovered = isLocked || lifecycleState !== 'active';
  return (
    <>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[styles.content, isCovered && styles.covered]}
      >
        {children}
      </View>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>{isLocked ? <LockScreen /> : <CoverScreen />}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  covered: { pointerEvents: 'none' },
});
