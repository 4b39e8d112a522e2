import { createDefaultSettings, parseSettings, type Settings } from '../domain/settings/settings';
import type { KeyValueStorage } from './coreServices';
import type { StorageServices } from './startup/storageServices';

export const SETTINGS_STORAGE_KEY = 'settings';

export function saveSettings(storage: KeyValueStorage, settings: Settings): Promise<void> {
  return storage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(settings));
}

/**
 * Settings that are missing or invalid beside an existing journal turn the lock on, because the
 * lost value may have been "on". A first launch saves the defaults before the journal is created.
 */
export async function loadSettings(
  { plainStorage, locale }: StorageServices,
  hasJournal: boolean,
): Promise<Settings> {
  const defaults = { ...createDefaultSettings(locale), lockEnabled: hasJournal };
  const json = await plainStorage.getItem(SETTINGS_STORAGE_KEY);
  const storedSettings = json === null ? null : parseSettings(json, defaults);
  if (storedSettings) return storedSettings;
  if (!hasJournal) await saveSettings(plainStorage, defaults);
  return defaults;
}
