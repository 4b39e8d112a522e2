import type { FirebaseConnection } from '../../src/platform/premium/createFirebaseBackend';
import { createKeychainConnection } from '../../src/platform/premium/createKeychainConnection';
import type { KeyValueStorage } from '../../src/services/coreServices';
import { connectEmulators } from './connectEmulators';
import { EMULATOR_APP_OPTIONS } from './settings';

/** The phone's Firebase connection, pointed at the emulators. */
export function createEmulatorConnection(keychain: KeyValueStorage): FirebaseConnection {
  const { hasSession, createClient } = createKeychainConnection(EMULATOR_APP_OPTIONS, keychain);
  return { hasSession, createClient: () => connectEmulators(createClient()) };
}
