import { randomBytes } from 'node:crypto';
import { readFileSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { createTestServices } from '../../../test/support/createTestServices';
import {
  createPhone,
  exportBackup,
  PASSPHRASE,
} from '../../../test/support/security/backupFixtures';
import { classifyBackupFault, inspectBackup, isValidBackupSize } from './readBackup';
import { restoreBackup } from './restoreBackup';

const PAGE_BYTE_COUNT = 4096;

function getRestoreFault(source) {
  return restoreBackup(createTestServices(), source).then(() => null, classifyBackupFault);
}

async function exportAlteredBackup(sql) {
  const phone = await createPhone();
  const source = await exportBackup(phone);
  const connection = phone.databaseFiles.openWithPassphrase(basename(source.uri), PASSPHRASE);
  connection.execute(sql, []);
  connection.close();
  return source;
}

test('the summary says when the backup was made and what it holds', async () => {
  const phone = await createPhone({ dayCount: 0, photoCount: 2 });
  expect(await inspectBackup(createTestServices(), await exportBackup(phone))).toEqual({
    createdAt: phone.clock.getTime(),
    firstRecordDate: '2027-01-11',
    recordCounts: [{ kind: 'progressPhotos', count: 2 }],
  });
});

test('a wrong passphrase is reported', async () => {
  const { uri } = await exportBackup(await createPhone());
  expect(await getRestoreFault({ uri, passphrase: 'another passphrase' })).toBe('wrongPassphrase');
});

test('a file cut at a page boundary is reported as damaged', async () => {
  const source = await exportBackup(await createPhone({ photoCount: 2 }));
  truncateSync(source.uri, statSync(source.uri).size - PAGE_BYTE_COUNT);
  expect(await getRestoreFault(source)).toBe('damaged');
});

test('a flipped bit in a photo is reported as damaged', async () => {
  const source = await exportBackup(await createPhone({ photoCount: 1, photoByteCount: 50_000 }));
  const bytes = readFileSync(source.uri);
  bytes[bytes.length - 2 * PAGE_BYTE_COUNT] ^= 1;
  writeFileSync(source.uri, bytes);
  expect(await getRestoreFault(source)).toBe('damaged');
});

test('random bytes cannot be told from a wrong passphrase', async () => {
  const source = await exportBackup(await createPhone());
  writeFileSync(source.uri, randomBytes(2 * PAGE_BYTE_COUNT));
  expect(await getRestoreFault(source)).toBe('wrongPassphrase');
});

test('another SQLCipher database is not a backup', async () => {
  expect(await getRestoreFault(await exportAlteredBackup('DROP TABLE backupManifest'))).toBe(
    'notABackup',
  );
});

test('a backup from a newer release is refused', async () => {
  const source = await exportAlteredBackup(
    "INSERT INTO __drizzle_migrations (hash, created_at) VALUES ('', 9e12)",
  );
  expect(await getRestoreFault(source)).toBe('newerRelease');
});

test.each([
  [0, false],
  [1234, false],
  [3 * PAGE_BYTE_COUNT - 1, false],
  [3 * PAGE_BYTE_COUNT, true],
])('isValidBackupSize(%d) is %s', (byteCount, expected) => {
  expect(isValidBackupSize(byteCount)).toBe(expected);
});
