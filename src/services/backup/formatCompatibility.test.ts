/** The files in test/fixtures/firstFormat stand for users' data. Never regenerate them. */
import { createTestServices } from '../../../test/support/createTestServices';
import {
  dumpJournal,
  PASSPHRASE,
  readSettings,
} from '../../../test/support/security/backupFixtures';
import { createBackupTables } from '../../database/backupTables';
import migrationBundle from '../../database/migrations/bundle.json';
import { DATABASE_KEY_NAME } from '../startup/databaseKey';
import { JOURNAL_FILE_NAME } from '../startup/fileNames';
import { restoreBackup } from './restoreBackup';

const FIXTURE_JOURNAL = { uri: 'test/fixtures/firstFormat/journal.db', hexKey: '5a'.repeat(32) };
const FIXTURE_BACKUP = {
  uri: 'test/fixtures/firstFormat/backup.ampoule',
  passphrase: 'first format fixture',
};
const FIXTURE_ROW_COUNTS = {
  activityDays: 8,
  bodyMetrics: 19,
  chatMessages: 1,
  chatThreads: 1,
  goals: 1,
  injections: 6,
  labMarkers: 6,
  labPanels: 2,
  meals: 29,
  products: 2,
  progressPhotos: 1,
  scheduleVersions: 2,
  sideEffects: 4,
  skippedOccurrences: 1,
  sleepLogs: 8,
  waterLogs: 41,
};

async function countRows(phone) {
  const { tables } = await dumpJournal(phone);
  return Object.fromEntries(Object.entries(tables).map(([name, rows]) => [name, rows.length]));
}

test('a journal of the first format opens with every row', async () => {
  const phone = createTestServices();
  await phone.databaseFiles.copyFrom(FIXTURE_JOURNAL.uri, JOURNAL_FILE_NAME);
  await phone.secretStorage.setItem(DATABASE_KEY_NAME, FIXTURE_JOURNAL.hexKey);
  expect(await countRows(phone)).toMatchObject(FIXTURE_ROW_COUNTS);
});

test('a backup of the first format restores its rows, settings and photo', async () => {
  const phone = createTestServices();
  await restoreBackup(phone, FIXTURE_BACKUP);
  expect(await countRows(phone)).toMatchObject(FIXTURE_ROW_COUNTS);
  expect((await readSettings(phone)).weightUnit).toBe('lb');
  const { full } = await phone.photoStore.readPhoto('photo-1');
  expect(Buffer.from(full).toString()).toBe('full image');
});

test('a backup that has only the first migration restores whole', async () => {
  const { databaseFiles } = createTestServices();
  const backup = databaseFiles.openWithPassphrase('old.ampoule', PASSPHRASE);
  const statements = [
    ...migrationBundle.migrations.m0000.split('--> statement-breakpoint'),
    'CREATE TABLE __drizzle_migrations (id, hash, created_at)',
    `INSERT INTO __drizzle_migrations VALUES (NULL, '', ${migrationBundle.journal.entries[0].when})`,
    "INSERT INTO chatThreads VALUES ('thread-1', 'Title', 1)",
    "INSERT INTO chatMessages VALUES ('message-1', 'thread-1', 'user', 'Text', 1)",
  ];
  for (const sql of statements) backup.execute(sql, []);
  createBackupTables(backup, { createdAt: 1, settingsJson: '{}' });
  backup.close();

  const phone = createTestServices();
  await restoreBackup(phone, { uri: databaseFiles.getUri('old.ampoule'), passphrase: PASSPHRASE });
  expect(await countRows(phone)).toMatchObject({
    chatThreads: 1,
    chatMessages: 1,
    scheduleVersions: 0,
  });
});
