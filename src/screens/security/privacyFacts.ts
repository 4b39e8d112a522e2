import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme/theme';

interface PrivacySection {
  title: string;
  tone: Tone;
  facts: { icon: IconName; title: string; text: string }[];
}

export const PRIVACY_SUMMARY =
  'Your journal stays on your phone. Ampoule has no analytics, no advertising and no cloud copy of your records.';

/** A test keeps docs/privacy.md equal to these facts. */
export const PRIVACY_SECTIONS: PrivacySection[] = [
  {
    title: 'Stored on your phone',
    tone: 'accent',
    facts: [
      {
        icon: 'journal',
        title: 'Records',
        text: 'Every entry, schedule, goal and assistant chat, and the activity read from your health app, is in one encrypted database. It is left out of iCloud and Android backups.',
      },
      {
        icon: 'images',
        title: 'Photos',
        text: 'Progress and meal photos are encrypted in the app’s private storage, without their location tags. They are not added to your photo library.',
      },
      {
        icon: 'key',
        title: 'Keys',
        text: 'The two encryption keys are in your phone’s secure storage. If you sign in, so are your account id and sign-in token. Your password is never stored.',
      },
      {
        icon: 'options',
        title: 'Settings',
        text: 'Units, appearance, the injection sites you switched off, your other settings and your subscription status are in the app’s private storage, without extra encryption.',
      },
      {
        icon: 'notifications',
        title: 'Reminders',
        text: 'Your phone holds the times of your next reminders. They name the product only if you switch that on.',
      },
      {
        icon: 'documents',
        title: 'Temporary files',
        text: 'A copy of a file that you share or import stays in the app’s cache until Ampoule next starts.',
      },
    ],
  },
  {
    title: 'Leaves your phone, when you ask',
    tone: 'water',
    facts: [
      {
        icon: 'share',
        title: 'Backups and exports',
        text: 'They go only where you send them. A backup is encrypted with your passphrase. CSV files and PDF reports are not encrypted.',
      },
      {
        icon: 'person',
        title: 'Account',
        text: 'Only Premium needs one. Your e-mail address and password go to Firebase Authentication, a Google service, which also sees your IP address. The account holds your subscription status and purchase reference, and no health data.',
      },
      {
        icon: 'card',
        title: 'Subscription',
        text: 'Apple or Google takes the payment, and gets a code derived from your e-mail address to tie it to your account. While you are signed in, the app checks the purchase reference with them through our server.',
      },
      {
        icon: 'sparkles',
        title: 'Meal scanner and assistant',
        text: 'After you agree, the one photo, or the messages of the current chat, go through our server to an AI provider. Our server checks your subscription and keeps neither. The provider gets no account details and nothing else from your journal. Reporting a reply drafts an e-mail to us that quotes only that reply.',
      },
    ],
  },
  {
    title: 'In your hands',
    tone: 'success',
    facts: [
      {
        icon: 'lock-closed',
        title: 'Lock',
        text: 'With the lock on, Ampoule asks for your face, fingerprint or passcode. Your phone does the check and tells Ampoule only the result.',
      },
      {
        icon: 'eye-off',
        title: 'App switcher',
        text: 'Ampoule hides your journal in the app switcher. On Android 12 and older, this needs the lock to be on.',
      },
      {
        icon: 'heart',
        title: 'Health app',
        text: 'If you connect it, Ampoule reads steps, active energy and workouts. It writes nothing.',
      },
      {
        icon: 'trash',
        title: 'Delete all data',
        text: 'This removes everything that Ampoule stores on your phone, and signs you out. Your account, your subscription and the files you shared remain until you delete or cancel them.',
      },
    ],
  },
];
