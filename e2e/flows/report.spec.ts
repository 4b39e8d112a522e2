import { printHtml, printReport } from '../support/printReport';
import { renderCrowdedReport } from '../support/renderCrowdedReport';
import { expect, test } from '../support/test';
import { openModule, openPreview, pressOption } from '../support/userActions';

const ALL_SECTIONS =
  /^(Doses|Weight|Side effects|Bloodwork|Food and water|Sleep|Mood and energy|Activity|Photos)$/gm;

test.beforeEach(async ({ page }) => {
  await openPreview(page, { demo: 400, entitlement: 'active' });
  await openModule(page, 'Report');
});

test('the PDF has the chosen sections and no other', async ({ page }, testInfo) => {
  for (const name of ['Side effects', 'Food and water', 'Mood and energy', 'Activity']) {
    await page.getByRole('switch', { name }).click();
  }
  const text = (await printReport(page, testInfo.outputPath('report.pdf'))).join('\n');
  expect(text.match(ALL_SECTIONS)).toEqual(['Doses', 'Weight', 'Bloodwork', 'Sleep']);
  expect(text).not.toMatch(/Nausea|kcal|Mood|Steps/);
});

test('the first and the last page carry the disclaimer', async ({ page }, testInfo) => {
  const pages = await printReport(page, testInfo.outputPath('report.pdf'));
  expect(pages[0]).toContain('gives no medical advice');
  expect(pages.at(-1)).toContain('gives no medical advice');
});

test('the summary of a year fits on page one', async ({ page }, testInfo) => {
  await pressOption(page, 'Year');
  const pages = await printReport(page, testInfo.outputPath('report.pdf'));
  expect(pages[1]?.trim()).toMatch(/^Doses\n/);
});

test('the summary of a crowded journal fits on one US Letter page', async ({ page }, testInfo) => {
  const html = await renderCrowdedReport();
  const pages = await printHtml(page, html, testInfo.outputPath('report.pdf'));
  expect(pages[1]?.trim()).toMatch(/^Doses\n/);
});
