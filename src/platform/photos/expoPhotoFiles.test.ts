import { expoPhotoFiles } from './expoPhotoFiles';

const BYTES = new Uint8Array([1, 2, 3]);

afterEach(async () => {
  for (const name of await expoPhotoFiles.listFiles()) await expoPhotoFiles.deleteFile(name);
});

test('a missing directory lists as empty', async () => {
  expect(await expoPhotoFiles.listFiles()).toEqual([]);
});

test('a written file can be read', async () => {
  await expoPhotoFiles.writeFile('a.full', BYTES);
  expect(await expoPhotoFiles.readFile('a.full')).toEqual(BYTES);
});

test('files are listed by name, not by URI', async () => {
  await expoPhotoFiles.writeFile('a.full', BYTES);
  await expoPhotoFiles.writeFile('a.thumbnail', BYTES);
  expect(await expoPhotoFiles.listFiles()).toEqual(['a.full', 'a.thumbnail']);
});

test('a missing file reads as null', async () => {
  expect(await expoPhotoFiles.readFile('missing.full')).toBeNull();
});

test('deleting a missing file succeeds', async () => {
  await expect(expoPhotoFiles.deleteFile('missing.full')).resolves.toBeUndefined();
});
