import { encodeJpeg } from '../../../src/platform/photos/encodeJpeg';
import { expoPhotoCipher } from '../../../src/platform/photos/expoPhotoCipher';
import { expoSystemPicker } from '../../../src/platform/photos/expoSystemPicker';
import type { CoreServices } from '../../../src/services/coreServices';
import type { ImageCache, SystemPicker } from '../../../src/services/photos/photoAdapters';
import { createPhotoPicker } from '../../../src/services/photos/photoPicker';
import type { PhotoServices } from '../../../src/services/photos/photoServices';
import { createPhotoStore, toJpegDataUri } from '../../../src/services/photos/photoStore';
import { conditionsStore } from '../../standIns/conditions';
import { browserPhotoFiles } from './browserPhotoFiles';
import { drawSamplePhoto } from './drawSamplePhoto';

/** The library is the browser's file chooser. The camera returns a drawing at once. */
const systemPicker: SystemPicker = {
  async pickImage(source) {
    if (source === 'library') return expoSystemPicker.pickImage(source);
    if (conditionsStore.getState().isPermissionDenied) return { status: 'denied' };
    return {
      status: 'picked',
      uri: toJpegDataUri(drawSamplePhoto({ pose: 'front', girth: 0.1, sceneIndex: 1 })),
    };
  },
  takePendingUri: async () => null,
};

/** A browser holds picked images as object URLs, which end with the page. */
const cache: ImageCache = {
  deleteFile: (uri) => URL.revokeObjectURL(uri),
  clear: async () => undefined,
};

export async function createPreviewPhotoServices(core: CoreServices): Promise<PhotoServices> {
  const shared = { cache, secretStorage: core.secretStorage };
  return {
    photoPicker: createPhotoPicker({ ...shared, systemPicker, encodeJpeg }),
    photoStore: createPhotoStore({ ...shared, files: browserPhotoFiles, cipher: expoPhotoCipher }),
  };
}
