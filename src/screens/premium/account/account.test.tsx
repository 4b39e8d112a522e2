import { screen } from '@testing-library/react-native';
import { TEST_LOGIN } from '../../../../dev/emulators/settings';
import { submitCredentials } from '../../../../test/support/premium/accountActions';
import { createSubscriberServices } from '../../../../test/support/premium/createSubscriberServices';
import { renderApp } from '../../../../test/support/renderApp';
import { fillField, pressControl } from '../../../../test/support/userActions';

async function openSettings(status = null) {
  const services = status ? await createSubscriberServices(status) : undefined;
  const app = await renderApp({ services });
  await pressControl('Settings');
  return app.services;
}

test('Upgrade returns to Settings, which shows the trial', async () => {
  await openSettings();
  await pressControl('Upgrade');
  await pressControl('Start 3-day free trial');
  await pressControl('I already have an account');
  await submitCredentials('Sign in');
  expect(await screen.findByText('Free until 14 Jan 2027')).toBeOnTheScreen();
});

test('a short password is refused beside its field', async () => {
  await openSettings();
  await pressControl('Restore purchase');
  await pressControl('Create an account');
  await submitCredentials('Create account', { email: 'sam@example.com', password: 'short' });
  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
});

test('a wrong password says so and keeps the e-mail', async () => {
  await openSettings();
  await pressControl('Restore purchase');
  await submitCredentials('Sign in', { ...TEST_LOGIN, password: 'wrong' });
  expect(await screen.findByText('That e-mail and password do not match.')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(TEST_LOGIN.email);
});

test('Restore without a subscription says that it found none', async () => {
  await openSettings();
  await pressControl('Restore purchase');
  await submitCredentials('Sign in');
  expect(await screen.findByText(/^No current subscription was found/)).toBeOnTheScreen();
});

test('a password reset needs only the e-mail', async () => {
  const { account } = await openSettings();
  jest.spyOn(account, 'sendPasswordReset');
  await pressControl('Restore purchase');
  await pressControl('Forgot password?');
  await fillField('E-mail', ' sam@example.com ');
  await pressControl('Send link');
  expect(account.sendPasswordReset).toHaveBeenCalledWith('sam@example.com');
});

test("Manage subscription opens the store's page", async () => {
  const { openUrl } = await openSettings('active');
  await pressControl(/^Manage subscription/);
  expect(openUrl).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});

test('signing out returns to the free plan', async () => {
  await openSettings('active');
  await pressControl('Account');
  await pressControl('Sign out');
  await pressControl('Sign out');
  expect(await screen.findByText('Free plan')).toBeOnTheScreen();
});

test('deleting the account removes its login', async () => {
  const { account } = await openSettings('active');
  await pressControl('Account');
  await pressControl('Delete account');
  await fillField('Password', TEST_LOGIN.password);
  await pressControl('Delete my account');
  await screen.findByText('Free plan');
  await expect(account.signIn(TEST_LOGIN)).rejects.toMatchObject({ reason: 'invalid-credential' });
});
