import { TEST_LOGIN } from '../../../dev/emulators/settings';
import { createTestCoreServices } from '../../../test/support/createTestCoreServices';
import { createTestPremiumServices } from '../../../test/support/premium/createTestPremiumServices';

let billing, fakeStore, network;

beforeEach(async () => {
  const services = createTestPremiumServices(createTestCoreServices());
  ({ billing, fakeStore, network } = services);
  await services.account.signIn(TEST_LOGIN);
  jest.spyOn(fakeStore, 'purchase');
  jest.spyOn(fakeStore, 'finishPurchase');
});

describe('purchase', () => {
  test('binds the chosen product to the account token', async () => {
    await billing.purchase('monthly');
    expect(fakeStore.purchase).toHaveBeenCalledWith(
      expect.stringMatching(/monthly$/),
      '',
      TEST_LOGIN.email,
    );
  });

  test('finishes the transaction once the server has accepted it', async () => {
    expect(await billing.purchase('yearly')).toMatchObject({ entitlement: { status: 'trial' } });
    expect(fakeStore.finishPurchase).toHaveBeenCalledTimes(1);
  });

  test('charges nothing while the server is unreachable', async () => {
    network.setOnline(false);
    await expect(billing.purchase('yearly')).rejects.toMatchObject({ reason: 'network' });
    expect(fakeStore.purchase).not.toHaveBeenCalled();
  });

  test('does not charge an account that is already subscribed', async () => {
    await billing.purchase('yearly');
    await billing.purchase('monthly');
    expect(fakeStore.purchase).toHaveBeenCalledTimes(1);
  });

  test.each(['pending', 'cancelled'])('reports a %s checkout', async (status) => {
    fakeStore.setCheckoutScenario(status);
    expect(await billing.purchase('yearly')).toEqual({ status });
  });

  test('leaves an unverified transaction unfinished', async () => {
    fakeStore.setCheckoutScenario('store-unavailable');
    await expect(billing.purchase('yearly')).rejects.toMatchObject({
      reason: 'purchase-unconfirmed',
    });
    expect(fakeStore.finishPurchase).not.toHaveBeenCalled();
  });

  test.each(['store-unavailable', 'pending'])(
    'starts no second checkout after one that ended as %s',
    async (scenario) => {
      fakeStore.setCheckoutScenario(scenario);
      await Promise.allSettled([billing.purchase('yearly')]);
      await Promise.allSettled([billing.purchase('monthly')]);
      expect(fakeStore.purchase).toHaveBeenCalledTimes(1);
    },
  );

  test("does not charge a device that holds another account's subscription", async () => {
    fakeStore.setPurchase('active', 'other@example.com');
    await expect(billing.purchase('monthly')).rejects.toMatchObject({
      reason: 'purchase-other-account',
    });
    expect(fakeStore.purchase).not.toHaveBeenCalled();
  });

  test('charges a former subscriber', async () => {
    fakeStore.setPurchase('expired', TEST_LOGIN.email);
    expect(await billing.purchase('yearly')).toMatchObject({ entitlement: { status: 'active' } });
  });

  test('syncs a subscription that the store says is already owned', async () => {
    fakeStore.purchase.mockImplementation(async () => {
      fakeStore.setPurchase('active', TEST_LOGIN.email);
      return { status: 'already-owned' };
    });
    expect(await billing.purchase('yearly')).toMatchObject({ entitlement: { status: 'active' } });
  });

  test('maps a store rejection to checkout-failed', async () => {
    fakeStore.purchase.mockRejectedValue(new Error('Declined'));
    await expect(billing.purchase('yearly')).rejects.toMatchObject({ reason: 'checkout-failed' });
  });
});

describe('restore', () => {
  test('refuses the purchase of another account', async () => {
    fakeStore.setPurchase('active', 'other@example.com');
    await expect(billing.restore()).rejects.toMatchObject({ reason: 'purchase-other-account' });
  });

  test('reports a dismissed store prompt as cancelled', async () => {
    jest.spyOn(fakeStore, 'refreshPurchases').mockResolvedValue(false);
    expect(await billing.restore()).toEqual({ status: 'cancelled' });
  });
});

describe('getEntitlement', () => {
  test("uses the account's purchase when the device holds another account's", async () => {
    await billing.purchase('yearly');
    fakeStore.setPurchase('active', 'other@example.com');
    expect((await billing.getEntitlement()).status).toBe('trial');
  });

  test("uses the account's purchase when the device has no store", async () => {
    await billing.purchase('yearly');
    jest.spyOn(fakeStore, 'getPurchases').mockRejectedValue(new Error('Billing unavailable'));
    expect((await billing.getEntitlement()).status).toBe('trial');
  });
});

test('an empty product list is a store failure', async () => {
  jest.spyOn(fakeStore, 'getOffers').mockResolvedValue([]);
  await expect(billing.getOffers()).rejects.toMatchObject({ reason: 'store-unavailable' });
});
