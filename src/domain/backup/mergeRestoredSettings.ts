import { parseSettings, type Settings } from '../settings/settings';

/** Takes the backup's settings, except those that describe this phone. */
export function mergeRestoredSettings(
  current: Settings,
  backup: { settingsJson: string; createdAt: number },
): Settings {
  const restored = parseSettings(backup.settingsJson, current) ?? current;
  return {
    ...restored,
    // Switching the lock off needs an unlock, so a restore can only switch it on.
    lockEnabled: current.lockEnabled || restored.lockEnabled,
    // The health store's permission belongs to the phone.
    healthConnected: current.healthConnected,
    lastBackupAt: backup.createdAt,
    backupReminderDismissedAt: null,
  };
}
