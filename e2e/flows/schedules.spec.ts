import { expect, test } from '../support/test';
import {
  fillField,
  getVisibleText,
  openPreview,
  pickDateOrTime,
  pressButton,
} from '../support/userActions';

test('a scheduled dose is logged with one tap and survives a reload', async ({ page }) => {
  await openPreview(page, { demo: 0 });
  await pressButton(page, 'Add first product');
  await fillField(page, 'Name', 'Semaglutide');
  await fillField(page, 'Strength', '5');
  await fillField(page, 'Quantity on hand', '10');
  await pressButton(page, 'Save product');

  await pressButton(page, 'Add schedule');
  await fillField(page, 'Dose', '2.5');
  await pickDateOrTime(page, 'Time', '20:00');
  await pressButton(page, 'Save schedule');
  await expect(getVisibleText(page, 'Due today · 20:00')).toBeVisible();

  await pressButton(page, 'Log dose');
  await expect(getVisibleText(page, 'Dose saved. 7.5 mg left.')).toBeVisible();
  await expect(getVisibleText(page, 'Next site Upper right abdomen')).toBeVisible();

  await page.reload();
  await expect(getVisibleText(page, 'All done for today')).toBeVisible();
  await pressButton(page, 'Open Next dose');
  await expect(getVisibleText(page, '100%')).toBeVisible();
});
