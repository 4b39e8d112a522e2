import type { BackupFault } from '../../../services/backup/readBackup';

export const BACKUP_FAULT_MESSAGES: Record<BackupFault, string> = {
  notABackup: 'That file is not a complete Ampoule backup. Choose a file that ends in .ampoule.',
  wrongPassphrase:
    'That passphrase does not open this file. Check it, and that the file is an Ampoule backup.',
  damaged: 'This backup is damaged or incomplete. Nothing was changed. Try another copy of it.',
  newerRelease:
    'This backup comes from a newer version of Ampoule. Update the app, then restore it.',
  diskFull: 'Your phone is out of storage. Nothing was changed. Free some space, then try again.',
  unexpected: 'The backup could not be restored. Nothing was changed, so please try again.',
};
