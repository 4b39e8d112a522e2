import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import type { FirebaseConnection } from '../../../src/platform/premium/createFirebaseBackend';
import { connectEmulators } from '../../emulators/connectEmulators';
import { EMULATOR_APP_OPTIONS } from '../../emulators/settings';

/** The emulators, with the session in localStorage: Auth's web build has no keychain persistence. */
export const browserConnection: FirebaseConnection = {
  hasSession: async () =>
    Object.keys(localStorage).some((key) => key.startsWith('firebase:authUser:')),
  createClient() {
    const app = initializeApp(EMULATOR_APP_OPTIONS);
    const auth = initializeAuth(app, { persistence: browserLocalPersistence });
    return connectEmulators({ auth, functions: getFunctions(app) });
  },
};
