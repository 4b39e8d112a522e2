import { z } from 'zod';
import { APPLICATION_ID } from '../contract';
import { createCallableError } from '../errors';
import { fetchText } from '../fetchText';
import { parseJson } from '../parseJson';
import type { StoreSubscription, StoreVerifier } from './storeVerifier';

interface PlayStoreSettings {
  baseUrl: string;
  getAccessToken: () => Promise<string | null | undefined>;
  timeoutMs: number;
}

/** A cancelled subscription runs until its expiry time. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
const UNPAID_STATES = [
  'SUBSCRIPTION_STATE_PENDING',
  'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
];

const accountSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional();

const lineItemSchema = z.object({
  productId: z.string(),
  expiryTime: z.iso.datetime({ offset: true }).transform(Date.parse).optional(),
  offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
});

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  lineItems: z.tuple([lineItemSchema], lineItemSchema),
  externalAccountIdentifiers: accountSchema,
  outOfAppPurchaseContext: z
    .object({ expiredExternalAccountIdentifiers: accountSchema })
    .optional(),
});
type PlaySubscription = z.infer<typeof subscriptionSchema>;

function getStatus({
  subscriptionState,
  lineItems,
}: PlaySubscription): StoreSubscription['status'] {
  if (UNPAID_STATES.includes(subscriptionState)) return 'none';
  if (!ENTITLED_STATES.includes(subscriptionState)) return 'expired';
  return lineItems[0].offerPhase?.freeTrial ? 'trial' : 'active';
}

/** Calls `purchases.subscriptionsv2.get` and `purchases.subscriptions.acknowledge`. */
export function createPlayStoreVerifier(settings: PlayStoreSettings): StoreVerifier {
  const purchasesUrl = `${settings.baseUrl}/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;

  async function getHeaders(): Promise<Record<string, string>> {
    const accessToken = await settings.getAccessToken();
    return { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json' };
  }

  async function acknowledgePurchase(path: string, body: object): Promise<void> {
    const { status } = await fetchText(
      `${purchasesUrl}/subscriptions/${path}:acknowledge`,
      { method: 'POST', headers: await getHeaders(), body: JSON.stringify(body) },
      settings.timeoutMs,
    );
    if (status !== 200 && status !== 204) {
      throw createCallableError(
        'store-unavailable',
        `Google Play did not acknowledge the purchase (status: ${status}).`,
      );
    }
  }

  return {
    async getSubscription(reference) {
      const tokenPath = `tokens/${encodeURIComponent(reference)}`;
      const response = await fetchText(
        `${purchasesUrl}/subscriptionsv2/${tokenPath}`,
        { headers: await getHeaders() },
        settings.timeoutMs,
      );
      // 400 is an invalid token, and 410 is one that expired over 60 days ago.
      if (response.status === 400 || response.status === 404 || response.status === 410)
        return null;

      const body = response.status === 200 ? parseJson(response.text, subscriptionSchema) : null;
      if (!body) {
        throw createCallableError(
          'store-unavailable',
          `Google Play returned no valid subscription (status: ${response.status}).`,
        );
      }

      const [{ productId, expiryTime }] = body.lineItems;
      const status = getStatus(body);
      // A resubscription in the Play Store app has only the expired subscription's account, and
      // keeps it only if the acknowledgement repeats it.
      const previousAccountToken =
        body.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers
          ?.obfuscatedExternalAccountId;
      const acknowledgement = previousAccountToken
        ? { externalAccountIds: { obfuscatedAccountId: previousAccountToken } }
        : {};
      const needsAcknowledgement =
        body.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING' &&
        ENTITLED_STATES.includes(body.subscriptionState);

      return {
        productId,
        accountToken:
          body.externalAccountIdentifiers?.obfuscatedExternalAccountId ??
          previousAccountToken ??
          null,
        status,
        periodEnd: expiryTime ?? null,
        acknowledge: needsAcknowledgement
          ? () => acknowledgePurchase(`${productId}/${tokenPath}`, acknowledgement)
          : undefined,
      };
    },
  };
}
