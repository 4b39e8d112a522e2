import {
  createUserWithEmailAndPassword,
  deleteUser,
  EmailAuthProvider,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
  type User,
} from 'firebase/auth';
import { httpsCallable, type Functions } from 'firebase/functions';
import type { z } from 'zod';
import {
  askAssistantResponseSchema,
  scanMealResponseSchema,
  syncEntitlementResponseSchema,
} from '../../../functions/src/contract';
import { getErrorReason, PremiumError } from '../../domain/premium/premiumError';
import type { Backend } from '../../services/premium/premiumServices';
import { mapFirebaseErrors } from './firebaseErrors';

export interface FirebaseClient {
  auth: Auth;
  functions: Functions;
}

export interface FirebaseConnection {
  /** Initializes Firebase. Called once, on the first request that needs it. */
  createClient(): FirebaseClient;
  /** Reads Auth's persistence without initializing Firebase. */
  hasSession(): Promise<boolean>;
}

export function createFirebaseBackend({ createClient, hasSession }: FirebaseConnection): Backend {
  let client: FirebaseClient | undefined;

  function getClient(): FirebaseClient {
    client ??= createClient();
    return client;
  }

  async function findUser(): Promise<User | null> {
    if (!(await hasSession())) return null;
    const { auth } = getClient();
    await auth.authStateReady();
    return auth.currentUser;
  }

  async function requireUser(): Promise<User> {
    const user = await findUser();
    if (!user) throw new PremiumError('not-signed-in');
    return user;
  }

  async function callFunction<Response>(
    name: string,
    request: object,
    responseSchema: z.ZodType<Response>,
  ): Promise<Response> {
    // httpsCallable would report a failed token refresh as "unauthenticated"; this call throws it.
    await (await requireUser()).getIdToken();
    const { data } = await httpsCallable(getClient().functions, name)(request);
    return responseSchema.parse(data);
  }

  async function deleteAccount(password: string): Promise<void> {
    const user = await requireUser();
    // The stored session has no e-mail, and deleteUser requires a recent sign-in.
    await user.reload();
    const credential = EmailAuthProvider.credential(user.email ?? '', password);
    await reauthenticateWithCredential(user, credential);
    await deleteUser(user);
  }

  return {
    account: {
      hasSession,
      getEmail: () => mapFirebaseErrors(async () => (await findUser())?.email ?? null),
      signUp: ({ email, password }) =>
        mapFirebaseErrors(async () => {
          await createUserWithEmailAndPassword(getClient().auth, email, password);
        }),
      signIn: ({ email, password }) =>
        mapFirebaseErrors(async () => {
          await signInWithEmailAndPassword(getClient().auth, email, password);
        }),
      sendPasswordReset: (email) =>
        mapFirebaseErrors(() => sendPasswordResetEmail(getClient().auth, email)).catch((error) => {
          // Without enumeration protection, Auth rejects an e-mail that has no account.
          if (getErrorReason(error) !== 'invalid-credential') throw error;
        }),
      signOut: () =>
        mapFirebaseErrors(async () => {
          if (await hasSession()) await signOut(getClient().auth);
        }),
      deleteAccount: (password) => mapFirebaseErrors(() => deleteAccount(password)),
    },
    callables: {
      scanMeal: (request) =>
        mapFirebaseErrors(() => callFunction('scanMeal', request, scanMealResponseSchema)),
      askAssistant: (request) =>
        mapFirebaseErrors(() => callFunction('askAssistant', request, askAssistantResponseSchema)),
      syncEntitlement: (request) =>
        mapFirebaseErrors(async () => {
          const response = await callFunction(
            'syncEntitlement',
            request,
            syncEntitlementResponseSchema,
          );
          // Only a new ID token carries the new claim.
          await (await requireUser()).getIdToken(true);
          return response;
        }),
    },
  };
}
