import { eq, sum } from 'drizzle-orm';
import type { LocalDate } from '../domain/time/localDate';
import type { Database } from './database';
import { deleteRecord, findRecord, upsertRecord } from './records';
import { waterLogs, type WaterLog } from './schema/food';
import { defineDailySeries } from './selectDailySeries';

export function findWaterLog(database: Database, id: string): WaterLog | null {
  return findRecord(database, waterLogs, id);
}

export function saveWaterLog(database: Database, waterLog: WaterLog): void {
  upsertRecord(database, waterLogs, waterLog);
}

export function deleteWaterLog(database: Database, id: string): void {
  deleteRecord(database, waterLogs, id);
}

export function hasWaterLogs(database: Database): boolean {
  return database.select({ id: waterLogs.id }).from(waterLogs).limit(1).get() !== undefined;
}

/** Oldest first. */
export function listWaterLogsOnDate(database: Database, localDate: LocalDate): WaterLog[] {
  return database
    .select()
    .from(waterLogs)
    .where(eq(waterLogs.localDate, localDate))
    .orderBy(waterLogs.at)
    .all();
}

/** Daily totals in ml. A day without drinks has no point. */
export const getWaterSeries = defineDailySeries(waterLogs, sum(waterLogs.ml));
