import { and, desc, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import {
  findNearestWeight,
  getWeightSearchRange,
  type NearestWeight,
} from '../domain/photos/nearestWeight';
import type { Pose } from '../domain/photos/progressPhoto';
import { getMetricSeries } from './bodyMetricsRepository';
import type { Database } from './database';
import { deleteRecord, findRecord, upsertRecord } from './records';
import { meals } from './schema/food';
import { progressPhotos, type ProgressPhoto } from './schema/photos';

export interface WeighedPhoto extends ProgressPhoto {
  weight: NearestWeight | null;
}

interface ViewedPhoto extends WeighedPhoto {
  olderId: string | null;
  newerId: string | null;
  /** The photo to compare it with by default. Null for the only photo. */
  counterpartId: string | null;
}

/** Backdated photos often share one minute, so the id completes the order. */
const ORDER_COLUMNS = [progressPhotos.localDate, progressPhotos.at, progressPhotos.id];
const OLDEST_FIRST = ORDER_COLUMNS.map((column) => sql`${column}`);
const NEWEST_FIRST = ORDER_COLUMNS.map((column) => desc(column));

/** A null `pose` matches every photo. */
function hasPose(pose: Pose | null): SQL | undefined {
  return pose === null ? undefined : eq(progressPhotos.pose, pose);
}

function findFirstId(database: Database, filter: SQL | undefined, order: SQL[]): string | null {
  const query = database.select({ id: progressPhotos.id }).from(progressPhotos).where(filter);
  return (
    query
      .orderBy(...order)
      .limit(1)
      .get()?.id ?? null
  );
}

export function findPhoto(database: Database, id: string): ProgressPhoto | null {
  return findRecord(database, progressPhotos, id);
}

export function savePhoto(database: Database, photo: ProgressPhoto): void {
  upsertRecord(database, progressPhotos, photo);
}

export function deletePhoto(database: Database, id: string): void {
  deleteRecord(database, progressPhotos, id);
}

/** Newest first. */
export function listPhotos(database: Database, limit: number, pose: Pose | null): ProgressPhoto[] {
  return database
    .select()
    .from(progressPhotos)
    .where(hasPose(pose))
    .orderBy(...NEWEST_FIRST)
    .limit(limit)
    .all();
}

/** The oldest other photo in the same pose, or else in any pose. The oldest pairs with the newest. */
export function findCounterpartId(database: Database, photo: ProgressPhoto): string | null {
  for (const filter of [hasPose(photo.pose), undefined]) {
    const oldestId = findFirstId(database, filter, OLDEST_FIRST);
    const id = oldestId === photo.id ? findFirstId(database, filter, NEWEST_FIRST) : oldestId;
    if (id !== photo.id) return id;
  }
  return null;
}

function addWeight(database: Database, photo: ProgressPhoto): WeighedPhoto {
  const weights = getMetricSeries(database, 'weight', getWeightSearchRange(photo.localDate));
  return { ...photo, weight: findNearestWeight(weights, photo.localDate) };
}

/** The photo with its neighbors among the photos of `pose`. */
export function findViewedPhoto(
  database: Database,
  id: string,
  pose: Pose | null,
): ViewedPhoto | null {
  const photo = findPhoto(database, id);
  if (photo === null) return null;
  const sortKey = sql`(${sql.join(ORDER_COLUMNS, sql`, `)})`;
  const ownKey = sql`(${photo.localDate}, ${photo.at}, ${photo.id})`;
  return {
    ...addWeight(database, photo),
    olderId: findFirstId(database, and(hasPose(pose), sql`${sortKey} < ${ownKey}`), NEWEST_FIRST),
    newerId: findFirstId(database, and(hasPose(pose), sql`${sortKey} > ${ownKey}`), OLDEST_FIRST),
    counterpartId: findCounterpartId(database, photo),
  };
}

/** Oldest first. */
export function listWeighedPhotos(database: Database, ids: string[]): WeighedPhoto[] {
  return database
    .select()
    .from(progressPhotos)
    .where(inArray(progressPhotos.id, ids))
    .orderBy(...OLDEST_FIRST)
    .all()
    .map((photo) => addWeight(database, photo));
}

/** The file name of every photo that a progress record or a meal uses. */
export function listReferencedFileNames(database: Database): string[] {
  return database
    .select({ fileName: sql<string>`${meals.photoFileName}` })
    .from(meals)
    .where(isNotNull(meals.photoFileName))
    .unionAll(database.select({ fileName: progressPhotos.fileName }).from(progressPhotos))
    .all()
    .map(({ fileName }) => fileName);
}
