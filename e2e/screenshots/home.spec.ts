import { captureScreen } from '../support/captureScreen';
import { test } from '../support/test';
import { openPreview, pressButton } from '../support/userActions';

test('Home with hidden and moved cards', async ({ page }) => {
  await openPreview(page, { demo: 120 });
  await pressButton(page, 'Edit cards');
  await pressButton(page, 'Move Water up');
  for (const name of ['Stock alerts', 'Energy', 'Steps']) {
    await page.getByRole('switch', { name }).click();
  }
  await captureScreen(page, 'home-cards-edited');
  await pressButton(page, 'Back');
  await captureScreen(page, 'home-edited');
});
