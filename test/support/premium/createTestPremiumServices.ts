import { createStore } from 'zustand';
import { createFakeStore, type FakeStore } from '../../../dev/standIns/premium/createFakeStore';
import {
  createMemoryPremium,
  type MemoryPremium,
} from '../../../dev/standIns/premium/createMemoryPremium';
import { SAMPLE_OPERATOR_SETTINGS } from '../../../dev/standIns/premium/sampleOperatorSettings';
import type { Network, PremiumServices } from '../../../src/services/premium/premiumServices';
import type { TestCoreServices } from '../createTestCoreServices';

interface TestPremiumServices extends PremiumServices, MemoryPremium {
  network: Network & { setOnline(isOnline: boolean): void };
  fakeStore: FakeStore;
}

/** A free, signed-out user who is online. */
export function createTestPremiumServices(core: TestCoreServices): TestPremiumServices {
  const { getState, setState, subscribe } = createStore(() => true);
  const network = { isOnline: getState, setOnline: setState, subscribe };
  const fakeStore = createFakeStore();
  return {
    ...createMemoryPremium(core, fakeStore, network),
    network,
    fakeStore,
    ...SAMPLE_OPERATOR_SETTINGS,
    openUrl: jest.fn(async () => undefined),
  };
}
