import { act, screen } from '@testing-library/react-native';
import { TEST_LOGIN } from '../../../../dev/emulators/settings';
import { createTestServices } from '../../../../test/support/createTestServices';
import { submitCredentials } from '../../../../test/support/premium/accountActions';
import { createSubscriberServices } from '../../../../test/support/premium/createSubscriberServices';
import { renderApp } from '../../../../test/support/renderApp';
import { backgroundApp, pressControl, startEntry } from '../../../../test/support/userActions';
import { PremiumError } from '../../../domain/premium/premiumError';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../../domain/time/localDate';

const NEW_LOGIN = { email: 'sam@example.com', password: 'a long password' };

async function openPaywall(services = createTestServices()) {
  await renderApp({ services });
  await startEntry('Scan meal');
  return services;
}

async function startTrial() {
  await pressControl('Start 3-day free trial');
  await submitCredentials('Create account', NEW_LOGIN);
}

test('a purchase continues to the feature that was tapped', async () => {
  await openPaywall();
  await startTrial();
  expect(await screen.findByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();
});

test('the terms follow the selected plan', async () => {
  await openPaywall();
  await pressControl(/^Monthly/);
  expect(screen.getByText(/^Free until 14 Jan, then £6.99 a month/)).toBeOnTheScreen();
});

test('a former subscriber is offered no trial', async () => {
  await openPaywall(await createSubscriberServices('expired'));
  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  expect(screen.queryByText(/free trial|Free until/)).toBeNull();
});

test('prices that fail to load can be retried', async () => {
  const services = createTestServices();
  jest.spyOn(services.fakeStore, 'getOffers').mockRejectedValueOnce(new Error('Unavailable'));
  await openPaywall(services);
  await pressControl('Retry');
  expect(await screen.findByText('£39.99')).toBeOnTheScreen();
});

test('a cancelled checkout says that nothing was charged', async () => {
  const { fakeStore } = await openPaywall();
  fakeStore.setCheckoutScenario('cancelled');
  await startTrial();
  expect(await screen.findByText(/You have not been charged/)).toBeOnTheScreen();
});

test('a pending payment unlocks the feature when it clears', async () => {
  const { fakeStore } = await openPaywall();
  fakeStore.setCheckoutScenario('pending');
  await startTrial();
  await screen.findByText(/waiting for approval/);
  await act(async () => fakeStore.setPurchase('trial'));
  expect(await screen.findByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();
});

describe('a purchase whose sync fails', () => {
  async function startUnconfirmedTrial() {
    const services = await openPaywall();
    jest.spyOn(services.callables, 'syncEntitlement');
    const { purchase } = services.fakeStore;
    jest.spyOn(services.fakeStore, 'purchase').mockImplementation((...checkout) => {
      services.callables.syncEntitlement.mockRejectedValueOnce(new PremiumError('timeout'));
      return purchase(...checkout);
    });
    await startTrial();
    await screen.findByText(/^Your purchase went through/);
    return services;
  }

  test('unlocks the feature a minute later', async () => {
    const { clock } = await startUnconfirmedTrial();
    clock.advanceTime(MS_PER_MINUTE);
    await act(() => jest.advanceTimersByTimeAsync(MS_PER_MINUTE));
    expect(await screen.findByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();
  });

  test('unlocks the feature at the next launch', async () => {
    const services = await startUnconfirmedTrial();
    screen.unmount();
    await openPaywall(services);
    expect(await screen.findByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();
  });
});

test('dismissing the account sheet starts no checkout', async () => {
  const { fakeStore } = await openPaywall();
  jest.spyOn(fakeStore, 'purchase');
  await pressControl('Start 3-day free trial');
  await pressControl('Close');
  expect(fakeStore.purchase).not.toHaveBeenCalled();
});

test('Restore signs in and unlocks the feature', async () => {
  const services = createTestServices();
  services.fakeStore.setPurchase('active', TEST_LOGIN.email);
  await openPaywall(services);
  await pressControl('Restore purchase');
  await submitCredentials('Sign in');
  expect(await screen.findByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();
});

test('a cache that lapsed offline unlocks again when the connection returns', async () => {
  const services = await openPaywall(await createSubscriberServices('active'));
  await act(async () => services.network.setOnline(false));
  await backgroundApp(services, 7 * MS_PER_DAY);
  await screen.findByText(/^Your subscription needs confirming/);
  await act(async () => services.network.setOnline(true));
  expect(await screen.findByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();
});

test('Terms opens the configured URL', async () => {
  const { openUrl, legalLinks } = await openPaywall();
  await pressControl('Terms');
  expect(openUrl).toHaveBeenCalledWith(legalLinks.termsUrl);
});

test('a signed-out user causes no request at launch or on foreground', async () => {
  const services = createTestServices();
  const requests = [
    jest.spyOn(services.account, 'getEmail'),
    jest.spyOn(services.callables, 'syncEntitlement'),
    jest.spyOn(services.fakeStore, 'getOffers'),
    jest.spyOn(services.fakeStore, 'getPurchases'),
  ];
  await renderApp({ services });
  await backgroundApp(services, MS_PER_DAY);
  await pressControl('Settings');
  for (const request of requests) expect(request).not.toHaveBeenCalled();
});
