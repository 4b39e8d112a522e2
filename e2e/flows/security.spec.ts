import {
  acceptNextPrompt,
  chooseFile,
  downloadBackup,
  enableLock,
  PASSPHRASE,
} from '../support/securityActions';
import { expect, test } from '../support/test';
import {
  fillField,
  getVisibleText,
  openModule,
  openPreview,
  pressButton,
  pressTab,
} from '../support/userActions';

test('the lock appears on the next launch and opens after a successful prompt', async ({
  page,
}) => {
  await openPreview(page, { demo: 0 });
  await enableLock(page);
  await page.reload();
  await expect(getVisibleText(page, 'Ampoule is locked')).toBeVisible();
  await expect(page.getByRole('button', { name: 'New entry' })).toBeHidden();

  await expect(page.getByRole('button', { name: 'Unlock' })).toBeEnabled();
  acceptNextPrompt(page);
  await pressButton(page, 'Unlock');
  await expect(page.getByRole('button', { name: 'New entry' })).toBeVisible();
});

test('a backup brings the journal back after Delete all data', async ({ page }) => {
  await openPreview(page, { demo: 40 });
  const backupPath = await downloadBackup(page);
  await pressButton(page, 'Yes, it is saved');
  await expect(getVisibleText(page, 'Last backup: 11 Jan 2027')).toBeVisible();

  await pressButton(page, 'Back');
  await pressTab(page, 'Home');
  await pressButton(page, 'Settings');
  await pressButton(page, /^Delete all data/);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Delete everything');
  await expect(page.getByText('All data deleted')).toBeVisible();

  await pressButton(page, 'Restore a backup');
  await chooseFile(page, backupPath);
  await fillField(page, 'Passphrase', PASSPHRASE);
  await pressButton(page, 'Open backup');
  await pressButton(page, 'Restore this backup');
  await expect(page.getByText('Backup restored')).toBeVisible();

  await openPreview(page);
  await openModule(page, 'Inventory');
  await expect(getVisibleText(page, 'Tirzepatide')).toBeVisible();
});

test('a damaged journal can be deleted from its fault screen', async ({ page }) => {
  await openPreview(page, { fault: 'corruptDatabase' });
  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Delete everything');
  await expect(page.getByRole('switch', { name: 'I understand and accept' })).toBeVisible();
});
