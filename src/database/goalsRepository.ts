import { DEFAULT_GOALS, type Goals } from '../domain/goals/goals';
import type { Database } from './database';
import { upsertRecord } from './records';
import { goals } from './schema/goals';

const GOALS_ROW_ID = 1;

/** False until onboarding or a restore has finished. */
export function hasGoals(database: Database): boolean {
  return database.select({ id: goals.id }).from(goals).get() !== undefined;
}

export function getGoals(database: Database): Goals {
  return database.select().from(goals).get() ?? DEFAULT_GOALS;
}

export function saveGoals(database: Database, values: Goals): void {
  upsertRecord(database, goals, { ...values, id: GOALS_ROW_ID });
}
