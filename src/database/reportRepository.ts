import { sql, sum } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { DailySeries } from '../domain/charts/dailySeries';
import type { DateRange } from '../domain/time/localDate';
import type { Database } from './database';
import { isInRange } from './records';
import { activityDays } from './schema/activity';
import { meals, waterLogs } from './schema/food';
import { progressPhotos, type ProgressPhoto } from './schema/photos';
import { selectDailySeries } from './selectDailySeries';

export function getNutritionSeries(
  database: Database,
  range: DateRange,
): Record<'kcal' | 'proteinG' | 'carbsG' | 'fatG' | 'waterMl', DailySeries> {
  const sumMeals = (column: SQLiteColumn): DailySeries =>
    selectDailySeries(database, meals, sum(column), isInRange(meals, range));
  return {
    kcal: sumMeals(meals.kcal),
    proteinG: sumMeals(meals.proteinG),
    carbsG: sumMeals(meals.carbsG),
    fatG: sumMeals(meals.fatG),
    waterMl: selectDailySeries(database, waterLogs, sum(waterLogs.ml), isInRange(waterLogs, range)),
  };
}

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
