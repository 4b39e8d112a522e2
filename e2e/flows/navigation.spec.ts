import { expect, test } from '../support/test';
import { getVisibleText, openPreview, pressButton, pressTab } from '../support/userActions';

test.beforeEach(({ page }) => openPreview(page, { demo: 30 }));

test('pressing the current tab scrolls to the top', async ({ page }) => {
  await getVisibleText(page, 'Edit cards').scrollIntoViewIfNeeded();
  await expect(getVisibleText(page, 'Next dose')).not.toBeInViewport();
  await pressTab(page, 'Home');
  await expect(getVisibleText(page, 'Next dose')).toBeInViewport();
});

test('a sheet hides the toast that would cover it', async ({ page }) => {
  await pressButton(page, /250 ml/);
  await expect(getVisibleText(page, 'Undo')).toBeVisible();
  await pressButton(page, 'New entry');
  await expect(page.getByRole('dialog')).toBeVisible();
  expect(await getVisibleText(page, 'Undo').count()).toBe(0);
});
