import type { Locator, Page } from '@playwright/test';
import { expect, test } from '../support/test';
import {
  fillField,
  getVisibleText,
  openPreview,
  pressButton,
  pressOption,
  pressTab,
  startEntry,
} from '../support/userActions';

const SWIPE_STEP_COUNT = 10;
const SWIPE_STEP_PX = 20;

function getProductRow(page: Page): Locator {
  return page.getByRole('button', { name: /^BPC-157, .* left/ });
}

function getDoseRow(page: Page): Locator {
  return page.getByRole('button', { name: /^BPC-157, .* abdomen/ });
}

/** Swipes by touch, as on a phone. */
async function swipeLeft(page: Page, row: Locator): Promise<void> {
  const box = await row.boundingBox();
  if (box === null) throw new Error('The row to swipe is not visible.');
  const y = box.y + box.height / 2;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= SWIPE_STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: box.x + box.width - (step + 1) * SWIPE_STEP_PX, y }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function deleteBySwipe(page: Page, row: Locator): Promise<void> {
  await swipeLeft(page, row);
  await page.getByTestId('swipe-delete').filter({ visible: true }).click();
  await pressButton(page, 'Delete');
}

test.beforeEach(async ({ page }) => {
  await openPreview(page, { demo: 0 });
  await startEntry(page, 'Product');
  await fillField(page, 'Name', 'BPC-157');
  await fillField(page, 'Strength', '5');
  await fillField(page, 'Liquid in one vial', '2');
  await pressOption(page, 'In vials');
  await fillField(page, 'Quantity on hand', '2');
  await pressButton(page, 'Save product');
  await pressTab(page, 'Doses');
  await pressButton(page, 'Log here');
  await fillField(page, 'Dose', '10');
  await pressOption(page, 'units');
  await pressButton(page, 'Save dose');
  await pressOption(page, 'History');
});

test('an edited dose changes the stock by the difference', async ({ page }) => {
  await getDoseRow(page).click();
  await fillField(page, 'Dose', '20');
  await pressButton(page, 'Save dose');
  await expect(getDoseRow(page)).toHaveAccessibleName(/20 units$/);
  await pressButton(page, 'Inventory');
  await expect(getProductRow(page)).toHaveAccessibleName('BPC-157, 9.5 mg left');
});

test('a dose deleted by a swipe returns to the stock', async ({ page }) => {
  await deleteBySwipe(page, getDoseRow(page));
  await expect(getVisibleText(page, 'No doses yet')).toBeVisible();
  await pressButton(page, 'Inventory');
  await expect(getProductRow(page)).toHaveAccessibleName('BPC-157, 10 mg left');
});

test('a raised reorder amount shows an alert on Home until a restock', async ({ page }) => {
  await pressButton(page, 'Inventory');
  await getProductRow(page).click();
  await pressButton(page, 'Edit product');
  await fillField(page, 'Reorder at', '10');
  await pressButton(page, 'Save product');
  await expect(getVisibleText(page, 'Low')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressTab(page, 'Home');
  await pressButton(page, /^BPC-157 is running low/);
  await pressButton(page, 'Restock');
  await fillField(page, 'Amount to add', '5');
  await pressButton(page, 'Add to stock');
  await expect(getVisibleText(page, '14.75')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByText('BPC-157 is running low')).toHaveCount(0);
});

test('a product deleted by a swipe keeps its history', async ({ page }) => {
  await pressButton(page, 'Inventory');
  await deleteBySwipe(page, getProductRow(page));
  await expect(getVisibleText(page, 'No products yet')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getDoseRow(page)).toBeVisible();
});

test('a swiped row closes when it is recycled for another dose', async ({ page }) => {
  const getLeftEdge = async (): Promise<number | undefined> =>
    (await getDoseRow(page).first().boundingBox())?.x;
  await swipeLeft(page, getDoseRow(page));
  await expect.poll(getLeftEdge).toBeLessThan(0);
  await pressButton(page, 'Log dose');
  await pressButton(page, 'Save dose');
  await expect(getDoseRow(page)).toHaveCount(2);
  await expect.poll(getLeftEdge).toBeGreaterThan(0);
});
