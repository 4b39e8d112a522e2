import { captureScreen } from '../support/captureScreen';
import { printHtml, printReport } from '../support/printReport';
import { renderCrowdedReport } from '../support/renderCrowdedReport';
import { expect, test } from '../support/test';
import {
  getVisibleText,
  openModule,
  openPreview,
  pressButton,
  pressOption,
} from '../support/userActions';

test('report', async ({ page }) => {
  await openPreview(page, { demo: 400, entitlement: 'active' });
  await openModule(page, 'Report');
  await captureScreen(page, 'report');
  await page.getByRole('switch', { name: 'Photos' }).click();
  await printReport(page, 'screenshots/report-30-days.pdf');
  await pressOption(page, 'Year');
  await printReport(page, 'screenshots/report-year.pdf');
});

test('report in progress and failed', async ({ page }) => {
  await openPreview(page, { demo: 0, entitlement: 'active', fail: 1, delay: 9000 });
  await openModule(page, 'Report');
  await pressOption(page, 'Custom');
  await pressButton(page, 'Create PDF');
  await captureScreen(page, 'report-progress');
  await expect(getVisibleText(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'report-failed');
});

test('crowded report', async ({ page }) => {
  await printHtml(page, await renderCrowdedReport(), 'screenshots/report-crowded.pdf');
});
