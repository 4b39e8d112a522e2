import { sql } from 'drizzle-orm';
import type { DailySeries } from '../domain/charts/dailySeries';
import type { DateRange } from '../domain/time/localDate';
import type { Database } from './database';
import { isInRange } from './records';
import { activityDays } from './schema/activity';
import { progressPhotos, type ProgressPhoto } from './schema/photos';
import { selectDailySeries } from './selectDailySeries';

/** Has a value only for the days with a workout. */
export function getWorkoutMinutesSeries(database: Database, range: DateRange): DailySeries {
  const minutes = sql`(select sum(workout.value ->> 'minutes') from json_each(${activityDays.workouts}) workout)`;
  return selectDailySeries(database, activityDays, minutes, isInRange(activityDays, range));
}

/** Oldest first. */
export function listPhotosInRange(database: Database, range: DateRange): ProgressPhoto[] {
  return database
    .select()
    .from(progressPhotos)
    .where(isInRange(progressPhotos, range))
    .orderBy(progressPhotos.localDate, progressPhotos.at)
    .all();
}
