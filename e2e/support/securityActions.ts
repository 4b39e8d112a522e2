import { test, type Page } from '@playwright/test';
import { fillField, openModule, pressButton } from './userActions';

export const PASSPHRASE = 'correct horse battery';

/** Creates a backup from Home and returns the path of the download. The last dialog stays open. */
export async function downloadBackup(page: Page): Promise<string> {
  await openModule(page, 'Backup and import');
  await pressButton(page, 'Create a backup');
  await fillField(page, 'Passphrase', PASSPHRASE);
  await fillField(page, 'Repeat the passphrase', PASSPHRASE);
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Create and share');
  const download = await downloadPromise;
  const path = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(path);
  return path;
}

export async function chooseFile(page: Page, path: string): Promise<void> {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (await chooserPromise).setFiles(path);
}

/** The preview's biometric prompt is a browser dialog, which Playwright otherwise dismisses. */
export function acceptNextPrompt(page: Page): void {
  page.once('dialog', (dialog) => void dialog.accept());
}

/** Goes from Home to Settings and switches the lock on. */
export async function enableLock(page: Page): Promise<void> {
  await pressButton(page, 'Settings');
  acceptNextPrompt(page);
  await page.getByRole('switch', { name: 'Lock Ampoule' }).click();
  await page.getByText('Lock turned on').waitFor();
}
