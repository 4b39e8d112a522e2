import { ENTITLEMENT_MAX_AGE_MS } from '../../functions/src/contract';
import {
  closeClients,
  createAccount,
  createClient,
  createSubscriber,
  writeClaimAsAdmin,
} from './emulatorClient';
import { createActiveClaim, createQuestion, createScanRequest } from './fixtures';

const NOT_PREMIUM = { code: 'functions/permission-denied', details: { reason: 'not-premium' } };

afterAll(closeClients);

describe.each([
  { name: 'scanMeal', request: createScanRequest() },
  { name: 'askAssistant', request: createQuestion() },
])('$name', ({ name, request }) => {
  test('refuses a signed-out caller', async () => {
    await expect(createClient().callFunction(name, request)).rejects.toMatchObject({
      code: 'functions/unauthenticated',
      details: { reason: 'not-signed-in' },
    });
  });

  test('refuses a free caller', async () => {
    const account = await createAccount();
    await expect(account.callFunction(name, request)).rejects.toMatchObject(NOT_PREMIUM);
  });

  test('refuses an expired caller', async () => {
    const account = await createSubscriber('expired');
    await expect(account.callFunction(name, request)).rejects.toMatchObject(NOT_PREMIUM);
  });

  test.each(['trial', 'active'] as const)('answers a caller whose status is %s', async (status) => {
    const account = await createSubscriber(status);
    expect(JSON.stringify(await account.callFunction(name, request))).toContain('sample');
  });

  test('refuses an active claim whose period has ended', async () => {
    const account = await createAccount();
    await writeClaimAsAdmin(account, { ...createActiveClaim(), periodEnd: Date.now() - 1 });
    await expect(account.callFunction(name, request)).rejects.toMatchObject(NOT_PREMIUM);
  });

  test('refuses an active claim that was last synced 7 days ago', async () => {
    const account = await createAccount();
    const checkedAt = Date.now() - ENTITLEMENT_MAX_AGE_MS;
    await writeClaimAsAdmin(account, { ...createActiveClaim(), checkedAt });
    await expect(account.callFunction(name, request)).rejects.toMatchObject(NOT_PREMIUM);
  });

  test('ignores an entitlement in the payload', async () => {
    const account = await createAccount();
    const entitlement = createActiveClaim();
    const payload = { ...request, entitlement, auth: { token: { entitlement } } };
    await expect(account.callFunction(name, payload)).rejects.toMatchObject(NOT_PREMIUM);
  });

  test('rate-limits a caller after at least 10 calls', async () => {
    const account = await createSubscriber('active');
    const reasons = [];
    // 21 calls put at least 11 in one window, wherever its boundary falls.
    for (let callIndex = 0; callIndex < 21; callIndex++) {
      reasons.push(
        await account.callFunction(name, request).then(
          () => null,
          (error) => error.details.reason,
        ),
      );
    }
    expect(reasons.indexOf('rate-limited')).toBeGreaterThanOrEqual(10);
  });
});
