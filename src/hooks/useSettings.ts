import { useCallback } from 'react';
import { useStore } from 'zustand';
import { showToast } from '../components/overlays/showToast';
import type { Settings } from '../domain/settings/settings';
import type { SettingsStore } from '../stores/settingsStore';
import { createRequiredContext } from './createRequiredContext';

export const [SettingsStoreContext, useSettingsStore] =
  createRequiredContext<SettingsStore>('SettingsStoreContext');

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useSettingsStore(), (state) => state.settings[key]);
}

/** The returned function reports a failure with a toast, and resolves to whether it saved. */
export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<boolean> {
  const store = useSettingsStore();
  return useCallback(
    async (changes) => {
      try {
        await store.getState().updateSettings(changes);
        return true;
      } catch {
        showToast({
          message: 'That setting could not be saved. Please try again.',
          tone: 'danger',
        });
        return false;
      }
    },
    [store],
  );
}
