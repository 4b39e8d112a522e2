import { and, eq } from 'drizzle-orm';
import { getDueRange, selectDueOccurrences } from '../domain/schedules/dueOccurrences';
import { splitLocalDateTime, type LocalDateTime } from '../domain/schedules/localDateTime';
import {
  listNextOccurrences,
  listOccurrences,
  omitStoppedSchedules,
  toOccurrenceId,
  type Occurrence,
  type OccurrenceKey,
} from '../domain/schedules/occurrences';
import type { DateRange, LocalDate } from '../domain/time/localDate';
import type { Timestamp } from '../domain/time/timestamp';
import type { Database } from './database';
import { readFutureRecords, readScheduleRecords } from './scheduleRecordsRepository';
import { skippedOccurrences } from './schema/schedules';

export function listOccurrencesInRange(
  database: Database,
  range: DateRange,
  today: LocalDate,
): Occurrence[] {
  return listOccurrences(readScheduleRecords(database, range), range, today);
}

/** Lists the first `limit` open occurrences from `today` on. */
export function listOpenOccurrences(
  database: Database,
  today: LocalDate,
  limit: number,
): Occurrence[] {
  return listNextOccurrences(readFutureRecords(database, today), today, limit);
}

export function findOccurrence(
  database: Database,
  scheduleId: string,
  scheduledFor: LocalDateTime,
  today: LocalDate,
): Occurrence | null {
  const { localDate } = splitLocalDateTime(scheduledFor);
  const occurrences = listOccurrencesInRange(database, { from: localDate, to: localDate }, today);
  const id = toOccurrenceId({ scheduleId, scheduledFor });
  return occurrences.find((occurrence) => toOccurrenceId(occurrence) === id) ?? null;
}

/** Lists what is due or overdue at `now`. */
export function listDueOccurrences(database: Database, now: Timestamp): Occurrence[] {
  const range = getDueRange(now.localDate);
  const records = omitStoppedSchedules(readScheduleRecords(database, range));
  return selectDueOccurrences(listOccurrences(records, range, now.localDate), now);
}

export function skipOccurrence(
  database: Database,
  { scheduleId, scheduledFor }: OccurrenceKey,
): void {
  database
    .insert(skippedOccurrences)
    .values({ scheduleId, scheduledFor })
    .onConflictDoNothing()
    .run();
}

export function unskipOccurrence(
  database: Database,
  { scheduleId, scheduledFor }: OccurrenceKey,
): void {
  database
    .delete(skippedOccurrences)
    .where(
      and(
        eq(skippedOccurrences.scheduleId, scheduleId),
        eq(skippedOccurrences.scheduledFor, scheduledFor),
      ),
    )
    .run();
}
