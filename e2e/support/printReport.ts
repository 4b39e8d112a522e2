import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { pressButton } from './userActions';

/** Creates the report that the screen describes, prints it to `pdfPath` and returns each page's text. */
export async function printReport(page: Page, pdfPath: string): Promise<string[]> {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Create PDF');
  const printPage = await page.context().newPage();
  await printPage.setContent(readFileSync(await (await download).path(), 'utf8'));
  await printPage.pdf({ path: pdfPath, preferCSSPageSize: true });
  await printPage.close();
  const text = execFileSync('pdftotext', ['-layout', pdfPath, '-'], { encoding: 'utf8' });
  return text.split('\f').slice(0, -1);
}
