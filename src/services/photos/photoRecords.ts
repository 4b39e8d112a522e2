import type { PickedPhoto } from './photoPicker';
import type { PhotoStore } from './photoStore';

/** For a photo whose record is gone. It never rejects: the next launch deletes what remains. */
export async function discardPhoto(photoStore: PhotoStore, fileName: string): Promise<void> {
  await photoStore.deletePhoto(fileName).catch(() => undefined);
}

/** Writes `photo`, then its record. If `writeRecord` throws, the files are removed again. */
export async function savePhotoWithRecord(
  photoStore: PhotoStore,
  fileName: string,
  photo: PickedPhoto,
  writeRecord: () => void,
): Promise<void> {
  await photoStore.writePhoto(fileName, photo);
  try {
    writeRecord();
  } catch (error) {
    await discardPhoto(photoStore, fileName);
    throw error;
  }
}

/** Deletes the photos that no record names, such as those of a save that a crash interrupted. */
export async function deleteOrphanedPhotos(
  photoStore: PhotoStore,
  listReferencedFileNames: () => string[],
): Promise<void> {
  const storedFileNames = await photoStore.listFileNames();
  if (storedFileNames.length === 0) return;
  const referencedFileNames = new Set(listReferencedFileNames());
  for (const fileName of storedFileNames) {
    if (!referencedFileNames.has(fileName)) await discardPhoto(photoStore, fileName);
  }
}
