import {
  entitlementCacheSchema,
  type EntitlementCache,
} from '../../domain/premium/entitlementCache';
import type { KeyValueStorage } from '../coreServices';

const STORAGE_KEY = 'entitlement';

/** An unreadable cache counts as none: the next sync replaces it. */
export async function loadCache(storage: KeyValueStorage): Promise<EntitlementCache | null> {
  try {
    const json = await storage.getItem(STORAGE_KEY);
    return json === null ? null : entitlementCacheSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export function saveCache(storage: KeyValueStorage, cache: EntitlementCache): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(cache));
}

export function removeCache(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}
