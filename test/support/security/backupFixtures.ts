import { randomBytes, randomUUID } from 'node:crypto';
import { readdirSync, renameSync } from 'node:fs';
import { join, relative } from 'node:path';
import { seedDemoJournal } from '../../../dev/demo/seedDemoJournal';
import { listReferencedFileNames } from '../../../src/database/photosRepository';
import { insertRecords } from '../../../src/database/records';
import { progressPhotos } from '../../../src/database/schema/photos';
import type { SqlConnection, SqlValue } from '../../../src/database/sqlConnection';
import { listTableNames, MIGRATIONS_TABLE_NAME } from '../../../src/database/tables';
import type { Settings } from '../../../src/domain/settings/settings';
import { createBackup } from '../../../src/services/backup/createBackup';
import type { BackupSource } from '../../../src/services/backup/readBackup';
import { saveSettings } from '../../../src/services/settingsStorage';
import { openSession, type Session } from '../../../src/services/startup/openSession';
import { readTimestamp } from '../../../src/stores/timeStore';
import { createTestServices, type TestServices } from '../createTestServices';

export const PASSPHRASE = 'correct horse battery';

/** Opens the phone's journal as a launch does, runs `run`, and closes the journal. */
export async function withSession<Result>(
  services: TestServices,
  run: (session: Session) => Result | Promise<Result>,
): Promise<Result> {
  const session = await openSession(services);
  try {
    return await run(session);
  } finally {
    session.journal.connection.close();
  }
}

interface PhoneOptions {
  dayCount?: number;
  seed?: number;
  photoCount?: number;
  photoByteCount?: number;
  settings?: Partial<Settings>;
}

/** An onboarded phone with demo records and random photos. Its journal is closed. */
export async function createPhone(options: PhoneOptions = {}): Promise<TestServices> {
  const { dayCount = 3, seed = 1, photoCount = 0, photoByteCount = 5000, settings } = options;
  const services = createTestServices();
  const now = readTimestamp(services.clock);
  const photos = Array.from({ length: photoCount }, () => ({
    ...now,
    id: randomUUID(),
    fileName: randomUUID(),
  }));
  for (const { fileName } of photos) {
    const photo = { full: randomBytes(photoByteCount), thumbnail: randomBytes(100) };
    await services.photoStore.writePhoto(fileName, photo);
  }
  await withSession(services, async (session) => {
    session.journal.write((database) => {
      seedDemoJournal(database, { now, timeZone: services.clock.getTimeZone(), dayCount, seed });
      insertRecords(database, progressPhotos, photos);
    });
    await saveSettings(services.plainStorage, { ...session.settings, ...settings });
  });
  return services;
}

export async function exportBackup(
  services: TestServices,
  passphrase = PASSPHRASE,
): Promise<BackupSource> {
  const backup = await withSession(services, (session) =>
    createBackup(services, { ...session, passphrase }),
  );
  const uri = join(services.directory, 'exported.ampoule');
  renameSync(backup.uri, uri);
  return { uri, passphrase };
}

export function dumpTables(connection: SqlConnection): Record<string, SqlValue[][]> {
  return Object.fromEntries(
    listTableNames(connection)
      .filter((name) => name !== MIGRATIONS_TABLE_NAME)
      .map((name) => [name, connection.execute(`SELECT * FROM ${name} ORDER BY rowid`, []).rows]),
  );
}

interface JournalDump {
  tables: Record<string, SqlValue[][]>;
  photos: Record<string, string | null>;
}

/** Every row and referenced photo that the next launch finds. */
export function dumpJournal(services: TestServices): Promise<JournalDump> {
  return withSession(services, async ({ journal }) => {
    const photos: JournalDump['photos'] = {};
    for (const fileName of listReferencedFileNames(journal.database)) {
      for (const variant of ['full', 'thumbnail'] as const) {
        photos[`${fileName}.${variant}`] = await services.photoStore.readDataUri(fileName, variant);
      }
    }
    return { tables: dumpTables(journal.connection), photos };
  });
}

export function readSettings(services: TestServices): Promise<Settings> {
  return withSession(services, ({ settings }) => settings);
}

/** Lists every file on the phone, relative to its directory. */
export function listFiles({ directory }: TestServices): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(directory, join(entry.parentPath, entry.name)))
    .sort();
}
