import { eq, sql } from 'drizzle-orm';
import type { DateRange, LocalDate } from '../domain/time/localDate';
import type { Database } from './database';
import { deleteRecord, findRecord, isInRange, upsertRecord } from './records';
import { waterLogs, type WaterLog } from './schema/food';

interface DailyWater {
  localDate: LocalDate;
  ml: number;
}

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

/** Oldest first. A day without drinks has no row. */
export function listDailyWater(database: Database, range: DateRange): DailyWater[] {
  return database
    .select({ localDate: waterLogs.localDate, ml: sql<number>`sum(${waterLogs.ml})` })
    .from(waterLogs)
    .where(isInRange(waterLogs, range))
    .groupBy(waterLogs.localDate)
    .orderBy(waterLogs.localDate)
    .all();
}
