import {
  APPLICATION_ID,
  isEntitled,
  PRODUCT_IDS,
  type Entitlement,
  type SyncEntitlementResponse,
} from '../../../functions/src/contract';
import type { StoreBillingModule, StorePurchase } from '../../../modules/store-billing/types';
import { selectOffers, type Offer, type OfferId } from '../../domain/premium/offers';
import {
  getErrorReason,
  PremiumError,
  type PremiumErrorReason,
} from '../../domain/premium/premiumError';
import type { Billing, BillingResult, Callables } from './premiumServices';
import { withDeadline } from './withDeadline';

const MANAGEMENT_URLS = {
  'app-store': 'https://apps.apple.com/account/subscriptions',
  'play-store': `https://play.google.com/store/account/subscriptions?package=${APPLICATION_ID}`,
};

/** After these, the account may still hold a subscription that it bought on another device. */
const DEVICE_PURCHASE_FAILURES: PremiumErrorReason[] = [
  'purchase-other-account',
  'purchase-not-found',
  'store-unavailable',
];

function rethrowAs(reason: PremiumErrorReason): (cause: unknown) => never {
  return (cause) => {
    throw new PremiumError(reason, cause);
  };
}

function isCurrent(entitlement: Entitlement): boolean {
  return isEntitled(entitlement, entitlement.checkedAt);
}

/** The store takes the payment; only the server's answer grants the entitlement. */
export function createBilling(store: StoreBillingModule, callables: Callables): Billing {
  function syncAccount(): Promise<SyncEntitlementResponse> {
    return withDeadline(callables.syncEntitlement({ purchase: null }));
  }

  async function submitPurchase(reference: string): Promise<Entitlement> {
    const purchase = { store: store.store, reference };
    const { entitlement } = await withDeadline(callables.syncEntitlement({ purchase }));
    // The store delivers an unfinished purchase again, so the next sync repeats this call.
    await store.finishPurchase(reference).catch(() => undefined);
    return entitlement;
  }

  /** Submits a purchase that the store has charged for, so a failure must not invite another. */
  async function confirmPurchase(reference: string): Promise<Entitlement> {
    try {
      return await submitPurchase(reference);
    } catch (error) {
      if (getErrorReason(error) === 'purchase-other-account') throw error;
      throw new PremiumError('purchase-unconfirmed', error);
    }
  }

  /** Prefers a paid purchase to a pending one. */
  async function findDevicePurchase(): Promise<StorePurchase | undefined> {
    const purchases = await withDeadline(store.getPurchases()).catch(
      rethrowAs('store-unavailable'),
    );
    return purchases.find(({ isPending }) => !isPending) ?? purchases[0];
  }

  async function syncDevicePurchase(): Promise<BillingResult> {
    const devicePurchase = await findDevicePurchase();
    if (devicePurchase?.isPending) return { status: 'pending' };
    const entitlement = devicePurchase
      ? await submitPurchase(devicePurchase.reference)
      : (await syncAccount()).entitlement;
    return { status: 'completed', entitlement };
  }

  async function getOffers(): Promise<Offer[]> {
    const storeOffers = await withDeadline(store.getOffers(Object.values(PRODUCT_IDS))).catch(
      rethrowAs('store-unavailable'),
    );
    const offers = selectOffers(storeOffers);
    if (offers.length === 0) throw new PremiumError('store-unavailable');
    return offers;
  }

  async function runCheckout(offerId: OfferId, accountToken: string): Promise<BillingResult> {
    const offer = (await getOffers()).find(({ id }) => id === offerId);
    if (!offer) throw new PremiumError('store-unavailable');
    const result = await store
      .purchase(offer.productId, offer.offerToken, accountToken)
      .catch(rethrowAs('checkout-failed'));
    if (result.status === 'already-owned') return syncDevicePurchase();
    if (result.status !== 'purchased') return { status: result.status };
    return { status: 'completed', entitlement: await confirmPurchase(result.reference) };
  }

  /**
   * Charges only if the server is reachable and neither the account nor the device has a
   * subscription. Google Play would otherwise sell the second plan beside the first.
   */
  async function purchase(offerId: OfferId): Promise<BillingResult> {
    const { entitlement, accountToken } = await syncAccount();
    if (isCurrent(entitlement)) return { status: 'completed', entitlement };

    const devicePurchase = await findDevicePurchase();
    if (devicePurchase?.isPending) return { status: 'pending' };
    if (devicePurchase) {
      const deviceEntitlement = await confirmPurchase(devicePurchase.reference);
      if (isCurrent(deviceEntitlement))
        return { status: 'completed', entitlement: deviceEntitlement };
    }
    return runCheckout(offerId, accountToken);
  }

  async function getEntitlement(): Promise<Entitlement> {
    try {
      const result = await syncDevicePurchase();
      if (result.status === 'completed') return result.entitlement;
    } catch (error) {
      if (!DEVICE_PURCHASE_FAILURES.includes(getErrorReason(error))) throw error;
    }
    return (await syncAccount()).entitlement;
  }

  return {
    managementUrl: MANAGEMENT_URLS[store.store],
    getOffers,
    purchase,
    getEntitlement,
    async restore() {
      const isRefreshed = await store.refreshPurchases().catch(rethrowAs('store-unavailable'));
      return isRefreshed ? syncDevicePurchase() : { status: 'cancelled' };
    },
    subscribe(listener) {
      const subscription = store.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}
