import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { pressButton } from './userActions';

/** Prints `html` to `pdfPath` and returns each page's text. */
export async function printHtml(page: Page, html: string, pdfPath: string): Promise<string[]> {
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  await printPage.pdf({ path: pdfPath, preferCSSPageSize: true });
  await printPage.close();
  const text = execFileSync('pdftotext', ['-layout', pdfPath, '-'], { encoding: 'utf8' });
  return text.split('\f').slice(0, -1);
}

/** Creates the report that the screen describes, and prints it with `printHtml`. */
export async function printReport(page: Page, pdfPath: string): Promise<string[]> {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Create PDF');
  return printHtml(page, readFileSync(await (await download).path(), 'utf8'), pdfPath);
}
