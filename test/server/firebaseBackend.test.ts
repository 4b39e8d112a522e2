/**
 * Loads Firebase's React Native build, so that the phone's persistence runs against the emulators.
 * @jest-environment-options {"customExportConditions": ["react-native", "browser"]}
 */
import { randomUUID } from 'node:crypto';
import { deleteApp, getApps } from 'firebase/app';
import { createEmulatorConnection } from '../../dev/emulators/createEmulatorConnection';
import { createFakeStore } from '../../dev/standIns/premium/createFakeStore';
import { createFirebaseBackend } from '../../src/platform/premium/createFirebaseBackend';
import { createBilling } from '../../src/services/premium/createBilling';
import { createQuestion, createScanRequest } from './fixtures';

let keychainItems;
let credentials;

async function closeApps() {
  await Promise.all(getApps().map((app) => deleteApp(app)));
}

/** Starts a new app process over the same keychain. */
async function launchBackend() {
  await closeApps();
  const backend = createFirebaseBackend(
    createEmulatorConnection({
      getItem: async (key) => keychainItems.get(key) ?? null,
      setItem: async (key, value) => void keychainItems.set(key, value),
      removeItem: async (key) => void keychainItems.delete(key),
    }),
  );
  return { ...backend, billing: createBilling(createFakeStore(), backend.callables) };
}

async function signUp() {
  const backend = await launchBackend();
  await backend.account.signUp(credentials);
  return backend;
}

/** Fails every request whose URL contains `urlPart`, as a lost connection does. */
function failRequests(urlPart) {
  // Auth leaves its timeout timer running after a failed request, which would keep Jest alive.
  jest.useFakeTimers({ advanceTimers: true });
  const sendRequest = fetch;
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, options) =>
      String(url).includes(urlPart)
        ? Promise.reject(new TypeError('Network request failed'))
        : sendRequest(url, options),
    );
}

beforeEach(() => {
  keychainItems = new Map();
  credentials = { email: `${randomUUID()}@example.com`, password: randomUUID() };
});
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});
afterAll(closeApps);

describe('session', () => {
  test('the keychain holds the uid and the refresh token, and no e-mail or ID token', async () => {
    await signUp();
    expect([...keychainItems.keys()]).toEqual(['accountSession']);
    expect(JSON.parse(keychainItems.get('accountSession'))).toEqual({
      uid: expect.any(String),
      emailVerified: false,
      isAnonymous: false,
      stsTokenManager: { refreshToken: expect.any(String) },
    });
  });

  test('a relaunch is still signed in', async () => {
    await signUp();
    expect(await (await launchBackend()).account.getEmail()).toBe(credentials.email);
  });

  test('an offline launch reports a network fault and keeps the session', async () => {
    await signUp();
    failRequests('http');
    const { account, billing } = await launchBackend();
    await expect(billing.getEntitlement()).rejects.toMatchObject({ reason: 'network' });
    expect(await account.hasSession()).toBe(true);
  });

  test('signing out offline empties the keychain', async () => {
    await signUp();
    failRequests('http');
    await (await launchBackend()).account.signOut();
    expect(keychainItems.size).toBe(0);
  });
});

describe('account', () => {
  test('a second sign-up with one e-mail is email-in-use', async () => {
    const { account } = await signUp();
    await expect(account.signUp(credentials)).rejects.toMatchObject({ reason: 'email-in-use' });
  });

  test('a password reset does not reveal whether the e-mail has an account', async () => {
    const { account } = await launchBackend();
    await expect(account.sendPasswordReset(credentials.email)).resolves.toBeUndefined();
  });

  test('deletion with a wrong password keeps the session', async () => {
    const { account } = await signUp();
    await expect(account.deleteAccount('wrong')).rejects.toMatchObject({
      reason: 'invalid-credential',
    });
    expect(await account.hasSession()).toBe(true);
  });

  test('deletion after a relaunch removes the login', async () => {
    await signUp();
    const { account } = await launchBackend();
    await account.deleteAccount(credentials.password);
    await expect(account.signIn(credentials)).rejects.toMatchObject({
      reason: 'invalid-credential',
    });
  });
});

describe('callables', () => {
  test('a free account is refused as not-premium', async () => {
    const { callables } = await signUp();
    await expect(callables.askAssistant(createQuestion())).rejects.toMatchObject({
      reason: 'not-premium',
    });
  });

  test('a purchase takes effect on the very next call', async () => {
    const { billing, callables } = await signUp();
    await billing.purchase('yearly');
    expect((await callables.scanMeal(createScanRequest())).items).toHaveLength(3);
  });

  test('a device without the purchase gets the entitlement from the account', async () => {
    await (await signUp()).billing.purchase('yearly');
    expect((await (await launchBackend()).billing.getEntitlement()).status).toBe('trial');
  });

  test('an unreachable function is a network fault', async () => {
    const { callables } = await signUp();
    failRequests('askAssistant');
    await expect(callables.askAssistant(createQuestion())).rejects.toMatchObject({
      reason: 'network',
    });
  });
});
