import { sql } from 'drizzle-orm';
import type { DateRange } from '../domain/time/localDate';
import type { Database } from './database';
import { deleteRecord, findRecord, isInRange, orderNewestFirst, upsertRecord } from './records';
import { sideEffects, type SideEffect } from './schema/sideEffects';

export function findSideEffect(database: Database, id: string): SideEffect | null {
  return findRecord(database, sideEffects, id);
}

export function saveSideEffect(database: Database, sideEffect: SideEffect): void {
  upsertRecord(database, sideEffects, sideEffect);
}

export function deleteSideEffect(database: Database, id: string): void {
  deleteRecord(database, sideEffects, id);
}

export function listLatestSideEffects(database: Database, limit: number): SideEffect[] {
  return database
    .select()
    .from(sideEffects)
    .orderBy(...orderNewestFirst(sideEffects))
    .limit(limit)
    .all();
}

/** Oldest first. */
export function listSideEffectsInRange(database: Database, range: DateRange): SideEffect[] {
  return database
    .select()
    .from(sideEffects)
    .where(isInRange(sideEffects, range))
    .orderBy(sideEffects.localDate, sideEffects.at)
    .all();
}

/**
 * Returns every symptom ever logged, most recent first. The recursion is a loose index scan: one
 * seek per distinct symptom, where SELECT DISTINCT would visit every row.
 */
export function listLoggedSymptoms(database: Database): string[] {
  return database
    .all<{ name: string }>(
      sql`with recursive names(name) as (
        select min(symptom) from ${sideEffects}
        union all
        select (select min(symptom) from ${sideEffects} where symptom > name)
        from names where name is not null
      )
      select name from names where name is not null
      order by (select max(at) from ${sideEffects} where symptom = name) desc`,
    )
    .map(({ name }) => name);
}
