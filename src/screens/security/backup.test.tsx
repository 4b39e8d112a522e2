import { screen, waitFor } from '@testing-library/react-native';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTestServices } from '../../../test/support/createTestServices';
import { launchApp } from '../../../test/support/renderApp';
import {
  createPhone,
  dumpJournal,
  exportBackup,
  PASSPHRASE,
} from '../../../test/support/security/backupFixtures';
import { openBackupFile } from '../../../test/support/security/securityActions';
import {
  backgroundApp,
  fillField,
  openModule,
  pressControl,
} from '../../../test/support/userActions';
import { MS_PER_DAY } from '../../domain/time/localDate';
import { restoreBackup } from '../../services/backup/restoreBackup';

async function launchPhone(options) {
  const phone = await createPhone(options);
  await launchApp(phone);
  return phone;
}

async function submitBackupForm(passphrase, confirmation = passphrase) {
  await openModule('Backup and import');
  await pressControl('Create a backup');
  await fillField('Passphrase', passphrase);
  await fillField('Repeat the passphrase', confirmation);
  await pressControl('Create and share');
}

describe('creating a backup', () => {
  test('the shared file restores on another phone', async () => {
    const phone = await launchPhone({ photoCount: 1 });
    await submitBackupForm(PASSPHRASE);
    await screen.findByText('Did you save the file?');

    const [{ fileName, content }] = phone.documents.sharedFiles;
    const newPhone = createTestServices();
    const uri = join(newPhone.directory, fileName);
    writeFileSync(uri, content);
    await restoreBackup(newPhone, { uri, passphrase: PASSPHRASE });
    expect(fileName).toBe('Ampoule-backup-2027-01-11.ampoule');
    expect(await dumpJournal(newPhone)).toEqual(await dumpJournal(phone));
  });

  test('a saved backup shows its date', async () => {
    await launchPhone();
    await submitBackupForm(PASSPHRASE);
    await pressControl('Yes, it is saved');
    expect(await screen.findByText('Last backup: 11 Jan 2027')).toBeOnTheScreen();
  });

  test('a backup that the user did not save does not count', async () => {
    await launchPhone();
    await submitBackupForm(PASSPHRASE);
    await pressControl('Not yet');
    await pressControl('Back');
    await pressControl('Discard');
    expect(await screen.findByText('No backup yet')).toBeOnTheScreen();
  });

  test.each([
    ['short', 'short', 'Use at least 10 characters.'],
    [PASSPHRASE, `${PASSPHRASE}x`, 'The two passphrases are different.'],
  ])('"%s" repeated as "%s" is refused', async (passphrase, confirmation, message) => {
    await launchPhone();
    await submitBackupForm(passphrase, confirmation);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('a full disk is reported and keeps the passphrase', async () => {
    const phone = await launchPhone();
    jest
      .spyOn(phone.documents, 'shareFile')
      .mockRejectedValue(new Error('No space left on device'));
    await submitBackupForm(PASSPHRASE);
    expect(await screen.findByText(/your phone is out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Passphrase')).toHaveDisplayValue(PASSPHRASE);
  });
});

describe('restoring a backup', () => {
  let oldPhone;
  let source;
  beforeAll(async () => {
    oldPhone = await createPhone({ dayCount: 10, seed: 2, photoCount: 2 });
    source = await exportBackup(oldPhone);
  });

  async function restoreInOnboarding() {
    const phone = createTestServices();
    await launchApp(phone);
    await openBackupFile(phone, source);
    await pressControl('Restore this backup');
    await screen.findByText('Backup restored');
    return phone;
  }

  async function openBackupOnUsedPhone(backupSource = source) {
    const phone = await launchPhone({ photoCount: 1 });
    await openModule('Backup and import');
    await openBackupFile(phone, backupSource);
    return phone;
  }

  test('in onboarding it leads to Home with the restored journal', async () => {
    const phone = await restoreInOnboarding();
    expect(screen.getByRole('button', { name: 'New entry' })).toBeOnTheScreen();
    expect(await dumpJournal(phone)).toEqual(await dumpJournal(oldPhone));
  });

  test('the reminders of the restored schedules are queued', async () => {
    const phone = await restoreInOnboarding();
    await waitFor(async () => expect(await phone.reminders.listIds()).not.toEqual([]));
  });

  test('it shows what the file holds', async () => {
    await openBackupOnUsedPhone();
    expect(await screen.findByText('11 Jan 2027, 10:00')).toBeOnTheScreen();
    expect(screen.getByText('Progress photos')).toBeOnTheScreen();
  });

  test('declining the replacement changes nothing', async () => {
    const phone = await openBackupOnUsedPhone();
    await screen.findByText('In this backup');
    const expectedJournal = await dumpJournal(phone);
    await pressControl('Restore this backup');
    await pressControl('Cancel');
    expect(await dumpJournal(phone)).toEqual(expectedJournal);
  });

  test('the photos of the replaced journal are deleted', async () => {
    const phone = await openBackupOnUsedPhone();
    await pressControl('Restore this backup');
    await pressControl('Replace');
    await screen.findByText('Backup restored');
    const expectedNames = await oldPhone.photoStore.listFileNames();
    await waitFor(async () =>
      expect(await phone.photoStore.listFileNames()).toEqual(expectedNames),
    );
  });

  test('a wrong passphrase gets a message', async () => {
    await openBackupOnUsedPhone({ ...source, passphrase: 'wrong' });
    expect(await screen.findByText(/^That passphrase does not open this file/)).toBeOnTheScreen();
  });

  test('a foreign file is refused before a passphrase is asked for', async () => {
    const phone = createTestServices();
    await launchApp(phone);
    await pressControl('Restore a backup');
    phone.documents.queuePick('weights.csv', 'date,kg');
    await pressControl('Choose a file');
    expect(screen.getByText(/^That file is not a complete Ampoule backup/)).toBeOnTheScreen();
  });
});

describe('the backup reminder', () => {
  const queryReminder = () => screen.queryByText('Back up your journal');

  test('it appears once the oldest record is 30 days old', async () => {
    const phone = await launchPhone({ dayCount: 0, photoCount: 1 });
    await backgroundApp(phone, 29 * MS_PER_DAY);
    expect(queryReminder()).toBeNull();
    await backgroundApp(phone, MS_PER_DAY);
    expect(queryReminder()).toBeOnTheScreen();
  });

  test('it stays away while the last backup holds every record', async () => {
    const settings = { lastBackupAt: Date.parse('2027-01-11T09:00:00Z') };
    await backgroundApp(await launchPhone({ dayCount: 60, settings }), 90 * MS_PER_DAY);
    expect(queryReminder()).toBeNull();
  });

  test('it returns after 30 days of records since the last backup', async () => {
    await launchPhone({ dayCount: 60, settings: { lastBackupAt: Date.parse('2026-12-01') } });
    expect(queryReminder()).toBeOnTheScreen();
  });

  test('it can be dismissed', async () => {
    await launchPhone({ dayCount: 60 });
    await pressControl('Dismiss the backup reminder');
    expect(queryReminder()).toBeNull();
  });
});
