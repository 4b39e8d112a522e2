import type { Entitlement } from '../../../functions/src/contract';
import { createCache } from '../../../src/domain/premium/entitlementCache';
import type { CoreServices } from '../../../src/services/coreServices';
import { createBilling } from '../../../src/services/premium/createBilling';
import { saveCache } from '../../../src/services/premium/entitlementStorage';
import type { Backend, Billing, Network } from '../../../src/services/premium/premiumServices';
import { TEST_LOGIN } from '../../emulators/settings';
import type { FakeStore } from './createFakeStore';
import { createMemoryBackend, createSampleEntitlement } from './createMemoryBackend';

export type SubscriberStatus = Exclude<Entitlement['status'], 'none'>;

export interface MemoryPremium extends Backend {
  billing: Billing;
  /** Before launch, leaves the state of a phone that is signed in and has just synced `status`. */
  seedSubscriber(status: SubscriberStatus): Promise<void>;
}

/** The app's own billing logic between the fake store and the in-memory backend. */
export function createMemoryPremium(
  { clock, plainStorage }: CoreServices,
  store: FakeStore,
  network: Network,
): MemoryPremium {
  const { account, callables, startTestSession } = createMemoryBackend(clock, network);
  return {
    account,
    callables,
    billing: createBilling(store, callables),
    async seedSubscriber(status) {
      const now = { wallTime: clock.getTime(), monotonicTime: clock.getMonotonicTime() };
      startTestSession();
      store.setPurchase(status, TEST_LOGIN.email);
      const entitlement = createSampleEntitlement(status, now.wallTime);
      await saveCache(plainStorage, createCache(entitlement, now));
    },
  };
}
