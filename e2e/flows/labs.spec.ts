import { fillMarker } from '../support/labActions';
import { expect, test } from '../support/test';
import {
  fillField,
  getVisibleText,
  openModule,
  openPreview,
  pickDateOrTime,
  pressButton,
  pressOption,
} from '../support/userActions';

test('the panel list loads older panels as it scrolls', async ({ page }) => {
  await openPreview(page, { demo: 1300 });
  await openModule(page, 'Bloodwork');
  await pressOption(page, 'Panels');
  await page.getByRole('button', { name: /^4 Jan 2027/ }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(page.getByRole('button', { name: /^10 Jul 2023/ })).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a lab panel is added, edited and deleted', async ({ page }) => {
  await openPreview(page, { demo: 0 });
  await openModule(page, 'Bloodwork');

  await pressButton(page, 'Add first results');
  await pickDateOrTime(page, 'Test date', '2027-01-04');
  await fillMarker(page, 0, ['HbA1c', '6.2', '%', '4.5', '5.6']);
  await pressButton(page, 'Add another marker');
  await fillMarker(page, 1, ['hs-CRP', '<0.5', 'mg/L', '', '3']);
  await pressButton(page, 'Save results');
  await expect(getVisibleText(page, '<0.5')).toBeVisible();

  await pressButton(page, 'HbA1c, 6.2 %, High, 4 Jan 2027');
  await pressButton(page, '4 Jan 2027, 6.2 %, High');
  await fillField(page, 'Lab', 'City Lab');
  await fillMarker(page, 0, ['HbA1c', '5.6']);
  await pressButton(page, 'Save results');
  await expect(page.getByLabel('4 Jan 2027, City Lab, 5.6 %, In range')).toBeVisible();

  await pressButton(page, 'Back');
  await pressOption(page, 'Panels');
  await pressButton(page, '4 Jan 2027, City Lab · 2 markers');
  await pressButton(page, 'Edit panel');
  await pressButton(page, 'Delete panel');
  await pressButton(page, 'Delete');
  await expect(getVisibleText(page, 'No lab results yet')).toBeVisible();
});
