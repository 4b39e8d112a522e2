import { captureScreen } from '../support/captureScreen';
import { test } from '../support/test';
import { fillField, openPreview, pressButton, pressTab } from '../support/userActions';

test('onboarding', async ({ page }) => {
  await openPreview(page);
  await captureScreen(page, 'welcome');
  await page.getByRole('switch', { name: 'I understand and accept' }).click();
  await pressButton(page, 'Continue');
  await captureScreen(page, 'preferences');
  await pressButton(page, 'Next');
  await captureScreen(page, 'first-goals');
});

test('empty Home', async ({ page }) => {
  await openPreview(page, { demo: 0 });
  await captureScreen(page, 'home-empty');
});

test('Home and More', async ({ page }) => {
  await openPreview(page, { demo: 120, entitlement: 'active' });
  await captureScreen(page, 'home');
  await pressButton(page, 'New entry');
  await captureScreen(page, 'new-entry');
  await pressButton(page, 'Close');
  await pressTab(page, 'More');
  await captureScreen(page, 'more');
});

test('Settings', async ({ page }) => {
  await openPreview(page, { demo: 0 });
  await pressButton(page, 'Settings');
  await captureScreen(page, 'settings');
  await pressButton(page, /^Home cards/);
  await captureScreen(page, 'home-cards');
});

test('goals', async ({ page }) => {
  await openPreview(page, { demo: 0 });
  await pressButton(page, 'Settings');
  await pressButton(page, /^Daily goals/);
  await fillField(page, 'Calories', '1,750');
  await pressButton(page, 'Save goals');
  await captureScreen(page, 'goals-invalid');
  await pressButton(page, 'Back');
  await captureScreen(page, 'discard-dialog');
});
