import { captureScreen } from '../support/captureScreen';
import { test } from '../support/test';
import {
  fillField,
  getVisibleText,
  openModule,
  openPreview,
  pickDateOrTime,
  pressButton,
  pressOption,
  pressTab,
  startEntry,
} from '../support/userActions';

const LONG_NAME = 'Compounded semaglutide with cyanocobalamin, second batch 24B';

test('Trends in each period', async ({ page }) => {
  await openPreview(page, { demo: 400 });
  await pressTab(page, 'Trends');
  await captureScreen(page, 'trends-month');
  await pressOption(page, '90 days');
  await captureScreen(page, 'trends-quarter');
  await pressOption(page, 'Year');
  await captureScreen(page, 'trends-year');
  await pressOption(page, '7 days');
  await page.getByRole('img', { name: /^Weight on/ }).click({ position: { x: 110, y: 100 } });
  await captureScreen(page, 'trends-week');
});

test('Home cards on a small phone', async ({ page }) => {
  await openPreview(page, { demo: 120 });
  await pressButton(page, 'Log mood 4, Good');
  await page.setViewportSize({ width: 320, height: 1700 });
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(500);
    await page.screenshot({ path: `screenshots/trends-home-cards-${colorScheme}-320.png` });
  }
});

test('histories', async ({ page }) => {
  await openPreview(page, { demo: 120 });
  for (const name of ['Weight', 'Mood', 'Sleep', 'Activity']) {
    await openModule(page, name);
    await captureScreen(page, `${name.toLowerCase()}-history`);
    await pressButton(page, 'Back');
  }
});

test('a long product name on the weight chart', async ({ page }) => {
  await openPreview(page, { demo: 120 });
  await openModule(page, 'Inventory');
  await pressButton(page, /^Tirzepatide, /);
  await pressButton(page, 'Edit product');
  await fillField(page, 'Name', LONG_NAME);
  await pressButton(page, 'Save product');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openModule(page, 'Weight');
  await captureScreen(page, 'weight-long-product-name');
});

test('empty Trends and a first entry', async ({ page }) => {
  await openPreview(page, { demo: 0 });
  await pressTab(page, 'Trends');
  await captureScreen(page, 'trends-empty');
  await pressButton(page, 'Open Weight');
  await captureScreen(page, 'weight-empty');
  await pressButton(page, 'Add first weight');
  await fillField(page, 'Weight', '864');
  await pressButton(page, 'Save weight');
  await captureScreen(page, 'weight-form-invalid');
  await fillField(page, 'Weight', '86.4');
  await pressButton(page, 'Save weight');
  await captureScreen(page, 'weight-one-entry');
});

test('rating and sleep forms', async ({ page }) => {
  await openPreview(page, { demo: 0 });
  await startEntry(page, 'Mood');
  await pressOption(page, '4, Good');
  await captureScreen(page, 'mood-form');
  await pressButton(page, 'Save mood');
  await startEntry(page, 'Sleep');
  await captureScreen(page, 'sleep-form');
  await pickDateOrTime(page, 'Bedtime date', '2027-01-11');
  await pressButton(page, 'Save sleep');
  await captureScreen(page, 'sleep-form-invalid');
});

test('health store refused', async ({ page }) => {
  await openPreview(page, { demo: 0, denied: 1 });
  await openModule(page, 'Activity');
  await captureScreen(page, 'activity-not-connected');
  await pressButton(page, 'Connect in Settings');
  await pressButton(page, 'Connect Sample Health');
  await getVisibleText(page, /^Access is off/).waitFor();
  await captureScreen(page, 'health-denied');
});

test('health store failing', async ({ page }) => {
  await openPreview(page, { demo: 30, fail: 1 });
  await openModule(page, 'Activity');
  await captureScreen(page, 'activity-failed');
});

test('health store slow', async ({ page }) => {
  await openPreview(page, { demo: 0, delay: 20_000 });
  await pressButton(page, 'Connect in Settings');
  await pressButton(page, 'Connect Sample Health');
  await captureScreen(page, 'health-connecting');
});
