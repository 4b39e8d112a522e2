import { FAULT_DESCRIPTIONS } from '../../src/screens/startup/faultDescriptions';
import { captureScreen } from '../support/captureScreen';
import { chooseFile, downloadBackup, enableLock, PASSPHRASE } from '../support/securityActions';
import { test } from '../support/test';
import { fillField, openModule, openPreview, pressButton } from '../support/userActions';

test('lock', async ({ page }) => {
  await openPreview(page, { demo: 0 });
  await enableLock(page);
  await openPreview(page);
  await captureScreen(page, 'lock');
  await openPreview(page, { denied: 1 });
  await captureScreen(page, 'lock-no-passcode');
});

for (const fault of Object.keys(FAULT_DESCRIPTIONS)) {
  test(`fault ${fault}`, async ({ page }) => {
    await openPreview(page, { fault });
    await captureScreen(page, `fault-${fault}`);
  });
}

test('privacy and Delete all data', async ({ page }) => {
  await openPreview(page, { demo: 0 });
  await pressButton(page, 'Settings');
  await pressButton(page, /^Privacy, /);
  await captureScreen(page, 'privacy');
  await pressButton(page, 'Back');
  await pressButton(page, /^Delete all data/);
  await captureScreen(page, 'delete-all');
  await pressButton(page, 'Continue');
  await page.getByText('This cannot be undone').waitFor();
  await captureScreen(page, 'delete-all-final');
});

test('backup form', async ({ page }) => {
  await openPreview(page, { demo: 60 });
  await openPreview(page, { now: '2027-03-01T14:30:00Z', delay: 60_000 });
  await captureScreen(page, 'backup-reminder');
  await openModule(page, 'Backup and import');
  await captureScreen(page, 'backup-and-import');
  await pressButton(page, 'Create a backup');
  await captureScreen(page, 'backup-form');
  await fillField(page, 'Passphrase', 'short');
  await pressButton(page, 'Create and share');
  await captureScreen(page, 'backup-form-invalid');
  await fillField(page, 'Passphrase', PASSPHRASE);
  await fillField(page, 'Repeat the passphrase', PASSPHRASE);
  await pressButton(page, 'Create and share');
  await captureScreen(page, 'backup-progress');
});

test('restore', async ({ page }) => {
  await openPreview(page, { demo: 120 });
  const backupPath = await downloadBackup(page);
  await captureScreen(page, 'backup-saved');
  await pressButton(page, 'Yes, it is saved');
  await pressButton(page, 'Restore a backup');
  await page.getByText('Backup saved').waitFor({ state: 'hidden' });
  await captureScreen(page, 'restore');
  await chooseFile(page, backupPath);
  await fillField(page, 'Passphrase', 'wrong');
  await pressButton(page, 'Open backup');
  await page.getByText(/^That passphrase does not/).waitFor();
  await captureScreen(page, 'restore-wrong-passphrase');
  await fillField(page, 'Passphrase', PASSPHRASE);
  await pressButton(page, 'Open backup');
  await page.getByText('In this backup').waitFor();
  await captureScreen(page, 'restore-summary');
  await pressButton(page, 'Restore this backup');
  await captureScreen(page, 'restore-confirm');
});
