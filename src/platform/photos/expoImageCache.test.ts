import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { expoImageCache } from './expoImageCache';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

function createCacheFile(path) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  return file;
}

test.each([
  ['ImagePicker/1.jpeg', false],
  ['ImageManipulator/2.jpg', false],
  ['3.HEIC', false],
  ['Print/report.pdf', true],
  ['font.ttf', true],
])('after clear, %s exists: %s', async (path, expected) => {
  const file = createCacheFile(path);
  await expoImageCache.clear();
  expect(file.exists).toBe(expected);
});

test('clear empties the disk cache of expo-image', async () => {
  Image.clearDiskCache.mockClear();
  await expoImageCache.clear();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test('deleteFile removes the file at a URI', () => {
  const file = createCacheFile('ImagePicker/4.jpeg');
  expoImageCache.deleteFile(file.uri);
  expect(file.exists).toBe(false);
});
