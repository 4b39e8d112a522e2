import { generateKeyPairSync, verify } from 'node:crypto';
import {
  startLoopbackServer,
  stopLoopbackServers,
  type Reply,
} from '../../../test/server/loopbackServer';
import { APPLICATION_ID, PRODUCT_IDS } from '../contract';
import { createAppStoreVerifier } from './appStore';

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const NOT_FOUND: Reply = {
  status: 404,
  body: { errorCode: 4040010, errorMessage: 'Transaction id not found.' },
};

const encodeJws = (payload: object) =>
  `e30.${Buffer.from(JSON.stringify(payload)).toString('base64url')}.c2ln`;
const decodeSegment = (segment: string) => JSON.parse(Buffer.from(segment, 'base64url').toString());

function createStatusReply(status: number, transaction = {}, renewal = {}): Reply {
  const lastTransaction = {
    status,
    originalTransactionId: '100',
    signedTransactionInfo: encodeJws({
      bundleId: APPLICATION_ID,
      productId: PRODUCT_IDS.yearly,
      expiresDate: 2_000,
      appAccountToken: 'account-token',
      ...transaction,
    }),
    signedRenewalInfo: encodeJws({ autoRenewStatus: 1, ...renewal }),
  };
  return {
    status: 200,
    body: { data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [lastTransaction] }] },
  };
}

async function startAppStore(...replies: Reply[]) {
  const { url, requests } = await startLoopbackServer(...replies);
  const verifier = createAppStoreVerifier({
    productionUrl: `${url}/production`,
    sandboxUrl: `${url}/sandbox`,
    issuerId: 'issuer-id',
    keyId: 'key-id',
    privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    timeoutMs: 30_000,
  });
  return { verifier, requests };
}

async function getSubscription(...replies: Reply[]) {
  return (await startAppStore(...replies)).verifier.getSubscription('100');
}

afterEach(stopLoopbackServers);

test('authenticates with an ES256 token for this application', async () => {
  const { verifier, requests } = await startAppStore(createStatusReply(1));
  await verifier.getSubscription('100');
  const [header, payload, signature] = requests[0].headers.authorization
    .replace('Bearer ', '')
    .split('.');
  const claims = decodeSegment(payload);

  expect(decodeSegment(header)).toEqual({ alg: 'ES256', kid: 'key-id', typ: 'JWT' });
  expect(claims).toMatchObject({
    iss: 'issuer-id',
    aud: 'appstoreconnect-v1',
    bid: APPLICATION_ID,
    exp: claims.iat + 300,
  });
  expect(
    verify(
      'sha256',
      Buffer.from(`${header}.${payload}`),
      { key: publicKey, dsaEncoding: 'ieee-p1363' },
      Buffer.from(signature, 'base64url'),
    ),
  ).toBe(true);
});

test('reads an active subscription', async () => {
  expect(await getSubscription(createStatusReply(1))).toEqual({
    productId: PRODUCT_IDS.yearly,
    accountToken: 'account-token',
    status: 'active',
    periodEnd: 2_000,
  });
});

test('reads a free trial', async () => {
  expect(
    await getSubscription(createStatusReply(1, { offerType: 1, offerDiscountType: 'FREE_TRIAL' })),
  ).toMatchObject({ status: 'trial' });
});

test('extends the period to the end of a grace period', async () => {
  expect(
    await getSubscription(createStatusReply(4, {}, { gracePeriodExpiresDate: 5_000 })),
  ).toMatchObject({ status: 'active', periodEnd: 5_000 });
});

test.each([
  ['expired', 2],
  ['billing retry', 3],
  ['revoked', 5],
])('reads the status "%s" as expired', async (_description, status) => {
  expect(await getSubscription(createStatusReply(status))).toMatchObject({ status: 'expired' });
});

test.each([NOT_FOUND, { status: 401 }])('tries the sandbox after status $status', async (reply) => {
  const { verifier, requests } = await startAppStore(reply, createStatusReply(1));
  expect(await verifier.getSubscription('100')).toMatchObject({ status: 'active' });
  expect(requests.map(({ url }) => url)).toEqual([
    '/production/inApps/v1/subscriptions/100',
    '/sandbox/inApps/v1/subscriptions/100',
  ]);
});

test.each<[string, Reply[]]>([
  ['an unknown transaction', [NOT_FOUND, NOT_FOUND]],
  ['an invalid transaction id', [{ status: 400, body: { errorCode: 4000006 } }]],
  ['another bundle', [createStatusReply(1, { bundleId: 'com.example.other' })]],
])('finds no subscription for %s', async (_description, replies) => {
  expect(await getSubscription(...replies)).toBeNull();
});

test.each<[string, Reply[]]>([
  ['a rejected key', [{ status: 401 }, { status: 401 }]],
  ['a key that only production rejects', [{ status: 401 }, NOT_FOUND]],
  ['a rate limit', [{ status: 429, body: { errorCode: 4290000 } }]],
  ['a server error', [{ status: 500, body: { errorCode: 5000000 } }]],
  ['a malformed transaction', [createStatusReply(1, { expiresDate: 'soon' })]],
  ['a reset connection', ['connection-reset']],
])('reports %s as store-unavailable', async (_description, replies) => {
  await expect(getSubscription(...replies)).rejects.toMatchObject({
    details: { reason: 'store-unavailable' },
  });
});
