import type { Database } from '../../database/database';
import { listReferencedFileNames } from '../../database/photosRepository';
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

async function listOrphanedFileNames(
  photoStore: PhotoStore,
  database: Database,
): Promise<string[]> {
  const storedFileNames = await photoStore.listFileNames();
  if (storedFileNames.length === 0) return [];
  const referencedFileNames = new Set(listReferencedFileNames(database));
  return storedFileNames.filter((fileName) => !referencedFileNames.has(fileName));
}

/**
 * Deletes the photos that no record names, such as those of a save that a crash interrupted. A save
 * or a restore writes its files before its records, so this must end before either can start. It
 * never rejects, and deletes nothing when the files or the records cannot be listed.
 */
export async function deleteOrphanedPhotos(
  photoStore: PhotoStore,
  database: Database,
): Promise<void> {
  const fileNames = await listOrphanedFileNames(photoStore, database).catch(() => []);
  for (const fileName of fileNames) await discardPhoto(photoStore, fileName);
}
