import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { nativeDocuments } from './nativeDocuments';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createCachedFile(directoryName, content) {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  const file = new File(directory, 'random-name');
  file.write(content);
  return file;
}

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

afterEach(() => nativeDocuments.deleteTemporaryFiles());

test('a cancelled pick gives null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await nativeDocuments.pickDocument()).toBeNull();
});

test('a picked file has its own name and size, and invalid UTF-8 does not fail its text', async () => {
  const { uri } = createCachedFile('DocumentPicker', Uint8Array.of(0x6b, 0x67, 0xe9, 0x21));
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ name: 'weights.csv', uri }] });
  const document = await nativeDocuments.pickDocument();
  expect(document).toMatchObject({ name: 'weights.csv', byteCount: 4 });
  expect(await document.readText()).toBe('kg\ufffd!');
});

test('sharing text again under one name replaces the content', async () => {
  await nativeDocuments.shareText('weights.csv', 'the longer first text');
  await nativeDocuments.shareText('weights.csv', 'second');
  expect([getSharedFile().name, await getSharedFile().text()]).toEqual(['weights.csv', 'second']);
});

test('a generated file is moved to its readable name', async () => {
  const { uri } = createCachedFile('Print', 'pdf');
  await nativeDocuments.shareFile('Ampoule report.pdf', uri);
  expect([getSharedFile().name, await getSharedFile().text()]).toEqual([
    'Ampoule report.pdf',
    'pdf',
  ]);
  expect(new File(uri).exists).toBe(false);
});

test('the sweep deletes picked, printed and shared files', async () => {
  await nativeDocuments.shareText('weights.csv', 'date,kg');
  const files = [
    createCachedFile('DocumentPicker', 'a'),
    createCachedFile('Print', 'b'),
    getSharedFile(),
  ];
  nativeDocuments.deleteTemporaryFiles();
  expect(files.filter((file) => file.exists)).toEqual([]);
});
