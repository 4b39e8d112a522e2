import type { KeyValueStorage } from '../coreServices';
import type { ImageCache, PhotoCipher, PhotoFiles } from './photoAdapters';

export const PHOTO_KEY_NAME = 'photoKey';

/** A file name can come from a backup, so it must not be able to leave the photo directory. */
const FILE_NAME_PATTERN = /^[\w-]{1,64}$/;
const VARIANTS = ['full', 'thumbnail'] as const;

export type PhotoVariant = (typeof VARIANTS)[number];

/** The two JPEGs of one photo, as bytes or as base64 text. */
export type Photo<Data extends Uint8Array | string> = Record<PhotoVariant, Data>;

/** Encrypted photos, each with its thumbnail, under the `fileName` that its record holds. */
export interface PhotoStore {
  /** Writes both variants, or neither. */
  writePhoto(fileName: string, photo: Photo<Uint8Array | string>): Promise<void>;
  /** Resolves to null when a file is missing. Rejects when a file cannot be decrypted. */
  readPhoto(fileName: string): Promise<Photo<Uint8Array> | null>;
  /** Like `readPhoto`, for one variant as a `data:` URI. */
  readDataUri(fileName: string, variant: PhotoVariant): Promise<string | null>;
  listFileNames(): Promise<string[]>;
  deletePhoto(fileName: string): Promise<void>;
  /** Deletes every photo, the key and the image caches. */
  deleteAll(): Promise<void>;
}

interface PhotoStoreDependencies {
  files: PhotoFiles;
  cipher: PhotoCipher;
  cache: ImageCache;
  secretStorage: KeyValueStorage;
}

export function toJpegDataUri(base64: string): string {
  return `data:image/jpeg;base64,${base64}`;
}

function getVariantName(fileName: string, variant: PhotoVariant): string {
  if (!FILE_NAME_PATTERN.test(fileName)) {
    throw new Error(`fileName ${JSON.stringify(fileName)} does not match ${FILE_NAME_PATTERN}`);
  }
  return `${fileName}.${variant}`;
}

export function createPhotoStore(dependencies: PhotoStoreDependencies): PhotoStore {
  const { files, cipher, cache, secretStorage } = dependencies;
  // Shared by concurrent calls, so that two first writes cannot generate two keys.
  let keyPromise: Promise<string> | null = null;

  async function loadOrCreateKey(): Promise<string> {
    const storedKey = await secretStorage.getItem(PHOTO_KEY_NAME);
    if (storedKey !== null) return storedKey;
    const hexKey = await cipher.generateHexKey();
    await secretStorage.setItem(PHOTO_KEY_NAME, hexKey);
    return hexKey;
  }

  function getKey(): Promise<string> {
    keyPromise ??= loadOrCreateKey().catch((error: unknown) => {
      keyPromise = null;
      throw error;
    });
    return keyPromise;
  }

  async function readVariant<Data>(
    fileName: string,
    variant: PhotoVariant,
    decrypt: (sealed: Uint8Array, hexKey: string) => Promise<Data>,
  ): Promise<Data | null> {
    const sealed = await files.readFile(getVariantName(fileName, variant));
    return sealed === null ? null : decrypt(sealed, await getKey());
  }

  async function deletePhoto(fileName: string): Promise<void> {
    for (const variant of VARIANTS) await files.deleteFile(getVariantName(fileName, variant));
  }

  return {
    async writePhoto(fileName, photo) {
      const hexKey = await getKey();
      try {
        for (const variant of VARIANTS) {
          const sealed = await cipher.encrypt(photo[variant], hexKey);
          await files.writeFile(getVariantName(fileName, variant), sealed);
        }
      } catch (error) {
        await deletePhoto(fileName);
        throw error;
      }
    },
    async readPhoto(fileName) {
      const full = await readVariant(fileName, 'full', cipher.decryptToBytes);
      const thumbnail = await readVariant(fileName, 'thumbnail', cipher.decryptToBytes);
      return full && thumbnail && { full, thumbnail };
    },
    async readDataUri(fileName, variant) {
      const base64 = await readVariant(fileName, variant, cipher.decryptToBase64);
      return base64 === null ? null : toJpegDataUri(base64);
    },
    async listFileNames() {
      const names = await files.listFiles();
      return [...new Set(names.map((name) => name.replace(/\.\w+$/, '')))];
    },
    deletePhoto,
    async deleteAll() {
      // The key goes first: if a later step fails, the remaining files are already unreadable.
      await secretStorage.removeItem(PHOTO_KEY_NAME);
      keyPromise = null;
      for (const name of await files.listFiles()) await files.deleteFile(name);
      await cache.clear();
    },
  };
}
