import type { StorageServices } from './storageServices';

export const DATABASE_KEY_NAME = 'databaseKey';

const KEY_BYTE_COUNT = 32;

/** Generates a raw SQLCipher key and stores it in `secretStorage` under `keyName`. */
export async function createDatabaseKey(
  services: StorageServices,
  keyName: string,
): Promise<string> {
  const bytes = await services.generateRandomBytes(KEY_BYTE_COUNT);
  const hexKey = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  await services.secretStorage.setItem(keyName, hexKey);
  return hexKey;
}
