import { screen } from '@testing-library/react-native';
import { readFileSync, writeFileSync } from 'node:fs';
import { launchApp } from '../../../test/support/renderApp';
import {
  createPhone,
  dumpJournal,
  exportBackup,
  withSession,
} from '../../../test/support/security/backupFixtures';
import { FAULT_INJECTORS } from '../../../test/support/security/faultInjectors';
import { deleteAllData, openBackupFile } from '../../../test/support/security/securityActions';
import { backgroundApp, pressControl } from '../../../test/support/userActions';
import { JOURNAL_FILE_NAME } from '../../services/startup/fileNames';

const PAGE_BYTE_COUNT = 4096;

async function launchWithFault(fault) {
  const phone = await createPhone();
  await FAULT_INJECTORS[fault](phone);
  await launchApp(phone);
  return phone;
}

function findHome() {
  return screen.findByRole('button', { name: 'New entry' });
}

test.each([
  ['missingKey', 'Your journal’s key is missing', true],
  ['unreadableKeychain', 'Secure storage is unavailable', false],
  ['corruptDatabase', 'Your journal is damaged', true],
  ['failedMigration', 'Your journal could not be upgraded', true],
  ['newerDatabase', 'Ampoule needs an update', true],
  ['diskFull', 'Your phone is out of storage', false],
  ['inactiveCipher', 'Encryption is not available', false],
])('%s shows "%s" (deletion offered: %s)', async (fault, title, isDeletionOffered) => {
  await launchWithFault(fault);
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(screen.queryByText('Delete all data') !== null).toBe(isDeletionOffered);
});

test('Try again opens the journal once the fault has passed', async () => {
  await launchWithFault('inactiveCipher');
  await pressControl('Try again');
  expect(await findHome()).toBeOnTheScreen();
});

test('an unreadable keychain is retried when the app becomes active', async () => {
  await backgroundApp(await launchWithFault('unreadableKeychain'), 1000);
  expect(await findHome()).toBeOnTheScreen();
});

test.each(['missingKey', 'corruptDatabase'])('a backup recovers from %s', async (fault) => {
  const oldPhone = await createPhone({ seed: 2, photoCount: 1 });
  const source = await exportBackup(oldPhone);
  const phone = await launchWithFault(fault);
  await openBackupFile(phone, source);
  await pressControl('Restore this backup');
  await pressControl('Replace');

  await findHome();
  expect(await dumpJournal(phone)).toEqual(await dumpJournal(oldPhone));
});

test('deleting a damaged journal returns to onboarding', async () => {
  await launchWithFault('corruptDatabase');
  await deleteAllData();
  expect(await screen.findByText('I understand and accept')).toBeOnTheScreen();
});

describe('damage that start-up does not reach', () => {
  /** Damages the goals table, which the first render reads. Returns a function that repairs it. */
  async function launchWithDamagedPage(phone) {
    const [[pageNumber]] = await withSession(
      phone,
      ({ journal }) =>
        journal.connection.execute("SELECT rootpage FROM sqlite_master WHERE name = 'goals'", [])
          .rows,
    );
    const path = phone.databaseFiles.getUri(JOURNAL_FILE_NAME);
    const intactBytes = readFileSync(path);
    const damagedBytes = Buffer.from(intactBytes);
    damagedBytes[(pageNumber - 1) * PAGE_BYTE_COUNT] ^= 1;
    writeFileSync(path, damagedBytes);

    // React logs the error that the boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await launchApp(phone);
    consoleError.mockRestore();
    return () => writeFileSync(path, intactBytes);
  }

  test('gets the same screen', async () => {
    await launchWithDamagedPage(await createPhone());
    expect(screen.getByText('Your journal is damaged')).toBeOnTheScreen();
  });

  test('does not let Try again bypass the lock', async () => {
    const repairPage = await launchWithDamagedPage(
      await createPhone({ settings: { lockEnabled: true } }),
    );
    repairPage();
    await pressControl('Try again');
    expect(await screen.findByText('Ampoule is locked')).toBeOnTheScreen();
  });
});
