import { connectAuthEmulator } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { FirebaseClient } from '../../src/platform/premium/createFirebaseBackend';
import { EMULATORS } from './settings';

/** Points `client` at the emulators. Call it synchronously after `initializeAuth`. */
export function connectEmulators(client: FirebaseClient): FirebaseClient {
  const { auth, functions } = EMULATORS;
  connectAuthEmulator(client.auth, `http://${auth.host}:${auth.port}`, { disableWarnings: true });
  connectFunctionsEmulator(client.functions, functions.host, functions.port);
  return client;
}
