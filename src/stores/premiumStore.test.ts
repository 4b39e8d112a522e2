import { setImmediate } from 'node:timers/promises';
import { createSampleEntitlement } from '../../dev/standIns/premium/createMemoryBackend';
import { createTestCoreServices } from '../../test/support/createTestCoreServices';
import { createTestPremiumServices } from '../../test/support/premium/createTestPremiumServices';
import { getPremiumStatus } from '../domain/premium/entitlementCache';
import { MS_PER_DAY, MS_PER_HOUR } from '../domain/time/localDate';
import { createPremiumStore } from './premiumStore';

let services;

async function launchStore() {
  const store = createPremiumStore(services);
  await store.getState().loadState();
  await setImmediate();
  return { ...store.getState(), getStatus: () => getPremiumStatus(store.getState().cache) };
}

beforeEach(async () => {
  const core = createTestCoreServices();
  services = { ...core, ...createTestPremiumServices(core) };
  await services.seedSubscriber('active');
  jest.spyOn(services.billing, 'getEntitlement');
});

test('a launch syncs, so a refund takes effect', async () => {
  services.fakeStore.setPurchase('expired');
  expect((await launchStore()).getStatus()).toBe('expired');
});

test.each([
  [6, 'active'],
  [7, 'unconfirmed'],
])('an offline launch after %i days is %s', async (dayCount, expected) => {
  services.network.setOnline(false);
  services.clock.advanceTime(dayCount * MS_PER_DAY);
  expect((await launchStore()).getStatus()).toBe(expected);
});

test('a lapse survives a relaunch with the clock set back', async () => {
  services.network.setOnline(false);
  services.clock.advanceTime(8 * MS_PER_DAY);
  await launchStore();
  services.clock.setTime('2027-01-12T09:00:00Z');
  expect((await launchStore()).getStatus()).toBe('unconfirmed');
});

test('the time between launches counts while the clock is held back', async () => {
  services.network.setOnline(false);
  const syncTime = new Date(services.clock.getTime()).toISOString();
  services.clock.advanceTime(7 * MS_PER_DAY);
  services.clock.setTime(syncTime);
  expect((await launchStore()).getStatus()).toBe('unconfirmed');
});

test.each([
  [1, 0],
  [6, 1],
])('a foreground after %i hours makes %i requests', async (hourCount, expected) => {
  const store = await launchStore();
  services.billing.getEntitlement.mockClear();
  services.clock.advanceTime(hourCount * MS_PER_HOUR);
  store.syncIfStale();
  expect(services.billing.getEntitlement).toHaveBeenCalledTimes(expected);
});

test('a trial that ends while the app is open syncs its renewal', async () => {
  await services.seedSubscriber('trial');
  const store = await launchStore();
  services.fakeStore.setPurchase('active');
  services.clock.advanceTime(3 * MS_PER_DAY);
  store.observeTime();
  await setImmediate();
  expect(store.getStatus()).toBe('active');
});

test('a session that Firebase dropped keeps the cache', async () => {
  await services.account.signOut();
  expect((await launchStore()).getStatus()).toBe('active');
});

test('a sync that settles after a sign-out is discarded', async () => {
  const store = await launchStore();
  services.billing.getEntitlement.mockImplementation(async () => {
    await store.signOut();
    return createSampleEntitlement('active', services.clock.getTime());
  });
  await store.syncEntitlement();
  expect(services.plainStorage.items.size).toBe(0);
});

test('of two overlapping syncs, the later one decides', async () => {
  const store = await launchStore();
  const now = services.clock.getTime();
  services.billing.getEntitlement
    .mockResolvedValueOnce(createSampleEntitlement('expired', now))
    .mockResolvedValueOnce(createSampleEntitlement('trial', now));
  await Promise.all([store.syncEntitlement(), store.syncEntitlement()]);
  expect(store.getStatus()).toBe('trial');
});

test('a damaged cache counts as none', async () => {
  services.network.setOnline(false);
  await services.plainStorage.setItem('entitlement', '{');
  expect((await launchStore()).getStatus()).toBe('none');
});
