import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTestServices } from '../../../test/support/createTestServices';
import {
  createPhone,
  dumpJournal,
  listFiles,
  withSession,
} from '../../../test/support/security/backupFixtures';
import { FAULT_INJECTORS } from '../../../test/support/security/faultInjectors';
import { insertRecords } from '../../database/records';
import { chatThreads } from '../../database/schema/chat';
import { listTableNames } from '../../database/tables';
import { describeSaveError } from '../describeSaveError';
import { JOURNAL_FILE_NAME } from './fileNames';
import { startApp } from './startApp';

function readJournalFile(phone) {
  return readFileSync(join(phone.directory, JOURNAL_FILE_NAME));
}

describe.each(Object.entries(FAULT_INJECTORS))('with the fault %s', (fault, injectFault) => {
  test('start-up reports it', async () => {
    const phone = await createPhone();
    await injectFault(phone);
    expect(await startApp(phone, 'launch')).toEqual({ status: 'failed', fault });
  });

  test('start-up changes neither the file nor the keys', async () => {
    const phone = await createPhone();
    await injectFault(phone);
    const readState = () => [
      readJournalFile(phone).toString('base64'),
      [...phone.secretStorage.items],
    ];
    const expectedState = readState();
    await startApp(phone, 'launch');
    expect(readState()).toEqual(expectedState);
  });
});

test('start-up deletes a photo that no record names, and keeps the others', async () => {
  const phone = await createPhone({ photoCount: 1 });
  const expectedFileNames = await phone.photoStore.listFileNames();
  await phone.photoStore.writePhoto('orphan', {
    full: Uint8Array.of(1),
    thumbnail: Uint8Array.of(2),
  });
  await startApp(phone, 'launch');
  expect(await phone.photoStore.listFileNames()).toEqual(expectedFileNames);
});

test('the database and its write-ahead log hold no plaintext', async () => {
  const phone = await createPhone();
  await withSession(phone, ({ journal }) => {
    journal.write((database) =>
      insertRecords(database, chatThreads, [{ id: '1', title: 'Tirzepatide', updatedAt: 0 }]),
    );
    expect(listFiles(phone)).toContain('journal.db-wal');
    for (const fileName of listFiles(phone)) {
      expect(readFileSync(join(phone.directory, fileName), 'latin1')).not.toMatch(
        /SQLite format|CREATE TABLE|Tirzepatide/,
      );
    }
  });
});

test('the database does not open with a wrong key', async () => {
  const phone = await createPhone();
  const connection = phone.databaseFiles.open(JOURNAL_FILE_NAME, '00'.repeat(32));
  expect(() => listTableNames(connection)).toThrow('file is not a database');
});

test('a write that fills the disk is reported as such', async () => {
  await withSession(await createPhone(), ({ journal }) => {
    journal.connection.execute('PRAGMA max_page_count = 1', []);
    const thread = { id: '1', title: 'x'.repeat(1_000_000), updatedAt: 0 };
    let message;
    try {
      journal.write((database) => insertRecords(database, chatThreads, [thread]));
    } catch (error) {
      message = describeSaveError(error);
    }
    expect(message).toMatch(/out of storage/);
  });
});

test('a first launch leaves the lock off', async () => {
  const { session } = await startApp(createTestServices(), 'launch');
  expect(session.settings.lockEnabled).toBe(false);
});

test.each([
  ['missing', (items) => items.delete('settings')],
  ['invalid', (items) => items.set('settings', '{')],
])('%s settings beside a journal turn the lock on', async (_description, damageSettings) => {
  const phone = await createPhone();
  damageSettings(phone.plainStorage.items);
  const { session } = await startApp(phone, 'launch');
  expect(session.settings.lockEnabled).toBe(true);
});

test('a launch sweeps the temporary files of the last one', async () => {
  const phone = await createPhone();
  await phone.documents.shareText('weights.csv', 'date,kg');
  for (const name of ['backup.db', 'staged.db']) writeFileSync(join(phone.directory, name), 'x');
  const { session } = await startApp(phone, 'launch');
  session.journal.connection.close();
  expect(listFiles(phone)).toEqual([JOURNAL_FILE_NAME]);
});

test('a failed sweep does not keep the journal closed', async () => {
  const phone = await createPhone();
  jest.spyOn(phone.documents, 'deleteTemporaryFiles').mockImplementation(() => {
    throw new Error('Permission denied');
  });
  expect((await startApp(phone, 'launch')).status).toBe('ready');
});

test('an erase with a failing step reports it and still deletes the records', async () => {
  const phone = await createPhone();
  jest.spyOn(phone.photoStore, 'deleteAll').mockRejectedValue(new Error('Permission denied'));
  expect(await startApp(phone, 'erase')).toEqual({ status: 'failed', fault: 'incompleteErase' });
  expect(Object.values((await dumpJournal(phone)).tables).flat()).toEqual([]);
});
