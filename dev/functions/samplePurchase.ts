import type { Purchase } from '../../functions/src/contract';

/** The four entitlement statuses, then the two store failures. */
export type PurchaseScenario =
  'none' | 'trial' | 'active' | 'expired' | 'purchase-not-found' | 'store-unavailable';

/** Builds a purchase that the stand-in verifier reports as `scenario`, owned by `accountToken`. */
export function createSamplePurchase(scenario: PurchaseScenario, accountToken: string): Purchase {
  return { store: 'app-store', reference: `${scenario}:${accountToken}` };
}
