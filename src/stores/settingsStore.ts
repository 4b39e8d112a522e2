import { createStore, type StoreApi } from 'zustand';
import type { Settings } from '../domain/settings/settings';
import type { KeyValueStorage } from '../services/coreServices';
import { saveSettings } from '../services/settingsStorage';

interface SettingsState {
  settings: Settings;
  /** Applies `changes` at once. If they cannot be stored, it reverts them and rejects. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(storage: KeyValueStorage, initial: Settings): SettingsStore {
  return createStore<SettingsState>((set, get) => ({
    settings: initial,
    async updateSettings(changes) {
      const previousSettings = get().settings;
      set({ settings: { ...previousSettings, ...changes } });
      try {
        await saveSettings(storage, get().settings);
      } catch (error) {
        // Only the keys of `changes` revert, because another update may have succeeded meanwhile.
        const previousValues = Object.entries(previousSettings).filter(([key]) => key in changes);
        set({ settings: { ...get().settings, ...Object.fromEntries(previousValues) } });
        throw error;
      }
    },
  }));
}
