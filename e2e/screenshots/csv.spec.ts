import type { Page } from '@playwright/test';
import { MAX_IMPORT_BYTES } from '../../src/domain/import/parseImportFile';
import { readCsvFixture } from '../../test/support/csvFixtures';
import { captureScreen } from '../support/captureScreen';
import { chooseCsvFile, openCsvScreen } from '../support/csvActions';
import { test } from '../support/test';
import { getVisibleText, openPreview, pressButton, pressOption } from '../support/userActions';

const LONG_NAME = 'Compounded tirzepatide with vitamin B12 and glycine, batch 7';
const IRREGULAR_ROWS = [
  `2025-09-25,"${LONG_NAME} 5 mg",08:00,Left Arm,,,236.0,,,,,,,`,
  '2025-09-26,,,,,,n/a,,,64,,,,',
  '2025-09-31,,,,,,235.1,,,,,,,',
  '2025-10-02,Mounjaro,08:00,,,,,,,,,,,',
  '2031-10-09,,,,,,234.0,,,,,,,',
].join('\n');

async function captureStep(page: Page, text: string | RegExp, name: string): Promise<void> {
  await getVisibleText(page, text).waitFor();
  await captureScreen(page, `csv-import-${name}`);
}

test('import', async ({ page }) => {
  const text = readCsvFixture('shotsy-us') + IRREGULAR_ROWS;
  await openPreview(page, { demo: 0 });
  await openCsvScreen(page, 'Import from CSV');
  await captureStep(page, 'Bring your history', 'intro');
  await chooseCsvFile(page, 'Choose a file', 'shotsy-export.csv', text);
  await pressOption(page, 'oz');
  await captureStep(page, 'Water unit', 'water-unit');
  await pressButton(page, 'Continue');
  await captureStep(page, 'Ready to import', 'preview');
  await pressButton(page, /^Import \d+ records/);
  await captureStep(page, 'Your history is in', 'done');
  await chooseCsvFile(
    page,
    'Import another file',
    'shotsy-export.csv',
    readCsvFixture('shotsy-us'),
  );
  await captureStep(page, 'Nothing new', 'nothing-new');
  const laterText = `${readCsvFixture('shotsy-us')}2025-10-16,,,,,,233.2`;
  await chooseCsvFile(page, 'Choose another file', `${LONG_NAME}.csv`, laterText);
  await captureStep(page, 'Ready to import', 'duplicates');
});

test('refused and ambiguous files', async ({ page }) => {
  await openPreview(page, { demo: 0 });
  await openCsvScreen(page, 'Import from CSV');
  await chooseCsvFile(page, 'Choose a file', 'everything.csv', 'a'.repeat(MAX_IMPORT_BYTES + 1));
  await captureStep(page, 'This file is too large', 'too-large');
  await chooseCsvFile(page, 'Choose another file', 'contacts.csv', 'Name,Phone\nKim,555');
  await captureStep(page, 'This file can’t be read', 'unreadable');
  await chooseCsvFile(page, 'Choose another file', 'scale.csv', 'Date,Weight (kg)\n2025-03-28,0');
  await captureStep(page, 'Nothing to import', 'nothing-usable');
  await chooseCsvFile(page, 'Choose another file', 'weights.csv', readCsvFixture('ambiguous'));
  await pressOption(page, 'Day first');
  await captureStep(page, 'Weight unit', 'questions');
});

test('reading a file', async ({ page }) => {
  await page.addInitScript(() => {
    File.prototype.text = () => new Promise(() => undefined);
  });
  await openPreview(page, { demo: 0 });
  await openCsvScreen(page, 'Import from CSV');
  await chooseCsvFile(page, 'Choose a file', 'scale.csv', readCsvFixture('scale'));
  await captureStep(page, 'Reading your file…', 'reading');
});

test('export', async ({ page }) => {
  await openPreview(page, { demo: 30 });
  await openCsvScreen(page, 'Export as CSV');
  await captureScreen(page, 'csv-export');
});

test('empty export', async ({ page }) => {
  await openPreview(page, { demo: 0 });
  await openCsvScreen(page, 'Export as CSV');
  await captureScreen(page, 'csv-export-empty');
});
