import { expect, test } from '../support/test';
import {
  fillField,
  getVisibleText,
  openModule,
  openPreview,
  pressButton,
  pressOption,
} from '../support/userActions';

test('a side effect is added, edited and deleted', async ({ page }) => {
  await openPreview(page, { demo: 0 });
  await openModule(page, 'Side effects');
  await pressButton(page, 'Add first side effect');
  await pressOption(page, 'Nausea');
  await pressOption(page, '2, Mild');
  await pressButton(page, 'Save side effect');
  await pressButton(page, /^Nausea, .*severity 2 of 5$/);
  await fillField(page, 'Symptom', 'Hiccups');
  await pressOption(page, '4, Strong');
  await pressButton(page, 'Save side effect');
  await pressButton(page, /^Hiccups, .*severity 4 of 5$/);
  await pressButton(page, 'Delete side effect');
  await pressButton(page, 'Delete');
  await expect(getVisibleText(page, 'No side effects logged')).toBeVisible();
});
