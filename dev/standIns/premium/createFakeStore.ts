import { PRODUCT_IDS } from '../../../functions/src/contract';
import type {
  StoreBillingModule,
  StoreOffer,
  StorePurchase,
} from '../../../modules/store-billing/types';
import { createSamplePurchase, type PurchaseScenario } from '../../functions/samplePurchase';
import { simulateCall } from '../conditions';

/** How a checkout ends: in the store, or with a purchase that the server verifies as that scenario. */
export const CHECKOUT_SCENARIOS = [
  'trial',
  'active',
  'expired',
  'none',
  'purchase-not-found',
  'store-unavailable',
  'pending',
  'cancelled',
] as const;
export type CheckoutScenario = (typeof CHECKOUT_SCENARIOS)[number];

export interface FakeStore extends StoreBillingModule {
  /** By default a first checkout starts the trial, and a later one a paid period. */
  setCheckoutScenario(scenario: CheckoutScenario): void;
  /** Changes the purchase outside the app. `accountToken` defaults to that of the last checkout. */
  setPurchase(scenario: PurchaseScenario, accountToken?: string): void;
}

const OFFERS = [
  { productId: PRODUCT_IDS.yearly, displayPrice: '£39.99', price: 39.99, billingPeriod: 'P1Y' },
  { productId: PRODUCT_IDS.monthly, displayPrice: '£6.99', price: 6.99, billingPeriod: 'P1M' },
];

/** Stands in for the native billing module. The server's stand-in verifier reads its references. */
export function createFakeStore(): FakeStore {
  const listeners = new Set<() => void>();
  let purchases: StorePurchase[] = [];
  let checkoutScenario: CheckoutScenario | null = null;
  let lastAccountToken = '';

  function recordPurchase(scenario: PurchaseScenario, isPending = false): string {
    const { reference } = createSamplePurchase(scenario, lastAccountToken);
    purchases = [{ productId: PRODUCT_IDS.yearly, reference, isPending }];
    return reference;
  }

  function isEligibleForTrial(): boolean {
    return purchases.every(({ isPending }) => isPending);
  }

  return {
    store: 'app-store',
    async getOffers() {
      await simulateCall('getOffers');
      const trialPeriod = isEligibleForTrial() ? 'P3D' : '';
      return OFFERS.map((offer): StoreOffer => ({
        ...offer,
        offerToken: '',
        currencyCode: 'GBP',
        trialPeriod,
      }));
    },
    async purchase(_productId, _offerToken, accountToken) {
      await simulateCall('purchase');
      const scenario = checkoutScenario ?? (isEligibleForTrial() ? 'trial' : 'active');
      lastAccountToken = accountToken;
      if (scenario === 'pending') recordPurchase('none', true);
      if (scenario === 'pending' || scenario === 'cancelled') return { status: scenario };
      return { status: 'purchased', reference: recordPurchase(scenario) };
    },
    getPurchases: async () => purchases,
    async refreshPurchases() {
      await simulateCall('refreshPurchases');
      return true;
    },
    finishPurchase: async () => undefined,
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    setCheckoutScenario(scenario) {
      checkoutScenario = scenario;
    },
    setPurchase(scenario, accountToken = lastAccountToken) {
      lastAccountToken = accountToken;
      recordPurchase(scenario);
      listeners.forEach((listener) => listener());
    },
  };
}
