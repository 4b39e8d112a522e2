import fc from 'fast-check';
import { readFileSync, statSync } from 'node:fs';
import { createSubscriberServices } from '../../../test/support/premium/createSubscriberServices';
import { createTestServices } from '../../../test/support/createTestServices';
import {
  createPhone,
  dumpJournal,
  exportBackup,
  listFiles,
  PASSPHRASE,
  readSettings,
  withSession,
} from '../../../test/support/security/backupFixtures';
import { listTableNames, MIGRATIONS_TABLE_NAME } from '../../database/tables';
import { DATABASE_KEY_NAME } from '../startup/databaseKey';
import { createBackup } from './createBackup';
import { restoreBackup } from './restoreBackup';

const VALUE_ARBITRARIES = {
  TEXT: fc.string({ unit: 'grapheme' }),
  INTEGER: fc.maxSafeInteger(),
  REAL: fc.double({ noNaN: true, noDefaultInfinity: true }),
};

/** Draws `rowCount` rows for each table from its column types, so that it covers future tables. */
function fillEveryTable(connection, generate, rowCount) {
  connection.execute('PRAGMA foreign_keys = OFF', []);
  for (const tableName of listTableNames(connection)) {
    if (tableName === MIGRATIONS_TABLE_NAME) continue;
    const sql = 'SELECT name, type, "notnull", pk FROM pragma_table_info(?)';
    const columns = connection.execute(sql, [tableName]).rows;
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
      const row = columns.map(([name, type, isRequired, keyIndex]) => {
        if (keyIndex > 0 || /fileName/i.test(name)) return String(rowIndex + 1);
        return generate(isRequired ? VALUE_ARBITRARIES[type] : fc.option(VALUE_ARBITRARIES[type]));
      });
      connection.execute(`INSERT OR IGNORE INTO ${tableName} VALUES (${row.map(() => '?')})`, row);
    }
  }
}

async function createRandomPhone(generate, rowCount) {
  const phone = createTestServices();
  await withSession(phone, ({ journal }) => fillEveryTable(journal.connection, generate, rowCount));
  for (let number = 1; number <= rowCount; number += 1) {
    const bytes = fc.uint8Array({ minLength: 1, maxLength: 9000, size: 'max' });
    const photo = { full: generate(bytes), thumbnail: generate(bytes) };
    await phone.photoStore.writePhoto(String(number), photo);
  }
  return phone;
}

test('a random journal survives a backup and a restore under another device key', async () => {
  const passphrases = fc.string({ unit: 'grapheme', minLength: 10 });
  await fc.assert(
    fc.asyncProperty(
      fc.noShrink(fc.gen()),
      fc.nat(4),
      passphrases,
      async (gen, rowCount, passphrase) => {
        const oldPhone = await createRandomPhone((arbitrary) => gen(() => arbitrary), rowCount);
        const newPhone = await createPhone();
        await restoreBackup(newPhone, await exportBackup(oldPhone, passphrase));

        expect(await dumpJournal(newPhone)).toEqual(await dumpJournal(oldPhone));
        expect(newPhone.secretStorage.items.get(DATABASE_KEY_NAME)).not.toBe(
          oldPhone.secretStorage.items.get(DATABASE_KEY_NAME),
        );
      },
    ),
    { seed: 4, numRuns: 10 },
  );
});

test('no table is missing from the backup', async () => {
  const oldPhone = await createRandomPhone((arbitrary) => fc.sample(arbitrary, { seed: 1 })[0], 1);
  const newPhone = createTestServices();
  await restoreBackup(newPhone, await exportBackup(oldPhone));

  const { tables } = await dumpJournal(newPhone);
  expect(Object.keys(tables).filter((name) => tables[name].length === 0)).toEqual([]);
});

