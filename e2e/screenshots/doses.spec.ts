import { captureScreen } from '../support/captureScreen';
import { test } from '../support/test';
import {
  fillField,
  openModule,
  openPreview,
  pickDateOrTime,
  pressButton,
  pressOption,
  pressTab,
} from '../support/userActions';

const LONG_NAME = 'Compounded semaglutide with cyanocobalamin, second batch 24B';

test('no doses and no products', async ({ page }) => {
  await openPreview(page, { demo: 0 });
  await pressTab(page, 'Doses');
  await captureScreen(page, 'sites-empty');
  await pressOption(page, 'History');
  await captureScreen(page, 'dose-history-empty');
  await pressButton(page, 'Inventory');
  await captureScreen(page, 'inventory-empty');
});

test('body map and history', async ({ page }) => {
  await openPreview(page, { demo: 120 });
  await pressTab(page, 'Doses');
  await pressOption(page, 'Front');
  await captureScreen(page, 'sites');
  await pressOption(page, 'Back');
  await captureScreen(page, 'sites-back');
  await pressOption(page, 'History');
  await captureScreen(page, 'dose-history');
});

test('female figure with a site switched off', async ({ page }) => {
  await openPreview(page, { demo: 7 });
  await pressButton(page, 'Settings');
  await pressOption(page, 'Female');
  await pressButton(page, 'Back');
  await pressTab(page, 'Doses');
  await pressButton(page, /^Sites you use/);
  await page.getByRole('switch', { name: 'Left arm' }).click();
  await captureScreen(page, 'site-settings');
  await pressButton(page, 'Back');
  await pressOption(page, 'Front');
  await captureScreen(page, 'sites-female');
  await pressOption(page, 'Back');
  await captureScreen(page, 'sites-female-back');
});

test('dose form', async ({ page }) => {
  await openPreview(page, { demo: 120 });
  await pressTab(page, 'Doses');
  await pressOption(page, 'Front');
  await page
    .getByRole('button', { name: /, Used [2-6] days ago/ })
    .first()
    .click();
  await pressButton(page, /^Product: /);
  await pressButton(page, /^BPC-157, Vial/);
  await captureScreen(page, 'dose-form');
  await pressButton(page, /^Site: /);
  await captureScreen(page, 'site-sheet');
  await pressButton(page, 'Close');
  await pressOption(page, 'IU');
  await pressButton(page, 'Save dose');
  await pressButton(page, 'Deduct and save');
  await captureScreen(page, 'unit-mismatch');
});

test('inventory', async ({ page }) => {
  await openPreview(page, { demo: 120 });
  await openModule(page, 'Inventory');
  await captureScreen(page, 'inventory');
  await pressButton(page, /^BPC-157, /);
  await captureScreen(page, 'product');
  await pressButton(page, 'Restock');
  await pressOption(page, 'In vials');
  await fillField(page, 'Amount to add', '2');
  await captureScreen(page, 'restock');
});

test('product form and alerts', async ({ page }) => {
  await openPreview(page, { demo: 120 });
  await openModule(page, 'Inventory');
  await pressButton(page, 'Add product');
  await pressButton(page, 'Save product');
  await captureScreen(page, 'product-form-invalid');
  await fillField(page, 'Name', LONG_NAME);
  await pressOption(page, 'Capsule');
  await fillField(page, 'Strength', '150');
  await fillField(page, 'Quantity on hand', '1200');
  await fillField(page, 'Reorder at', '1200');
  await pickDateOrTime(page, 'Expiry date', '2026-12-31');
  await captureScreen(page, 'product-form');
  await pressButton(page, 'Save product');
  await page.getByRole('heading', { name: 'Inventory' }).waitFor();
  await captureScreen(page, 'inventory-long-name');
  await pressButton(page, 'Back');
  await pressTab(page, 'Home');
  await captureScreen(page, 'stock-alerts');
});
