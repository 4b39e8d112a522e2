import { deriveAccountToken } from './accountToken';
import { PRODUCT_IDS, type EntitlementClaim, type Purchase } from './contract';
import type { StoreSubscription } from './stores/storeVerifier';
import { syncEntitlement } from './syncEntitlement';

const NOW = 1_000;
const APPLE_PURCHASE: Purchase = { store: 'app-store', reference: '100' };
const PLAY_PURCHASE: Purchase = { store: 'play-store', reference: 'token' };
const ACTIVE: StoreSubscription = {
  productId: PRODUCT_IDS.monthly,
  accountToken: deriveAccountToken('alice@example.com'),
  status: 'active',
  periodEnd: 2_000,
};
const STORED_CLAIM: EntitlementClaim = {
  status: 'active',
  trialEndsAt: null,
  periodEnd: 2_000,
  checkedAt: 0,
  purchase: APPLE_PURCHASE,
};

function createContext(
  subscriptions: Record<string, StoreSubscription>,
  storedClaim: EntitlementClaim | null = null,
) {
  const verifier = {
    getSubscription: async (reference: string) => subscriptions[reference] ?? null,
  };
  return {
    uid: 'alice',
    now: NOW,
    stores: { 'app-store': verifier, 'play-store': verifier },
    claims: {
      readAccount: async () => ({ email: 'alice@example.com', claim: storedClaim }),
      writeClaim: jest.fn(),
    },
  };
}

describe('with a submitted purchase', () => {
  test('writes a trial that ends with its period', async () => {
    const context = createContext({ token: { ...ACTIVE, status: 'trial' } });
    await syncEntitlement(PLAY_PURCHASE, context);
    expect(context.claims.writeClaim).toHaveBeenCalledWith('alice', {
      status: 'trial',
      trialEndsAt: 2_000,
      periodEnd: 2_000,
      checkedAt: NOW,
      purchase: PLAY_PURCHASE,
    });
  });

  test('reports a period that has ended as expired', async () => {
    const { entitlement } = await syncEntitlement(
      PLAY_PURCHASE,
      createContext({ token: { ...ACTIVE, periodEnd: NOW } }),
    );
    expect(entitlement.status).toBe('expired');
  });

  test('accepts the account token in upper case', async () => {
    const accountToken = deriveAccountToken('alice@example.com').toUpperCase();
    const { entitlement } = await syncEntitlement(
      APPLE_PURCHASE,
      createContext({ 100: { ...ACTIVE, accountToken } }),
    );
    expect(entitlement.status).toBe('active');
  });

  test('acknowledges an accepted purchase', async () => {
    const acknowledge = jest.fn();
    await syncEntitlement(PLAY_PURCHASE, createContext({ token: { ...ACTIVE, acknowledge } }));
    expect(acknowledge).toHaveBeenCalledTimes(1);
  });

  test('grants nothing if the acknowledgement fails', async () => {
    const context = createContext({
      token: { ...ACTIVE, acknowledge: () => Promise.reject(new Error('503')) },
    });
    await expect(syncEntitlement(PLAY_PURCHASE, context)).rejects.toThrow('503');
    expect(context.claims.writeClaim).not.toHaveBeenCalled();
  });

  test.each([
    ['another product', { productId: 'app.ampoule.journal.other' }, 'purchase-not-found'],
    [
      'another account',
      { accountToken: deriveAccountToken('bob@example.com') },
      'purchase-other-account',
    ],
    ['no account', { accountToken: null }, 'purchase-other-account'],
  ])('refuses a purchase for %s without side effects', async (_description, overrides, reason) => {
    const acknowledge = jest.fn();
    const context = createContext({ token: { ...ACTIVE, ...overrides, acknowledge } });
    await expect(syncEntitlement(PLAY_PURCHASE, context)).rejects.toMatchObject({
      details: { reason },
    });
    expect(acknowledge).not.toHaveBeenCalled();
    expect(context.claims.writeClaim).not.toHaveBeenCalled();
  });

  test("prefers the other store's current subscription to an expired one", async () => {
    const context = createContext(
      { 100: ACTIVE, token: { ...ACTIVE, status: 'expired' } },
      STORED_CLAIM,
    );
    await syncEntitlement(PLAY_PURCHASE, context);
    expect(context.claims.writeClaim).toHaveBeenCalledWith('alice', {
      ...STORED_CLAIM,
      checkedAt: NOW,
    });
  });
});

describe('without a submitted purchase', () => {
  test('returns the account token to a new account and writes no claim', async () => {
    const context = createContext({});
    expect(await syncEntitlement(null, context)).toEqual({
      entitlement: { status: 'none', trialEndsAt: null, periodEnd: null, checkedAt: NOW },
      accountToken: deriveAccountToken('alice@example.com'),
    });
    expect(context.claims.writeClaim).not.toHaveBeenCalled();
  });

  test('picks up a renewal of the stored purchase', async () => {
    const { entitlement } = await syncEntitlement(
      null,
      createContext({ 100: { ...ACTIVE, periodEnd: 9_000 } }, STORED_CLAIM),
    );
    expect(entitlement).toEqual({
      status: 'active',
      trialEndsAt: null,
      periodEnd: 9_000,
      checkedAt: NOW,
    });
  });

  test.each([
    ['was refunded', { 100: { ...ACTIVE, status: 'expired' as const } }],
    ['is unknown to the store', {}],
    [
      'now belongs to another account',
      { 100: { ...ACTIVE, accountToken: deriveAccountToken('bob@example.com') } },
    ],
  ])('expires a stored purchase that %s', async (_description, subscriptions) => {
    const context = createContext(subscriptions, STORED_CLAIM);
    await syncEntitlement(null, context);
    expect(context.claims.writeClaim).toHaveBeenCalledWith(
      'alice',
      expect.objectContaining({ status: 'expired' }),
    );
  });
});
