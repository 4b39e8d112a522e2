import {
  APPLICATION_ID,
  isEntitled,
  PRODUCT_IDS,
  type Entitlement,
  type SyncEntitlementResponse,
} from '../../../functions/src/contract';
import type { StoreBillingModule } from '../../../modules/store-billing/types';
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

  async function syncDevicePurchase(): Promise<BillingResult> {
    const purchases = await withDeadline(store.getPurchases()).catch(
      rethrowAs('store-unavailable'),
    );
    const paidPurchase = purchases.find(({ isPending }) => !isPending);
    if (!paidPurchase && purchases.length > 0) return { status: 'pending' };
    const entitlement = paidPurchase
      ? await submitPurchase(paidPurchase.reference)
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

  async function purchase(offerId: OfferId): Promise<BillingResult> {
    // Proves that the server is reachable, and that the account has no subscription, before a charge.
    const { entitlement, accountToken } = await syncAccount();
    if (isEntitled(entitlement, entitlement.checkedAt)) return { status: 'completed', entitlement };

    const offer = (await getOffers()).find(({ id }) => id === offerId);
    if (!offer) throw new PremiumError('store-unavailable');
    const result = await store
      .purchase(offer.productId, offer.offerToken, accountToken)
      .catch(rethrowAs('checkout-failed'));
    if (result.status === 'already-owned') return syncDevicePurchase();
    if (result.status !== 'purchased') return { status: result.status };

    try {
      return { status: 'completed', entitlement: await submitPurchase(result.reference) };
    } catch (error) {
      if (getErrorReason(error) === 'purchase-other-account') throw error;
      throw new PremiumError('purchase-unconfirmed', error);
    }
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
