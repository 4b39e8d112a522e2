import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { ImageCache } from '../../services/photos/photoAdapters';

const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];
/** On iOS, expo-image-picker can write a pick to the root of the cache. */
const IMAGE_FILE_PATTERN = /\.(jpe?g|png|heic|heif|avif|webp|gif|bmp|tiff?)$/i;

function holdsImages(entry: Directory | File): boolean {
  return entry instanceof Directory
    ? CACHE_DIRECTORY_NAMES.includes(entry.name)
    : IMAGE_FILE_PATTERN.test(entry.name);
}

export const expoImageCache: ImageCache = {
  deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
  async clear() {
    for (const entry of Paths.cache.list().filter(holdsImages)) entry.delete();
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
