import type { IconName } from '../../components/Icon';
import type { StartupFault } from '../../services/startup/startupFault';
import type { Tone } from '../../theme/theme';

export type RecoveryAction = 'retry' | 'restore' | 'erase' | 'finishErase';

interface FaultDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** The first is the primary button. */
  actions: RecoveryAction[];
}

export const FAULT_DESCRIPTIONS: Record<StartupFault, FaultDescription> = {
  missingKey: {
    icon: 'key',
    tone: 'warning',
    title: 'Your journal’s key is missing',
    message:
      'The key that decrypts your journal is no longer on this phone, which a security reset can cause. A backup file brings your records back.',
    actions: ['restore', 'retry', 'erase'],
  },
  unreadableKeychain: {
    icon: 'lock-closed',
    tone: 'warning',
    title: 'Secure storage is unavailable',
    message:
      'Ampoule could not reach the secure storage that holds your journal’s key. Nothing was changed. Unlock your phone and try again, or restart it.',
    actions: ['retry', 'restore'],
  },
  corruptDatabase: {
    icon: 'bandage',
    tone: 'danger',
    title: 'Your journal is damaged',
    message:
      'The file that holds your records cannot be read. Ampoule has left it as it is. A backup file brings your records back.',
    actions: ['restore', 'retry', 'erase'],
  },
  failedMigration: {
    icon: 'construct',
    tone: 'warning',
    title: 'Your journal could not be upgraded',
    message:
      'This version of Ampoule could not bring your journal up to date. Your records are unchanged. Try again, or look for an update in your app store.',
    actions: ['retry', 'restore', 'erase'],
  },
  newerDatabase: {
    icon: 'arrow-up-circle',
    tone: 'accent',
    title: 'Ampoule needs an update',
    message:
      'Your journal was last used with a newer version of Ampoule. It is unchanged, and opens again once you update the app from your app store.',
    actions: ['retry', 'restore', 'erase'],
  },
  diskFull: {
    icon: 'server',
    tone: 'warning',
    title: 'Your phone is out of storage',
    message:
      'Ampoule needs a little free space to open your journal. Your records are unchanged. Free some space, but keep Ampoule installed: removing it deletes the journal.',
    actions: ['retry'],
  },
  inactiveCipher: {
    icon: 'shield-half',
    tone: 'danger',
    title: 'Encryption is not available',
    message:
      'This copy of Ampoule cannot encrypt, and it never stores your records unprotected. Nothing was changed. Update the app from your app store.',
    actions: ['retry'],
  },
  incompleteErase: {
    icon: 'trash',
    tone: 'danger',
    title: 'Not everything was deleted',
    message:
      'Some of your data may still be on this phone. Delete it again. If that keeps failing, restart your phone first.',
    actions: ['finishErase'],
  },
  unexpected: {
    icon: 'alert-circle',
    tone: 'danger',
    title: 'Something went wrong',
    message:
      'Everything you saved is still on this phone. Try again. If that keeps failing, check that your phone has free storage and restart it.',
    actions: ['retry', 'restore'],
  },
};
