import { createAccount } from '../support/accountActions';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/test';
import { getVisibleText, openModule, openPreview, pressButton } from '../support/userActions';

test('paywall and account sheet', async ({ page }) => {
  await openPreview(page, { demo: 0, entitlement: 'none', checkout: 'pending' });
  await openModule(page, 'Assistant');
  await captureScreen(page, 'paywall');
  await pressButton(page, 'Start 3-day free trial');
  await pressButton(page, 'Create account');
  await captureScreen(page, 'sign-up-invalid');
  await createAccount(page, 'sam@example.com');
  await getVisibleText(page, /waiting for approval/).waitFor();
  await captureScreen(page, 'paywall-pending');
});

test('paywall: unconfirmed purchase', async ({ page }) => {
  await openPreview(page, { demo: 0, entitlement: 'none', checkout: 'store-unavailable' });
  await openModule(page, 'Assistant');
  await pressButton(page, 'Start 3-day free trial');
  await createAccount(page, 'sam@example.com');
  await getVisibleText(page, /Your purchase went through/).waitFor();
  await captureScreen(page, 'paywall-unconfirmed');
});

test('sign-in after a password reset', async ({ page }) => {
  await openPreview(page, { demo: 0, entitlement: 'none' });
  await openModule(page, 'Assistant');
  await pressButton(page, 'Restore purchase');
  await pressButton(page, 'Forgot password?');
  await page.getByLabel('E-mail').fill('sam@example.com');
  await pressButton(page, 'Send link');
  await captureScreen(page, 'sign-in');
});

for (const [name, parameters] of [
  ['loading', { entitlement: 'none', delay: 60_000 }],
  ['failed', { entitlement: 'none', fail: 1 }],
  ['expired', { entitlement: 'expired' }],
] as const) {
  test(`paywall: ${name}`, async ({ page }) => {
    await openPreview(page, { demo: 0, ...parameters });
    await openModule(page, 'Assistant');
    await captureScreen(page, `paywall-${name}`);
  });
}

test('subscription settings and account', async ({ page }) => {
  await openPreview(page, { demo: 0, entitlement: 'trial' });
  await pressButton(page, 'Settings');
  await page.getByRole('switch', { name: 'Allow the AI service' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'subscription');
  await pressButton(page, 'Account');
  await captureScreen(page, 'account');
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'account-deletion');
});
