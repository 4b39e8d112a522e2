import { and, between, eq, gte, isNull, lte, max, or } from 'drizzle-orm';
import { splitLocalDateTime } from '../domain/schedules/localDateTime';
import type { ScheduleRule, ScheduleVersion } from '../domain/schedules/scheduleRule';
import { addDays, type DateRange, type LocalDate } from '../domain/time/localDate';
import type { Database } from './database';
import { linkUnscheduledDoses } from './scheduleLinksRepository';
import { injections } from './schema/doses';
import { scheduleVersions, skippedOccurrences } from './schema/schedules';

export type Schedule = ScheduleRule &
  Pick<ScheduleVersion, 'scheduleId' | 'productId' | 'isPaused'>;

/** Lists the current version of each schedule, by time of day. */
export function listSchedules(database: Database): ScheduleVersion[] {
  return database
    .select()
    .from(scheduleVersions)
    .where(isNull(scheduleVersions.validTo))
    .orderBy(scheduleVersions.time, scheduleVersions.scheduleId)
    .all();
}

export function findSchedule(database: Database, scheduleId: string): ScheduleVersion | null {
  return listSchedules(database).find((schedule) => schedule.scheduleId === scheduleId) ?? null;
}

/** Lists the versions that are valid on a day of `range`, those of deleted schedules included. */
export function listScheduleVersions(database: Database, range: DateRange): ScheduleVersion[] {
  const { validFrom, validTo } = scheduleVersions;
  return database
    .select()
    .from(scheduleVersions)
    .where(and(or(isNull(validTo), gte(validTo, range.from)), lte(validFrom, range.to)))
    .orderBy(validFrom)
    .all();
}

/**
 * Returns the first day that a change may affect: today, or the day after a dose that is already
 * taken or skipped. Otherwise a change of time would ask for the same day's dose again.
 */
export function getChangeDate(database: Database, scheduleId: string, today: LocalDate): LocalDate {
  const tomorrow = addDays(today, 1);
  const lastTakenTime = database
    .select({ scheduledFor: max(injections.scheduledFor) })
    .from(injections)
    .where(and(eq(injections.scheduleId, scheduleId), gte(injections.scheduledFor, today)))
    .get()?.scheduledFor;
  if (lastTakenTime) return addDays(splitLocalDateTime(lastTakenTime).localDate, 1);
  const skipOfToday = database
    .select()
    .from(skippedOccurrences)
    .where(
      and(
        eq(skippedOccurrences.scheduleId, scheduleId),
        between(skippedOccurrences.scheduledFor, today, tomorrow),
      ),
    )
    .get();
  return skipOfToday ? tomorrow : today;
}

/** Removes the validity of a schedule from `changeDate` on. */
function truncateVersions(database: Database, scheduleId: string, changeDate: LocalDate): void {
  const { validFrom, validTo } = scheduleVersions;
  const isOfSchedule = eq(scheduleVersions.scheduleId, scheduleId);
  database
    .delete(scheduleVersions)
    .where(and(isOfSchedule, gte(validFrom, changeDate)))
    .run();
  database
    .update(scheduleVersions)
    .set({ validTo: addDays(changeDate, -1) })
    .where(and(isOfSchedule, or(isNull(validTo), gte(validTo, changeDate))))
    .run();
}

/** Creates, edits, pauses or resumes `schedules`, each from its `getChangeDate`. */
export function saveSchedules(database: Database, schedules: Schedule[], today: LocalDate): void {
  for (const schedule of schedules) {
    const validFrom = getChangeDate(database, schedule.scheduleId, today);
    truncateVersions(database, schedule.scheduleId, validFrom);
    database
      .insert(scheduleVersions)
      .values({ ...schedule, validFrom, validTo: null })
      .run();
  }
  // A dose that was logged earlier today fulfils the nearest of all the saved times.
  for (const { productId } of schedules) {
    linkUnscheduledDoses(database, productId, { from: today, to: today });
  }
}

export function saveSchedule(database: Database, schedule: Schedule, today: LocalDate): void {
  saveSchedules(database, [schedule], today);
}

/** Ends a schedule. Its past occurrences still count toward adherence. */
export function deleteSchedule(database: Database, scheduleId: string, today: LocalDate): void {
  truncateVersions(database, scheduleId, getChangeDate(database, scheduleId, today));
}

export function deleteProductSchedules(
  database: Database,
  productId: string,
  today: LocalDate,
): void {
  listSchedules(database)
    .filter((schedule) => schedule.productId === productId)
    .forEach(({ scheduleId }) => deleteSchedule(database, scheduleId, today));
}
