import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Workout } from '../../domain/activity/activityDays';

/** A cache of the phone's health store, one row per day. */
export const activityDays = sqliteTable('activityDays', {
  localDate: text().primaryKey(),
  steps: integer(),
  activeKcal: real(),
  workouts: text({ mode: 'json' }).$type<Workout[]>().notNull(),
});

export type ActivityDay = typeof activityDays.$inferSelect;
