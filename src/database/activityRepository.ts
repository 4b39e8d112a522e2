import { and, desc, sql } from 'drizzle-orm';
import type { Workout } from '../domain/activity/activityDays';
import type { DailySeries } from '../domain/charts/dailySeries';
import type { DateRange } from '../domain/time/localDate';
import type { Database } from './database';
import { isInRange } from './records';
import { activityDays, type ActivityDay } from './schema/activity';
import { defineDailySeries } from './selectDailySeries';

/** Replaces the cached days. A null total, as after a revoked permission, keeps the cached one. */
export function saveActivityDays(database: Database, days: ActivityDay[]): void {
  if (days.length === 0) return;
  database
    .insert(activityDays)
    .values(days)
    .onConflictDoUpdate({
      target: activityDays.localDate,
      set: {
        steps: sql`coalesce(excluded.steps, steps)`,
        activeKcal: sql`coalesce(excluded.activeKcal, activeKcal)`,
        workouts: sql`excluded.workouts`,
      },
    })
    .run();
}

export function deleteActivityDays(database: Database): void {
  database.delete(activityDays).run();
}

/** Newest first. */
export function listActivityDays(database: Database, limit: number): ActivityDay[] {
  return database
    .select()
    .from(activityDays)
    .orderBy(desc(activityDays.localDate))
    .limit(limit)
    .all();
}

export function findLatestActivityDay(database: Database): ActivityDay | null {
  return listActivityDays(database, 1)[0] ?? null;
}

const SERIES_QUERIES = {
  steps: defineDailySeries(activityDays, sql`${activityDays.steps}`),
  activeKcal: defineDailySeries(activityDays, sql`${activityDays.activeKcal}`),
};

export function getActivitySeries(
  database: Database,
  measure: keyof typeof SERIES_QUERIES,
  range: DateRange,
): DailySeries {
  return SERIES_QUERIES[measure](database, range);
}

export function listWorkouts(database: Database, range: DateRange): Workout[] {
  return database
    .select({ workouts: activityDays.workouts })
    .from(activityDays)
    .where(and(isInRange(activityDays, range), sql`${activityDays.workouts} <> '[]'`))
    .all()
    .flatMap(({ workouts }) => workouts);
}
