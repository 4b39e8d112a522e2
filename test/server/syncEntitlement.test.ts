import { signInWithEmailAndPassword } from 'firebase/auth';
import { AUTH_EMULATOR_URL, EMULATOR_APP_OPTIONS, TEST_LOGIN } from '../../dev/emulators/settings';
import { LIMITS } from '../../functions/src/contract';
import {
  closeClients,
  createAccount,
  createClient,
  createPurchase,
  createSubscriber,
  deleteAccountAsAdmin,
  readClaim,
  syncPurchase,
} from './emulatorClient';
import { createActiveClaim, createQuestion } from './fixtures';

afterAll(closeClients);

test('refuses a signed-out caller', async () => {
  await expect(
    createClient().callFunction('syncEntitlement', { purchase: null }),
  ).rejects.toMatchObject({ details: { reason: 'not-signed-in' } });
});

test('refuses the token of a deleted account', async () => {
  const account = await createAccount();
  await deleteAccountAsAdmin(account);
  await expect(syncPurchase(account, null)).rejects.toMatchObject({
    details: { reason: 'not-signed-in' },
  });
});

test('reports the seeded test login as free', async () => {
  const client = createClient();
  await signInWithEmailAndPassword(client.auth, TEST_LOGIN.email, TEST_LOGIN.password);
  expect(await client.callFunction('syncEntitlement', { purchase: null })).toMatchObject({
    entitlement: { status: 'none' },
  });
});

test.each(['none', 'trial', 'active', 'expired'] as const)(
  'writes the status %s to the claim',
  async (status) => {
    expect(await readClaim(await createSubscriber(status))).toMatchObject({ status });
  },
);

test('keeps the subscription when the device has no purchase', async () => {
  const { entitlement } = await syncPurchase(await createSubscriber('active'), null);
  expect(entitlement.status).toBe('active');
});

test('withdraws access once the store reports an expiry', async () => {
  const account = await createSubscriber('active');
  await syncPurchase(account, await createPurchase(account, 'expired'));
  await expect(account.callFunction('askAssistant', createQuestion())).rejects.toMatchObject({
    details: { reason: 'not-premium' },
  });
});

test.each(['store-unavailable', 'purchase-not-found'] as const)(
  'keeps the claim after %s',
  async (reason) => {
    const account = await createSubscriber('active');
    await expect(
      syncPurchase(account, await createPurchase(account, reason)),
    ).rejects.toMatchObject({ details: { reason } });
    expect(await readClaim(account)).toMatchObject({ status: 'active' });
  },
);

test("refuses another account's purchase", async () => {
  const purchase = await createPurchase(await createAccount(), 'active');
  const stranger = await createAccount();
  await expect(syncPurchase(stranger, purchase)).rejects.toMatchObject({
    details: { reason: 'purchase-other-account' },
  });
  expect(await readClaim(stranger)).toBeUndefined();
});

test("restores a deleted account's purchase to a new account with the same e-mail", async () => {
  const account = await createSubscriber('active');
  const purchase = await createPurchase(account, 'active');
  await deleteAccountAsAdmin(account);
  const { entitlement } = await syncPurchase(await createAccount(account.user.email), purchase);
  expect(entitlement.status).toBe('active');
});

test('fits a reference of the maximum length in the claim', async () => {
  const account = await createAccount();
  const { reference } = await createPurchase(account, 'trial');
  const purchase = {
    store: 'play-store',
    reference: `${reference}:`.padEnd(LIMITS.purchaseReferenceLength, 'a'),
  } as const;
  await syncPurchase(account, purchase);
  expect(await readClaim(account)).toMatchObject({ purchase });
});

test.each([
  [
    'an oversized reference',
    {
      purchase: { store: 'play-store', reference: 'a'.repeat(LIMITS.purchaseReferenceLength + 1) },
    },
  ],
  ['a reference that is a relative path', { purchase: { store: 'play-store', reference: '..' } }],
  ['an entitlement in the payload', { purchase: null, entitlement: createActiveClaim() }],
  ['a uid in the payload', { purchase: null, uid: 'another-user' }],
])('refuses %s', async (_description, request) => {
  const account = await createAccount();
  await expect(account.callFunction('syncEntitlement', request)).rejects.toMatchObject({
    details: { reason: 'invalid-request' },
  });
  expect(await readClaim(account)).toBeUndefined();
});

test('a client cannot set its own claim through the Auth API', async () => {
  const account = await createAccount();
  const response = await fetch(
    `${AUTH_EMULATOR_URL}/identitytoolkit.googleapis.com/v1/accounts:update?key=${EMULATOR_APP_OPTIONS.apiKey}`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({
        idToken: await account.user.getIdToken(),
        customAttributes: JSON.stringify({ entitlement: createActiveClaim() }),
      }),
    },
  );
  expect(await response.text()).toContain('INSUFFICIENT_PERMISSION');
  expect(await readClaim(account)).toBeUndefined();
});
