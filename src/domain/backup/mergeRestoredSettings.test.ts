import { TEST_LOCALE } from '../../../test/support/testLocale';
import { createDefaultSettings } from '../settings/settings';
import { mergeRestoredSettings } from './mergeRestoredSettings';

function mergeSettings(current, restored) {
  return mergeRestoredSettings(
    { ...createDefaultSettings(TEST_LOCALE), ...current },
    { settingsJson: JSON.stringify(restored), createdAt: 1234 },
  );
}

test('a restore does not switch the lock off', () => {
  expect(mergeSettings({ lockEnabled: true }, { lockEnabled: false }).lockEnabled).toBe(true);
});

test('a locked journal stays locked on a new phone', () => {
  expect(mergeSettings({ lockEnabled: false }, { lockEnabled: true }).lockEnabled).toBe(true);
});

test('the health connection is not restored', () => {
  expect(mergeSettings({}, { healthConnected: true }).healthConnected).toBe(false);
});

test('the restored backup becomes the last backup', () => {
  expect(mergeSettings({ lastBackupAt: 9999 }, { lastBackupAt: 1 }).lastBackupAt).toBe(1234);
});

test('invalid settings in the backup keep the current ones', () => {
  expect(mergeSettings({ theme: 'dark' }, { theme: 'sepia' }).theme).toBe('dark');
});
