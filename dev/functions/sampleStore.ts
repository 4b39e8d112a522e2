import { PRODUCT_IDS } from '../../functions/src/contract';
import { createCallableError } from '../../functions/src/errors';
import type { StoreVerifier } from '../../functions/src/stores/storeVerifier';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Reads the references of `createSamplePurchase`. Each period is relative to the current time. */
export const sampleStore: StoreVerifier = {
  async getSubscription(reference) {
    const [scenario, accountToken = null] = reference.split(':');
    const subscription = { productId: PRODUCT_IDS.yearly, accountToken };
    switch (scenario) {
      case 'none':
        return { ...subscription, status: scenario, periodEnd: null };
      case 'trial':
        return { ...subscription, status: scenario, periodEnd: Date.now() + 3 * DAY_MS };
      case 'active':
        return { ...subscription, status: scenario, periodEnd: Date.now() + 365 * DAY_MS };
      case 'expired':
        return { ...subscription, status: scenario, periodEnd: Date.now() - DAY_MS };
      case 'store-unavailable':
        throw createCallableError(scenario, 'The reference requested a sample failure.');
      default:
        return null;
    }
  },
};
