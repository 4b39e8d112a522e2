import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseSync } from 'expo-sqlite';
import { CipherInactiveError } from '../services/databaseFiles';
import { sqlcipherFiles } from './sqlcipherFiles';

// expo-sqlite reports <documents>/SQLite as a path without a scheme, on both platforms.
jest.mock('expo-sqlite', () => {
  const documentUri = jest.requireActual('expo-file-system').Paths.document.uri;
  return {
    defaultDatabaseDirectory: `${new URL(documentUri).pathname.replace(/\/$/, '')}/SQLite`,
    openDatabaseSync: jest.fn(),
  };
});

const HEX_KEY = 'ab'.repeat(32);
const directory = new Directory(Paths.document, 'SQLite');

function mockDatabase(getRows = () => [['value']]) {
  const finalizeSync = jest.fn();
  const database = {
    finalizeSync,
    closeSync: jest.fn(),
    prepareSync: jest.fn((sql) => ({
      executeForRawResultSync: () => ({ getAllSync: () => getRows(sql) }),
      getColumnNamesSync: () => ['name'],
      finalizeSync,
    })),
  };
  jest.mocked(openDatabaseSync).mockReturnValue(database);
  return database;
}

function createFiles(...fileNames) {
  directory.create({ idempotent: true });
  for (const fileName of fileNames) new File(directory, fileName).create();
}

function listFileNames() {
  return directory.list().map(({ name }) => name);
}

afterEach(() => {
  if (directory.exists) directory.delete();
});

test('the raw key is the first statement of a new connection', () => {
  const database = mockDatabase();
  sqlcipherFiles.open('journal.db', HEX_KEY);
  expect(openDatabaseSync).toHaveBeenLastCalledWith('journal.db', { useNewConnection: true });
  expect(database.prepareSync).toHaveBeenNthCalledWith(1, `PRAGMA key = "x'${HEX_KEY}'"`);
});

test('a passphrase is quoted', () => {
  const database = mockDatabase();
  sqlcipherFiles.openWithPassphrase('backup.db', "it's mine");
  expect(database.prepareSync).toHaveBeenNthCalledWith(1, "PRAGMA key = 'it''s mine'");
});

test.each(['cipher_version', 'cipher_provider'])('an empty %s closes and refuses', (pragma) => {
  const database = mockDatabase((sql) => (sql === `PRAGMA ${pragma}` ? [] : [['value']]));
  expect(() => sqlcipherFiles.open('journal.db', HEX_KEY)).toThrow(CipherInactiveError);
  expect(database.closeSync).toHaveBeenCalled();
});

test('execute returns the column names and rows', () => {
  mockDatabase();
  const result = sqlcipherFiles.open('journal.db', HEX_KEY).execute('SELECT name', []);
  expect(result).toEqual({ columnNames: ['name'], rows: [['value']] });
});

test('a failed statement is finalized', () => {
  const database = mockDatabase((sql) => {
    if (sql === 'SELECT 1') throw new Error('disk I/O error');
    return [['value']];
  });
  const connection = sqlcipherFiles.open('journal.db', HEX_KEY);
  expect(() => connection.execute('SELECT 1', [])).toThrow('disk I/O error');
  expect(database.finalizeSync).toHaveBeenCalledTimes(database.prepareSync.mock.calls.length);
});

test('exists looks in the directory that expo-sqlite writes to', () => {
  createFiles('journal.db');
  expect(['journal.db', 'staged.db'].map(sqlcipherFiles.exists)).toEqual([true, false]);
});

test('delete removes the side files and nothing else', () => {
  createFiles('journal.db', 'journal.db-wal', 'journal.db-shm', 'staged.db');
  sqlcipherFiles.delete('journal.db');
  expect(listFileNames()).toEqual(['staged.db']);
});

test('rename keeps the file in the directory', () => {
  createFiles('staged.db');
  sqlcipherFiles.rename('staged.db', 'journal.db');
  expect(listFileNames()).toEqual(['journal.db']);
});

test('copyFrom works before any database has created the directory', async () => {
  const pickedFile = new File(Paths.cache, 'picked.ampoule');
  pickedFile.write('content');
  await sqlcipherFiles.copyFrom(pickedFile.uri, 'backup.db');
  expect(await new File(sqlcipherFiles.getUri('backup.db')).text()).toBe('content');
});
