import type { FeatureArea } from '../../navigation/featureArea';
import { BackupAndImportScreen } from './BackupAndImportScreen';
import { BackupReminderBanner } from './BackupReminderBanner';
import { CreateBackupScreen } from './CreateBackupScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { RestoreScreen } from './restore/RestoreScreen';
import { SecuritySettings } from './SecuritySettings';

export const securityArea: FeatureArea = {
  screens: {
    BackupAndImport: BackupAndImportScreen,
    CreateBackup: CreateBackupScreen,
    Restore: RestoreScreen,
    Privacy: PrivacyScreen,
  },
  homeBanners: [BackupReminderBanner],
  settingsSections: [SecuritySettings],
};
