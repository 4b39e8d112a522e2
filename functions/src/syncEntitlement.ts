import { deriveAccountToken } from './accountToken';
import type { ClaimStore } from './claims';
import {
  entitlementSchema,
  isEntitled,
  PRODUCT_IDS,
  type EntitlementClaim,
  type Purchase,
  type SyncEntitlementResponse,
} from './contract';
import { createCallableError } from './errors';
import type { StoreSubscription, StoreVerifiers } from './stores/storeVerifier';

interface SyncContext {
  uid: string;
  now: number;
  stores: StoreVerifiers;
  claims: ClaimStore;
}

interface VerificationContext {
  accountToken: string;
  now: number;
  stores: StoreVerifiers;
}

function createEmptyClaim(status: 'none' | 'expired', now: number): EntitlementClaim {
  return { status, trialEndsAt: null, periodEnd: null, checkedAt: now, purchase: null };
}

function isOwnProduct({ productId }: StoreSubscription): boolean {
  return Object.values<string>(PRODUCT_IDS).includes(productId);
}

function isOwnedBy(subscription: StoreSubscription, accountToken: string): boolean {
  return subscription.accountToken?.toLowerCase() === accountToken;
}

async function acceptSubscription(
  subscription: StoreSubscription,
  purchase: Purchase,
  now: number,
): Promise<EntitlementClaim> {
  await subscription.acknowledge?.();
  const { periodEnd } = subscription;
  const hasEnded = subscription.status !== 'none' && (periodEnd === null || periodEnd <= now);
  const status = hasEnded ? 'expired' : subscription.status;
  const trialEndsAt = status === 'trial' ? periodEnd : null;
  return { status, trialEndsAt, periodEnd, checkedAt: now, purchase };
}

async function verifySubmittedPurchase(
  purchase: Purchase,
  { accountToken, now, stores }: VerificationContext,
): Promise<EntitlementClaim> {
  const subscription = await stores[purchase.store].getSubscription(purchase.reference);
  if (!subscription || !isOwnProduct(subscription)) {
    throw createCallableError('purchase-not-found', 'purchase.reference matches no subscription.');
  }
  if (!isOwnedBy(subscription, accountToken)) {
    throw createCallableError('purchase-other-account', 'The purchase has another account token.');
  }
  return acceptSubscription(subscription, purchase, now);
}

/** A stored purchase expires when the store drops it or another account resubscribes with it. */
async function verifyStoredPurchase(
  purchase: Purchase,
  { accountToken, now, stores }: VerificationContext,
): Promise<EntitlementClaim> {
  const subscription = await stores[purchase.store].getSubscription(purchase.reference);
  return subscription && isOwnedBy(subscription, accountToken)
    ? acceptSubscription(subscription, purchase, now)
    : createEmptyClaim('expired', now);
}

async function resolveClaim(
  submittedPurchase: Purchase | null,
  storedClaim: EntitlementClaim | null,
  context: VerificationContext,
): Promise<EntitlementClaim> {
  const storedPurchase = storedClaim?.purchase;

  if (!submittedPurchase) {
    if (storedPurchase) return verifyStoredPurchase(storedPurchase, context);
    return createEmptyClaim(storedClaim?.status === 'expired' ? 'expired' : 'none', context.now);
  }

  const claim = await verifySubmittedPurchase(submittedPurchase, context);
  const hasOtherStorePurchase = storedPurchase && storedPurchase.store !== submittedPurchase.store;
  if (isEntitled(claim, context.now) || !hasOtherStorePurchase) return claim;
  // A lapsed purchase in one store must not displace a current one in the other.
  return verifyStoredPurchase(storedPurchase, context);
}

/** A refusal or a store failure leaves the stored claim unchanged. */
export async function syncEntitlement(
  purchase: Purchase | null,
  { uid, now, stores, claims }: SyncContext,
): Promise<SyncEntitlementResponse> {
  const account = await claims.readAccount(uid);
  const accountToken = deriveAccountToken(account.email);
  const claim = await resolveClaim(purchase, account.claim, { accountToken, now, stores });
  // Without a purchase, a write could only overwrite the result of a concurrent checkout.
  if (claim.purchase || claim.status === 'expired') await claims.writeClaim(uid, claim);
  return { entitlement: entitlementSchema.parse(claim), accountToken };
}
