import { join } from 'node:path';
import type {
  ImageCache,
  JpegEncoder,
  PhotoFiles,
  SystemPicker,
} from '../../../src/services/photos/photoAdapters';
import { createPhotoPicker } from '../../../src/services/photos/photoPicker';
import type { PhotoServices } from '../../../src/services/photos/photoServices';
import { createPhotoStore } from '../../../src/services/photos/photoStore';
import type { TestCoreServices } from '../createTestCoreServices';
import { nodePhotoCipher } from './nodePhotoCipher';
import { createNodePhotoFiles } from './nodePhotoFiles';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);

interface TestPhotoServices extends PhotoServices {
  /** Picks a new image unless a test mocks another outcome. */
  systemPicker: jest.Mocked<SystemPicker>;
  /** Returns a JPEG signature followed by `4 * maxEdge` bytes that repeat the source URI. */
  encodeJpeg: jest.MockedFunction<JpegEncoder>;
  /** The encrypted files in `<directory>/photos`. */
  photoFiles: PhotoFiles;
  /** The plaintext images that are in the cache now. */
  cachedImageUris: Set<string>;
}

export function createTestPhotoServices(core: TestCoreServices): TestPhotoServices {
  const cachedImageUris = new Set<string>();
  const cache: ImageCache = {
    deleteFile: (uri) => void cachedImageUris.delete(uri),
    clear: async () => cachedImageUris.clear(),
  };

  function createCachedImage(): string {
    const uri = `file:///cache/${core.generateId()}.jpg`;
    cachedImageUris.add(uri);
    return uri;
  }

  const systemPicker: jest.Mocked<SystemPicker> = {
    pickImage: jest.fn(async (_source) => ({
      status: 'picked' as const,
      uri: createCachedImage(),
    })),
    takePendingUri: jest.fn(async () => null),
  };
  const encodeJpeg = jest.fn(async (uri: string, maxEdge: number) => ({
    uri: createCachedImage(),
    base64: Buffer.concat([JPEG_SIGNATURE, Buffer.alloc(4 * maxEdge, uri)]).toString('base64'),
  }));
  const photoFiles = createNodePhotoFiles(join(core.directory, 'photos'));
  const shared = { cache, secretStorage: core.secretStorage };
  return {
    systemPicker,
    encodeJpeg,
    photoFiles,
    cachedImageUris,
    photoPicker: createPhotoPicker({ ...shared, systemPicker, encodeJpeg }),
    photoStore: createPhotoStore({ ...shared, files: photoFiles, cipher: nodePhotoCipher }),
  };
}
