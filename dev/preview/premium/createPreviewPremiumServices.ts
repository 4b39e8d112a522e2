import { createFirebaseBackend } from '../../../src/platform/premium/createFirebaseBackend';
import type { CoreServices } from '../../../src/services/coreServices';
import { createBilling } from '../../../src/services/premium/createBilling';
import { removeCache } from '../../../src/services/premium/entitlementStorage';
import type { Network, PremiumServices } from '../../../src/services/premium/premiumServices';
import { conditionsStore } from '../../standIns/conditions';
import { CHECKOUT_SCENARIOS, createFakeStore } from '../../standIns/premium/createFakeStore';
import { createMemoryPremium } from '../../standIns/premium/createMemoryPremium';
import { SAMPLE_OPERATOR_SETTINGS } from '../../standIns/premium/sampleOperatorSettings';
import { readUrlParameter } from '../urlParameters';
import { browserConnection } from './browserConnection';

const network: Network = {
  isOnline: () => !conditionsStore.getState().isOffline,
  subscribe: conditionsStore.subscribe,
};

/** The entitlement condition selects the backend, which is fixed at launch. */
function reloadOnEntitlementChange({ plainStorage }: CoreServices): void {
  conditionsStore.subscribe(async ({ entitlement }, previous) => {
    if (entitlement === previous.entitlement) return;
    const url = new URL(window.location.href);
    if (entitlement) url.searchParams.set('entitlement', entitlement);
    else url.searchParams.delete('entitlement');
    await removeCache(plainStorage);
    window.location.assign(url);
  });
}

/**
 * Uses the Firebase emulators, or the in-memory backend when the entitlement condition is set.
 * The URL's `checkout` is one of `CHECKOUT_SCENARIOS`.
 */
export async function createPreviewPremiumServices(core: CoreServices): Promise<PremiumServices> {
  reloadOnEntitlementChange(core);
  const store = createFakeStore();
  const checkoutScenario = CHECKOUT_SCENARIOS.find((name) => name === readUrlParameter('checkout'));
  if (checkoutScenario) store.setCheckoutScenario(checkoutScenario);
  const browserServices = {
    network,
    ...SAMPLE_OPERATOR_SETTINGS,
    openUrl: async (url: string) => window.alert(`On a phone, this opens ${url}`),
  };

  const { entitlement } = conditionsStore.getState();
  if (entitlement === null) {
    const backend = createFirebaseBackend(browserConnection);
    return { ...browserServices, ...backend, billing: createBilling(store, backend.callables) };
  }
  const { seedSubscriber, ...premium } = createMemoryPremium(core, store, network);
  await (entitlement === 'none' ? removeCache(core.plainStorage) : seedSubscriber(entitlement));
  return { ...browserServices, ...premium };
}
