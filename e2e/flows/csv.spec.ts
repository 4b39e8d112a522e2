import { readFile } from 'node:fs/promises';
import { readCsvFixture } from '../../test/support/csvFixtures';
import { chooseCsvFile, openCsvScreen } from '../support/csvActions';
import { expect, test } from '../support/test';
import { getVisibleText, openPreview, pressButton } from '../support/userActions';

test('imports a Shotsy file, exports its doses and finds nothing new in that export', async ({
  page,
}) => {
  await openPreview(page, { demo: 0 });
  await openCsvScreen(page, 'Import from CSV');
  await chooseCsvFile(page, 'Choose a file', 'shotsy.csv', readCsvFixture('shotsy-us'));
  await pressButton(page, 'Import 8 records');
  await expect(getVisibleText(page, '8 records added to your journal.')).toBeVisible();
  await pressButton(page, 'Go to Home');

  await openCsvScreen(page, 'Export as CSV');
  const download = page.waitForEvent('download');
  await pressButton(page, /^Doses, .*Export$/);
  const exportedText = await readFile(await (await download).path(), 'utf8');
  expect(exportedText).toContain('2025-09-11,21:10,Mounjaro,5,mg,Left thigh,');

  await pressButton(page, 'Back');
  await pressButton(page, /^Import from CSV/);
  await chooseCsvFile(page, 'Choose a file', 'doses.csv', exportedText);
  await expect(getVisibleText(page, '3 records are already in your journal.')).toBeVisible();
});
