import {
  startLoopbackServer,
  stopLoopbackServers,
  type Reply,
} from '../../../test/server/loopbackServer';
import { APPLICATION_ID, PRODUCT_IDS } from '../contract';
import { createPlayStoreVerifier } from './playStore';

const PURCHASES_PATH = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;
const LINE_ITEM = {
  productId: PRODUCT_IDS.monthly,
  expiryTime: '2030-01-02T03:04:05.678Z',
  offerPhase: { basePrice: {} },
};
const UNACKNOWLEDGED = { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' };

function createSubscriptionReply(overrides = {}): Reply {
  return {
    status: 200,
    body: {
      kind: 'androidpublisher#subscriptionPurchaseV2',
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
      externalAccountIdentifiers: { obfuscatedExternalAccountId: 'account-token' },
      lineItems: [LINE_ITEM],
      ...overrides,
    },
  };
}

async function queryPlayStore(...replies: Reply[]) {
  const { url, requests } = await startLoopbackServer(...replies);
  const verifier = createPlayStoreVerifier({
    baseUrl: url,
    getAccessToken: async () => 'access-token',
    timeoutMs: 30_000,
  });
  return { subscription: await verifier.getSubscription('a.b/c'), requests };
}

afterEach(stopLoopbackServers);

test('requests the escaped purchase token with the access token', async () => {
  const { requests } = await queryPlayStore(createSubscriptionReply());
  expect(requests).toMatchObject([
    {
      method: 'GET',
      url: `${PURCHASES_PATH}/subscriptionsv2/tokens/a.b%2Fc`,
      headers: { authorization: 'Bearer access-token' },
    },
  ]);
});

test('reads an acknowledged, active subscription', async () => {
  const { subscription } = await queryPlayStore(createSubscriptionReply());
  expect(subscription).toEqual({
    productId: PRODUCT_IDS.monthly,
    accountToken: 'account-token',
    status: 'active',
    periodEnd: Date.UTC(2030, 0, 2, 3, 4, 5, 678),
  });
});

test('reads a free trial', async () => {
  const { subscription } = await queryPlayStore(
    createSubscriptionReply({ lineItems: [{ ...LINE_ITEM, offerPhase: { freeTrial: {} } }] }),
  );
  expect(subscription.status).toBe('trial');
});

test.each([
  ['IN_GRACE_PERIOD', 'active'],
  ['CANCELED', 'active'],
  ['PENDING', 'none'],
  ['PENDING_PURCHASE_CANCELED', 'none'],
  ['ON_HOLD', 'expired'],
  ['PAUSED', 'expired'],
  ['EXPIRED', 'expired'],
  ['UNSPECIFIED', 'expired'],
])('reads the state %s as %s', async (state, expectedStatus) => {
  const { subscription } = await queryPlayStore(
    createSubscriptionReply({ subscriptionState: `SUBSCRIPTION_STATE_${state}` }),
  );
  expect(subscription.status).toBe(expectedStatus);
});

test('acknowledges a new purchase', async () => {
  const { subscription, requests } = await queryPlayStore(createSubscriptionReply(UNACKNOWLEDGED), {
    status: 204,
  });
  await subscription.acknowledge();
  expect(requests[1]).toMatchObject({
    method: 'POST',
    url: `${PURCHASES_PATH}/subscriptions/${PRODUCT_IDS.monthly}/tokens/a.b%2Fc:acknowledge`,
    body: '{}',
  });
});

test('offers no acknowledgement while payment is pending', async () => {
  const { subscription } = await queryPlayStore(
    createSubscriptionReply({
      ...UNACKNOWLEDGED,
      subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
      lineItems: [{ productId: PRODUCT_IDS.monthly }],
    }),
  );
  expect(subscription.acknowledge).toBeUndefined();
});

test('carries the account over to a resubscription made in the Play Store app', async () => {
  const reply = createSubscriptionReply({
    ...UNACKNOWLEDGED,
    externalAccountIdentifiers: undefined,
    outOfAppPurchaseContext: {
      expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: 'previous-token' },
    },
  });
  const { subscription, requests } = await queryPlayStore(reply, { status: 200 });
  await subscription.acknowledge();
  expect(subscription.accountToken).toBe('previous-token');
  expect(JSON.parse(requests[1].body)).toEqual({
    externalAccountIds: { obfuscatedAccountId: 'previous-token' },
  });
});

test('reports a failed acknowledgement as store-unavailable', async () => {
  const { subscription } = await queryPlayStore(createSubscriptionReply(UNACKNOWLEDGED), {
    status: 503,
  });
  await expect(subscription.acknowledge()).rejects.toMatchObject({
    details: { reason: 'store-unavailable' },
  });
});

test.each([400, 404, 410])('finds no subscription after status %i', async (status) => {
  expect(
    (await queryPlayStore({ status, body: { error: { code: status } } })).subscription,
  ).toBeNull();
});

test.each<[string, Reply]>([
  ['a missing permission', { status: 401 }],
  ['an exceeded quota', { status: 403 }],
  ['a server error', { status: 503 }],
  ['a reply without line items', createSubscriptionReply({ lineItems: [] })],
  ['a reset connection', 'connection-reset'],
])('reports %s as store-unavailable', async (_description, reply) => {
  await expect(queryPlayStore(reply)).rejects.toMatchObject({
    details: { reason: 'store-unavailable' },
  });
});
