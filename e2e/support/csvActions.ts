import type { Page } from '@playwright/test';
import { openModule, pressButton } from './userActions';

export async function openCsvScreen(
  page: Page,
  name: 'Import from CSV' | 'Export as CSV',
): Promise<void> {
  await openModule(page, 'Backup and import');
  await pressButton(page, new RegExp(`^${name}`));
}

/** Presses the button `label` and picks a file named `fileName` that holds `text`. */
export async function chooseCsvFile(
  page: Page,
  label: string,
  fileName: string,
  text: string,
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, label);
  await (
    await chooser
  ).setFiles({ name: fileName, mimeType: 'text/csv', buffer: Buffer.from(text) });
}
