import type { Page } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/test';
import { fillField, openModule, openPreview, pressButton, pressTab } from '../support/userActions';

/** The demo journal has two more. */
const ADDED_PRODUCT_COUNT = 28;
const SCHEDULED_PRODUCT_COUNT = 4;

async function addProduct(page: Page, number: number): Promise<void> {
  await pressButton(page, 'Add product');
  await fillField(page, 'Name', `Compound ${number}`);
  await fillField(page, 'Quantity on hand', String(number));
  await fillField(page, 'Reorder at', '5');
  await pressButton(page, 'Save product');
}

async function addTwiceDailySchedule(page: Page, number: number): Promise<void> {
  await pressButton(page, 'New schedule');
  await pressButton(page, /^Product: /);
  await pressButton(page, `Compound ${number}, Vial`);
  await fillField(page, 'Dose', '0.25');
  await page.getByRole('checkbox', { name: 'Daily' }).click();
  await pressButton(page, 'Add another time');
  await pressButton(page, 'Save schedule');
}

test('30 products', async ({ page }) => {
  test.slow();
  await openPreview(page, { demo: 120 });
  await openModule(page, 'Inventory');
  for (let number = 1; number <= ADDED_PRODUCT_COUNT; number += 1) await addProduct(page, number);
  await captureScreen(page, 'inventory-30-products');
  await pressButton(page, 'Back');
  await openModule(page, 'Schedules');
  for (let number = 1; number <= SCHEDULED_PRODUCT_COUNT; number += 1) {
    await addTwiceDailySchedule(page, number);
  }
  await captureScreen(page, 'schedules-30-products');
  await pressButton(page, 'Back');
  await pressTab(page, 'Home');
  await captureScreen(page, 'next-dose-30-products');
});
