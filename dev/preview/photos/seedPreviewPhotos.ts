import type { Journal } from '../../../src/database/journal';
import { savePhoto } from '../../../src/database/photosRepository';
import { POSES } from '../../../src/domain/photos/progressPhoto';
import { addDays } from '../../../src/domain/time/localDate';
import { createTimestamp } from '../../../src/domain/time/timestamp';
import { savePhotoWithRecord } from '../../../src/services/photos/photoRecords';
import type { Services } from '../../../src/services/services';
import { readTimestamp } from '../../../src/stores/timeStore';
import { drawSamplePhoto } from './drawSamplePhoto';

const SESSION_DAYS_AGO = [2, 30, 58, 86];
const WIDEST_DAYS_AGO = 90;

/** Adds a photo in each pose, every four weeks, within the last `dayCount` days. */
export async function seedPreviewPhotos(
  { clock, photoStore }: Services,
  journal: Journal,
  dayCount: number,
): Promise<void> {
  const today = readTimestamp(clock).localDate;
  for (const [sceneIndex, daysAgo] of SESSION_DAYS_AGO.entries()) {
    if (daysAgo >= dayCount) return;
    for (const [poseIndex, pose] of POSES.entries()) {
      const id = `demo-photo-${daysAgo}-${pose}`;
      const localTime = `07:3${POSES.length - poseIndex}`;
      const timestamp = createTimestamp(addDays(today, -daysAgo), localTime, clock.getTimeZone());
      const base64 = drawSamplePhoto({ pose, girth: daysAgo / WIDEST_DAYS_AGO, sceneIndex });
      await savePhotoWithRecord(photoStore, id, { full: base64, thumbnail: base64 }, () =>
        journal.write((database) => savePhoto(database, { id, ...timestamp, pose, fileName: id })),
      );
    }
  }
}
