import { sign } from 'node:crypto';
import { z } from 'zod';
import { APPLICATION_ID } from '../contract';
import { createCallableError } from '../errors';
import { fetchText } from '../fetchText';
import { parseJson } from '../parseJson';
import type { StoreSubscription, StoreVerifier } from './storeVerifier';

interface AppStoreSettings {
  productionUrl: string;
  sandboxUrl: string;
  issuerId: string;
  keyId: string;
  /** The contents of the In-App Purchase key's .p8 file. */
  privateKey: string;
  timeoutMs: number;
}

const STATUS_ACTIVE = 1;
const STATUS_GRACE_PERIOD = 4;
const TOKEN_LIFETIME_SECONDS = 300;

/** The JWS arrives from Apple over TLS, never from the client, so its signature is not checked. */
function createJwsSchema<Payload>(payloadSchema: z.ZodType<Payload>): z.ZodType<Payload> {
  return z
    .string()
    .transform((jws): unknown =>
      JSON.parse(Buffer.from(jws.split('.')[1] ?? '', 'base64url').toString()),
    )
    .pipe(payloadSchema);
}

const lastTransactionSchema = z.object({
  status: z.number(),
  originalTransactionId: z.string(),
  signedTransactionInfo: createJwsSchema(
    z.object({
      bundleId: z.string(),
      productId: z.string(),
      expiresDate: z.number(),
      appAccountToken: z.string().optional(),
      offerDiscountType: z.string().optional(),
    }),
  ),
  signedRenewalInfo: createJwsSchema(z.object({ gracePeriodExpiresDate: z.number().optional() })),
});
type LastTransaction = z.infer<typeof lastTransactionSchema>;

const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(lastTransactionSchema) })),
});

function encodeSegment(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

function createBearerToken({ issuerId, keyId, privateKey }: AppStoreSettings): string {
  const issuedAt = Math.floor(Date.now() / 1000);
  const header = encodeSegment({ alg: 'ES256', kid: keyId, typ: 'JWT' });
  const payload = encodeSegment({
    iss: issuerId,
    iat: issuedAt,
    exp: issuedAt + TOKEN_LIFETIME_SECONDS,
    aud: 'appstoreconnect-v1',
    bid: APPLICATION_ID,
  });
  const signature = sign('sha256', Buffer.from(`${header}.${payload}`), {
    key: privateKey,
    dsaEncoding: 'ieee-p1363',
  });
  return `${header}.${payload}.${signature.toString('base64url')}`;
}

function convertTransaction(transaction: LastTransaction): StoreSubscription {
  const { productId, appAccountToken, expiresDate, offerDiscountType } =
    transaction.signedTransactionInfo;
  const subscription = { productId, accountToken: appAccountToken ?? null, periodEnd: expiresDate };
  switch (transaction.status) {
    case STATUS_ACTIVE:
      return { ...subscription, status: offerDiscountType === 'FREE_TRIAL' ? 'trial' : 'active' };
    case STATUS_GRACE_PERIOD:
      return {
        ...subscription,
        status: 'active',
        periodEnd: transaction.signedRenewalInfo.gracePeriodExpiresDate ?? expiresDate,
      };
    default:
      return { ...subscription, status: 'expired' };
  }
}

/** Calls "Get All Subscription Statuses" of the App Store Server API. */
export function createAppStoreVerifier(settings: AppStoreSettings): StoreVerifier {
  return {
    async getSubscription(reference) {
      const path = `/inApps/v1/subscriptions/${encodeURIComponent(reference)}`;
      const init = { headers: { Authorization: `Bearer ${createBearerToken(settings)}` } };

      const production = await fetchText(settings.productionUrl + path, init, settings.timeoutMs);
      // App Review buys in the sandbox, and production answers 401 until the app is released.
      const response =
        production.status === 404 || production.status === 401
          ? await fetchText(settings.sandboxUrl + path, init, settings.timeoutMs)
          : production;
      // After a 401, the sandbox's 404 says nothing about a purchase in production.
      const isNotFound = response.status === 404 || response.status === 400;
      if (isNotFound && production.status !== 401) return null;

      const body = response.status === 200 ? parseJson(response.text, statusResponseSchema) : null;
      if (!body) {
        throw createCallableError(
          'store-unavailable',
          `The App Store returned no valid subscription (status: ${response.status}).`,
        );
      }
      const transaction = body.data
        .flatMap((group) => group.lastTransactions)
        .find(({ originalTransactionId }) => originalTransactionId === reference);
      return transaction?.signedTransactionInfo.bundleId === APPLICATION_ID
        ? convertTransaction(transaction)
        : null;
    },
  };
}
