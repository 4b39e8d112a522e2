import {
  MAX_EDGE_BY_PURPOSE,
  PHOTO_PURPOSES,
  THUMBNAIL_MAX_EDGE,
  type PhotoPurpose,
} from '../../domain/photos/photoSizes';
import type { KeyValueStorage } from '../coreServices';
import type { ImageCache, JpegEncoder, PhotoSource, SystemPicker } from './photoAdapters';
import type { Photo } from './photoStore';

const PURPOSE_KEY_NAME = 'photoPickPurpose';

/** Base64 JPEGs that exist only in memory and carry no metadata. */
export interface PickedPhoto extends Photo<string> {
  /** The original's EXIF `DateTimeOriginal`, where it had one. */
  exifDateTime?: string;
}

export type PickOutcome =
  { status: 'picked'; photo: PickedPhoto } | { status: 'cancelled' | 'denied' };

export interface PhotoPicker {
  /** `purpose` sets the photo's size. Rejects when the picker or the image fails to open. */
  pickPhoto(source: PhotoSource, purpose: PhotoPurpose): Promise<PickOutcome>;
  /**
   * Runs at launch. Completes a pick that Android interrupted and resolves to its purpose, or to
   * null when there is none. Either way, it clears the cache.
   */
  recoverPick(): Promise<PhotoPurpose | null>;
  /** Gives the photo that `recoverPick` completed for `purpose`, once. */
  takeRecoveredPhoto(purpose: PhotoPurpose): PickedPhoto | null;
}

interface PhotoPickerDependencies {
  systemPicker: SystemPicker;
  encodeJpeg: JpegEncoder;
  cache: ImageCache;
  secretStorage: KeyValueStorage;
}

export function createPhotoPicker(dependencies: PhotoPickerDependencies): PhotoPicker {
  const { systemPicker, encodeJpeg, cache, secretStorage } = dependencies;
  const recoveredPhotos = new Map<PhotoPurpose, PickedPhoto>();

  async function encodePhoto(uri: string, purpose: PhotoPurpose): Promise<PickedPhoto> {
    const plaintextUris = [uri];
    try {
      const full = await encodeJpeg(uri, MAX_EDGE_BY_PURPOSE[purpose]);
      plaintextUris.push(full.uri);
      const thumbnail = await encodeJpeg(full.uri, THUMBNAIL_MAX_EDGE);
      plaintextUris.push(thumbnail.uri);
      return { full: full.base64, thumbnail: thumbnail.base64 };
    } finally {
      for (const plaintextUri of plaintextUris) cache.deleteFile(plaintextUri);
    }
  }

  return {
    async pickPhoto(source, purpose) {
      await secretStorage.setItem(PURPOSE_KEY_NAME, purpose);
      try {
        const pick = await systemPicker.pickImage(source);
        if (pick.status !== 'picked') return pick;
        const photo = await encodePhoto(pick.uri, purpose);
        return { status: 'picked', photo: { ...photo, exifDateTime: pick.exifDateTime } };
      } finally {
        await secretStorage.removeItem(PURPOSE_KEY_NAME);
      }
    },
    async recoverPick() {
      try {
        const uri = await systemPicker.takePendingUri();
        if (uri === null) return null;
        const storedPurpose = await secretStorage.getItem(PURPOSE_KEY_NAME);
        const purpose = PHOTO_PURPOSES.find((candidate) => candidate === storedPurpose);
        if (purpose === undefined) return null;
        recoveredPhotos.set(purpose, await encodePhoto(uri, purpose));
        return purpose;
      } finally {
        await cache.clear();
        await secretStorage.removeItem(PURPOSE_KEY_NAME);
      }
    },
    takeRecoveredPhoto(purpose) {
      const photo = recoveredPhotos.get(purpose) ?? null;
      recoveredPhotos.delete(purpose);
      return photo;
    },
  };
}
