import { randomUUID } from 'node:crypto';
import * as admin from 'firebase-admin/app';
import { getAuth as getAdminAuth } from 'firebase-admin/auth';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  createUserWithEmailAndPassword,
  getAuth,
  type Auth,
  type User,
} from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { AUTH_EMULATOR_URL, EMULATOR_APP_OPTIONS, EMULATORS } from '../../dev/emulators/settings';
import { createSamplePurchase, type PurchaseScenario } from '../../dev/functions/samplePurchase';
import {
  ENTITLEMENT_CLAIM,
  syncEntitlementResponseSchema,
  type Purchase,
  type SyncEntitlementResponse,
} from '../../functions/src/contract';

interface Client {
  auth: Auth;
  callFunction(name: string, data: unknown): Promise<unknown>;
}

interface Account extends Client {
  user: User;
}

// Without this variable, the Admin SDK would address the real service.
if (!process.env.FIREBASE_AUTH_EMULATOR_HOST) {
  throw new Error(
    'FIREBASE_AUTH_EMULATOR_HOST is unset. Run these tests with "npm run test:server".',
  );
}
const adminApp = admin.initializeApp({ projectId: EMULATOR_APP_OPTIONS.projectId });

export function createClient(): Client {
  const app = initializeApp(EMULATOR_APP_OPTIONS, randomUUID());
  const auth = getAuth(app);
  connectAuthEmulator(auth, AUTH_EMULATOR_URL, { disableWarnings: true });
  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, EMULATORS.functions.host, EMULATORS.functions.port);
  return {
    auth,
    callFunction: async (name, data) => (await httpsCallable(functions, name)(data)).data,
  };
}

export async function createAccount(email = `${randomUUID()}@example.com`): Promise<Account> {
  const client = createClient();
  const { user } = await createUserWithEmailAndPassword(client.auth, email, randomUUID());
  return { ...client, user };
}

export async function syncPurchase(
  account: Account,
  purchase: Purchase | null,
): Promise<SyncEntitlementResponse> {
  const response = await account.callFunction('syncEntitlement', { purchase });
  await account.user.getIdToken(true);
  return syncEntitlementResponseSchema.parse(response);
}

export async function createPurchase(
  account: Account,
  scenario: PurchaseScenario,
): Promise<Purchase> {
  return createSamplePurchase(scenario, (await syncPurchase(account, null)).accountToken);
}

export async function createSubscriber(scenario: PurchaseScenario): Promise<Account> {
  const account = await createAccount();
  await syncPurchase(account, await createPurchase(account, scenario));
  return account;
}

export async function readClaim({ user }: Account): Promise<unknown> {
  return (await user.getIdTokenResult(true)).claims[ENTITLEMENT_CLAIM];
}

/** Sets a claim that a sync would take days to reach. */
export async function writeClaimAsAdmin({ user }: Account, claim: object): Promise<void> {
  await getAdminAuth(adminApp).setCustomUserClaims(user.uid, { [ENTITLEMENT_CLAIM]: claim });
  await user.getIdToken(true);
}

export async function deleteAccountAsAdmin({ user }: Account): Promise<void> {
  await getAdminAuth(adminApp).deleteUser(user.uid);
}

export async function closeClients(): Promise<void> {
  await Promise.all([admin.deleteApp(adminApp), ...getApps().map((app) => deleteApp(app))]);
}