test('a 60 MB backup restores on a new phone with equal rows and photo bytes', async () => {
  const oldPhone = await createPhone({ dayCount: 365, photoCount: 60, photoByteCount: 1_000_000 });
  const source = await exportBackup(oldPhone);
  const newPhone = createTestServices();
  await restoreBackup(newPhone, source);

  expect(statSync(source.uri).size).toBeGreaterThan(60_000_000);
  expect(await dumpJournal(newPhone)).toEqual(await dumpJournal(oldPhone));
});

test('the settings are restored', async () => {
  const source = await exportBackup(await createPhone({ settings: { weightUnit: 'lb' } }));
  const newPhone = createTestServices();
  await restoreBackup(newPhone, source);
  expect((await readSettings(newPhone)).weightUnit).toBe('lb');
});

test('a backup does not carry the entitlement', async () => {
  const source = await exportBackup(await createSubscriberServices('active'));
  const newPhone = createTestServices();
  await restoreBackup(newPhone, source);
  await readSettings(newPhone);
  expect([...newPhone.plainStorage.items.keys()]).toEqual(['settings']);
});

test('a restore leaves no temporary file or key', async () => {
  const phone = await createPhone();
  await restoreBackup(phone, await exportBackup(await createPhone()));
  await dumpJournal(phone);
  expect(listFiles(phone)).toEqual(['journal.db']);
  expect([...phone.secretStorage.items.keys()]).toEqual([DATABASE_KEY_NAME]);
});

test('a restore repairs a photo that the phone can no longer read', async () => {
  const phone = await createPhone({ photoCount: 1 });
  const expectedJournal = await dumpJournal(phone);
  const source = await exportBackup(phone);
  const [storedName] = await phone.photoFiles.listFiles();
  await phone.photoFiles.writeFile(storedName, new Uint8Array(64));

  await restoreBackup(phone, source);
  expect(await dumpJournal(phone)).toEqual(expectedJournal);
});

test.each([`it's "quoted"; --`, "PRAGMA key = '';", 'пароль 🔑 密码'])(
  'the passphrase %s works',
  async (passphrase) => {
    const source = await exportBackup(await createPhone(), passphrase);
    await expect(restoreBackup(createTestServices(), source)).resolves.toBeUndefined();
  },
);

test('a passphrase matches in composed and decomposed form', async () => {
  const { uri } = await exportBackup(await createPhone(), 'caf\u00e9 au lait');
  const source = { uri, passphrase: 'cafe\u0301 au lait' };
  await expect(restoreBackup(createTestServices(), source)).resolves.toBeUndefined();
});

test('an empty passphrase is refused, because it would write plaintext', async () => {
  await expect(exportBackup(await createPhone(), '')).rejects.toThrow('passphrase is empty');
});

test('the backup file holds no plaintext', async () => {
  const { uri } = await exportBackup(await createPhone());
  expect(readFileSync(uri, 'latin1')).not.toMatch(
    /SQLite format|CREATE TABLE|Tirzepatide|weightUnit/,
  );
});

test('a backup reports progress for each photo', async () => {
  const phone = await createPhone({ photoCount: 2 });
  const onProgress = jest.fn();
  await withSession(phone, (session) =>
    createBackup(phone, { ...session, passphrase: PASSPHRASE, onProgress }),
  );
  expect(onProgress.mock.calls).toEqual([
    [{ doneCount: 0, totalCount: 2 }],
    [{ doneCount: 1, totalCount: 2 }],
  ]);
});

test('a backup counts the photos that it cannot read', async () => {
  const phone = await createPhone({ photoCount: 2 });
  const [fileName] = await phone.photoStore.listFileNames();
  await phone.photoStore.deletePhoto(fileName);
  const backup = await withSession(phone, (session) =>
    createBackup(phone, { ...session, passphrase: PASSPHRASE }),
  );
  expect(backup.skippedPhotoCount).toBe(1);
});

test('a failed backup leaves no file', async () => {
  const phone = await createPhone();
  const session = await withSession(phone, (openedSession) => openedSession);
  await expect(createBackup(phone, { ...session, passphrase: PASSPHRASE })).rejects.toThrow(
    'not open',
  );
  expect(listFiles(phone)).toEqual(['journal.db']);
});
