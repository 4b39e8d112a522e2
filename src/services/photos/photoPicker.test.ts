import { createTestCoreServices } from '../../../test/support/createTestCoreServices';
import { createTestPhotoServices } from '../../../test/support/photos/createTestPhotoServices';

let photoPicker, systemPicker, encodeJpeg, cachedImageUris;
beforeEach(() => {
  const services = createTestPhotoServices(createTestCoreServices());
  ({ photoPicker, systemPicker, encodeJpeg, cachedImageUris } = services);
});

/** The pick never settles, and its image waits as the pending result. */
function interruptPick(purpose) {
  systemPicker.pickImage.mockReturnValueOnce(new Promise(() => undefined));
  systemPicker.takePendingUri.mockResolvedValueOnce('file:///cache/pending.jpg');
  void photoPicker.pickPhoto('camera', purpose);
}

test.each([
  ['progress', [1600, 480]],
  ['meal', [1024, 480]],
])('a %s photo and its thumbnail are re-encoded at %j pixels', async (purpose, expected) => {
  await photoPicker.pickPhoto('library', purpose);
  expect(encodeJpeg.mock.calls.map(([, maxEdge]) => maxEdge)).toEqual(expected);
});

test('a pick leaves no plaintext in the cache', async () => {
  await photoPicker.pickPhoto('camera', 'progress');
  expect(cachedImageUris.size).toBe(0);
});

test('an image that cannot be decoded leaves no plaintext in the cache', async () => {
  encodeJpeg.mockRejectedValueOnce(new Error('Corrupt image'));
  await expect(photoPicker.pickPhoto('library', 'progress')).rejects.toThrow('Corrupt image');
  expect(cachedImageUris.size).toBe(0);
});

test.each(['denied', 'cancelled'])('the outcome %s is passed on', async (status) => {
  systemPicker.pickImage.mockResolvedValueOnce({ status });
  expect(await photoPicker.pickPhoto('camera', 'progress')).toEqual({ status });
});

test('a launch clears what a crash left in the cache', async () => {
  cachedImageUris.add('file:///cache/leftover.jpg');
  await photoPicker.recoverPick();
  expect(cachedImageUris.size).toBe(0);
});

test('an interrupted pick is recovered for its own purpose only', async () => {
  interruptPick('meal');
  expect(await photoPicker.recoverPick()).toBe('meal');
  expect(photoPicker.takeRecoveredPhoto('progress')).toBeNull();
});

test('a recovered photo is given once', async () => {
  interruptPick('progress');
  await photoPicker.recoverPick();
  expect(photoPicker.takeRecoveredPhoto('progress')).not.toBeNull();
  expect(photoPicker.takeRecoveredPhoto('progress')).toBeNull();
});
