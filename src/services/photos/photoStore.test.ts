import { createTestCoreServices } from '../../../test/support/createTestCoreServices';
import { createTestPhotoServices } from '../../../test/support/photos/createTestPhotoServices';
import { SAMPLE_PHOTO } from '../../../test/support/photos/photoFixtures';
import { PHOTO_KEY_NAME, toJpegDataUri } from './photoStore';

const SAMPLE_URI = toJpegDataUri(SAMPLE_PHOTO.full);

let core, photoStore, photoFiles, cachedImageUris;
beforeEach(() => {
  core = createTestCoreServices();
  ({ photoStore, photoFiles, cachedImageUris } = createTestPhotoServices(core));
});

function readAfterRelaunch(fileName) {
  return createTestPhotoServices(core).photoStore.readDataUri(fileName, 'full');
}

test('a photo can be read after a relaunch', async () => {
  await photoStore.writePhoto('a', SAMPLE_PHOTO);
  expect(await readAfterRelaunch('a')).toBe(SAMPLE_URI);
});

test.each(['a.full', 'a.thumbnail'])('the file %s holds no plaintext', async (name) => {
  await photoStore.writePhoto('a', SAMPLE_PHOTO);
  expect(Buffer.from(await photoFiles.readFile(name)).includes('pixels')).toBe(false);
});

test('the bytes of a photo move to a store with another key', async () => {
  const otherStore = createTestPhotoServices(createTestCoreServices()).photoStore;
  await photoStore.writePhoto('a', SAMPLE_PHOTO);
  await otherStore.writePhoto('a', await photoStore.readPhoto('a'));
  expect(await otherStore.readDataUri('a', 'full')).toBe(SAMPLE_URI);
});

test('two concurrent first writes share one key', async () => {
  await Promise.all(['a', 'b'].map((fileName) => photoStore.writePhoto(fileName, SAMPLE_PHOTO)));
  expect([await readAfterRelaunch('a'), await readAfterRelaunch('b')]).toEqual([
    SAMPLE_URI,
    SAMPLE_URI,
  ]);
});

test('a failed read of the key does not replace the key', async () => {
  await photoStore.writePhoto('a', SAMPLE_PHOTO);
  const relaunchedStore = createTestPhotoServices(core).photoStore;
  jest.spyOn(core.secretStorage, 'getItem').mockRejectedValueOnce(new Error('Keychain is locked'));
  await expect(relaunchedStore.writePhoto('b', SAMPLE_PHOTO)).rejects.toThrow('Keychain is locked');
  expect(await relaunchedStore.readDataUri('a', 'full')).toBe(SAMPLE_URI);
});

test('a missing photo reads as null', async () => {
  expect(await photoStore.readPhoto('a')).toBeNull();
});

test('a damaged file fails authentication', async () => {
  await photoStore.writePhoto('a', SAMPLE_PHOTO);
  const sealed = await photoFiles.readFile('a.full');
  sealed[20] ^= 1;
  await photoFiles.writeFile('a.full', sealed);
  await expect(photoStore.readPhoto('a')).rejects.toThrow('unable to authenticate');
});

test('a failed thumbnail write removes the full photo', async () => {
  const { writeFile } = photoFiles;
  jest
    .spyOn(photoFiles, 'writeFile')
    .mockImplementationOnce(writeFile)
    .mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(photoStore.writePhoto('a', SAMPLE_PHOTO)).rejects.toThrow('ENOSPC');
  expect(await photoFiles.listFiles()).toEqual([]);
});

test.each(['../journal', 'a/b', ''])('the file name %j is refused', async (fileName) => {
  await expect(photoStore.writePhoto(fileName, SAMPLE_PHOTO)).rejects.toThrow('does not match');
});

test('a photo is listed once', async () => {
  await photoStore.writePhoto('a', SAMPLE_PHOTO);
  expect(await photoStore.listFileNames()).toEqual(['a']);
});

test('deleteAll leaves no file, key or cached image', async () => {
  await photoStore.writePhoto('a', SAMPLE_PHOTO);
  cachedImageUris.add('file:///cache/leftover.jpg');
  await photoStore.deleteAll();
  expect(await photoFiles.listFiles()).toEqual([]);
  expect(core.secretStorage.items.has(PHOTO_KEY_NAME)).toBe(false);
  expect(cachedImageUris.size).toBe(0);
});

test('a photo written after deleteAll can be read after a relaunch', async () => {
  await photoStore.writePhoto('a', SAMPLE_PHOTO);
  await photoStore.deleteAll();
  await photoStore.writePhoto('b', SAMPLE_PHOTO);
  expect(await readAfterRelaunch('b')).toBe(SAMPLE_URI);
});
