import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence, initializeAuth, type Persistence } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import { z } from 'zod';
import { PremiumError } from '../../domain/premium/premiumError';
import type { KeyValueStorage } from '../../services/coreServices';
import type { FirebaseConnection } from './createFirebaseBackend';

declare module 'firebase/auth' {
  /** Exported by the React Native build, whose types the package's "exports" do not select. */
  export function getReactNativePersistence(storage: KeyValueStorage): Persistence;
}

/** Auth's own key contains colons, which the keychain rejects. */
const SESSION_KEY = 'accountSession';

const persistedUserSchema = z.object({
  uid: z.string(),
  emailVerified: z.boolean(),
  isAnonymous: z.boolean(),
  stsTokenManager: z.object({ refreshToken: z.string() }),
});

/** Keeps the uid and the refresh token. It drops the e-mail and the ID token, which contains it. */
function minimizeUser(json: string): string {
  return JSON.stringify(persistedUserSchema.parse(JSON.parse(json)));
}

function isUserKey(key: string): boolean {
  return key.startsWith('firebase:authUser:');
}

/** Auth's other keys, an availability probe and a persistence preference, need no storage. */
function createSessionStorage(keychain: KeyValueStorage): KeyValueStorage {
  return {
    getItem: async (key) => (isUserKey(key) ? keychain.getItem(SESSION_KEY) : null),
    async setItem(key, json) {
      if (isUserKey(key)) await keychain.setItem(SESSION_KEY, minimizeUser(json));
    },
    async removeItem(key) {
      if (isUserKey(key)) await keychain.removeItem(SESSION_KEY);
    },
  };
}

/** With null `options`, the user is signed out and every request fails with `not-configured`. */
export function createKeychainConnection(
  options: FirebaseOptions | null,
  keychain: KeyValueStorage,
): FirebaseConnection {
  return {
    hasSession: async () => options !== null && (await keychain.getItem(SESSION_KEY)) !== null,
    createClient() {
      if (options === null) throw new PremiumError('not-configured');
      const app = initializeApp(options);
      const persistence = getReactNativePersistence(createSessionStorage(keychain));
      return { auth: initializeAuth(app, { persistence }), functions: getFunctions(app) };
    },
  };
}
