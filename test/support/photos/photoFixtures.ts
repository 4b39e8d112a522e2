import type { Database } from '../../../src/database/database';
import { savePhoto } from '../../../src/database/photosRepository';
import type { ProgressPhoto } from '../../../src/database/schema/photos';
import type { Pose } from '../../../src/domain/photos/progressPhoto';
import type { LocalDate } from '../../../src/domain/time/localDate';
import type { PickedPhoto } from '../../../src/services/photos/photoPicker';
import { parseTimestamp } from '../trendsFixtures';

export const SAMPLE_PHOTO: PickedPhoto = {
  full: Buffer.from('pixels of the full photo').toString('base64'),
  thumbnail: Buffer.from('pixels of the thumbnail').toString('base64'),
};

/** Writes the record alone. Its file name is `id`. */
export function seedPhotoRecord(
  database: Database,
  id: string,
  localDate: LocalDate,
  pose: Pose | null = null,
): ProgressPhoto {
  const photo = { id, ...parseTimestamp(localDate), pose, fileName: id };
  savePhoto(database, photo);
  return photo;
}
