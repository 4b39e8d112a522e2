import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/test';
import { getVisibleText, openModule, openPreview, pressButton } from '../support/userActions';

test('insights', async ({ page }) => {
  await openPreview(page, { demo: 120, entitlement: 'active' });
  await openModule(page, 'Insights');
  await expect(getVisibleText(page, 'Consistent').first()).toBeVisible();
  await captureScreen(page, 'insights');
  await pressButton(page, 'Open Sleep · Mood');
  await captureScreen(page, 'insight-detail');
});

test('insights before two weeks', async ({ page }) => {
  await openPreview(page, { demo: 9, entitlement: 'active' });
  await openModule(page, 'Insights');
  await expect(getVisibleText(page, 'Patterns take two weeks')).toBeVisible();
  await captureScreen(page, 'insights-collecting');
});
