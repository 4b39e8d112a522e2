import type { SubscriberStatus } from '../../../dev/standIns/premium/createMemoryPremium';
import { createTestServices, type TestServices } from '../createTestServices';

/** The services of a phone that is signed in and has just synced an entitlement of `status`. */
export async function createSubscriberServices(status: SubscriberStatus): Promise<TestServices> {
  const services = createTestServices();
  await services.seedSubscriber(status);
  return services;
}
