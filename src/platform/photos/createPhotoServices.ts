import { createPhotoPicker } from '../../services/photos/photoPicker';
import type { PhotoServices } from '../../services/photos/photoServices';
import { createPhotoStore } from '../../services/photos/photoStore';
import { keychainStorage } from '../keychainStorage';
import { encodeJpeg } from './encodeJpeg';
import { expoImageCache } from './expoImageCache';
import { expoPhotoCipher } from './expoPhotoCipher';
import { expoPhotoFiles } from './expoPhotoFiles';
import { expoSystemPicker } from './expoSystemPicker';

export function createPhotoServices(): PhotoServices {
  const shared = { cache: expoImageCache, secretStorage: keychainStorage };
  return {
    photoPicker: createPhotoPicker({ ...shared, systemPicker: expoSystemPicker, encodeJpeg }),
    photoStore: createPhotoStore({ ...shared, files: expoPhotoFiles, cipher: expoPhotoCipher }),
  };
}
