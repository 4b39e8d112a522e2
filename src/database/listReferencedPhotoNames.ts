import { isNotNull } from 'drizzle-orm';
import type { Database } from './database';
import { meals } from './schema/food';
import { progressPhotos } from './schema/photos';

/** Lists the file name of every photo that a record refers to. */
export function listReferencedPhotoNames(database: Database): string[] {
  return database
    .select({ fileName: meals.photoFileName })
    .from(meals)
    .where(isNotNull(meals.photoFileName))
    .union(database.select({ fileName: progressPhotos.fileName }).from(progressPhotos))
    .all()
    .map(({ fileName }) => String(fileName));
}
