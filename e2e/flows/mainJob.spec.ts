import type { Locator, Page } from '@playwright/test';
import { expect, test } from '../support/test';
import {
  fillField,
  getVisibleText,
  openPreview,
  pressButton,
  pressOption,
  pressTab,
} from '../support/userActions';

function getSuggestedSite(page: Page): Locator {
  return page.getByRole('button', { name: /suggested next$/ });
}

async function expectLoggedDose(page: Page): Promise<void> {
  await expect(getSuggestedSite(page)).toHaveAccessibleName(/^Upper right abdomen/);
  await expect(page.getByRole('button', { name: 'Upper left abdomen, Used today' })).toBeVisible();
  await pressButton(page, 'Inventory');
  await expect(
    page.getByRole('button', { name: /^Tirzepatide, 7\.5 mg left, 3 doses left/ }),
  ).toBeVisible();
  await pressButton(page, 'Back');
}

test('a new user logs a scheduled dose and finds it after a reload', async ({ page }) => {
  await test.step('accept the disclaimer', async () => {
    await openPreview(page);
    await page.getByRole('switch', { name: 'I understand and accept' }).click();
    await pressButton(page, 'Continue');
    await pressButton(page, 'Next');
    await pressButton(page, 'Start my journal');
  });

  await test.step('add a product', async () => {
    await pressButton(page, 'Add first product');
    await fillField(page, 'Name', 'Tirzepatide');
    await fillField(page, 'Strength', '10');
    await fillField(page, 'Quantity on hand', '10');
    await pressButton(page, 'Save product');
  });

  await test.step('schedule it', async () => {
    await pressButton(page, 'Add schedule');
    await fillField(page, 'Dose', '2.5');
    await pressButton(page, 'Save schedule');
  });

  await test.step('log the prefilled dose on the body map', async () => {
    await pressTab(page, 'Doses');
    await expect(getSuggestedSite(page)).toHaveAccessibleName(/^Upper left abdomen/);
    await getSuggestedSite(page).click();
    await expect(getVisibleText(page, 'Stock goes from 10 mg to 7.5 mg.')).toBeVisible();
    await pressButton(page, 'Save dose');
    await expectLoggedDose(page);
  });

  await test.step('reload', async () => {
    await page.reload();
    await pressTab(page, 'Doses');
    await expectLoggedDose(page);
    await pressOption(page, 'History');
    await expect(
      page.getByRole('button', { name: /^Tirzepatide, .* Upper left abdomen, 2\.5 mg$/ }),
    ).toBeVisible();
  });
});
