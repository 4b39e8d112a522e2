import { and, between, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { computeAdherence, type Adherence } from '../domain/schedules/adherence';
import {
  getDueRange,
  matchOccurrence,
  selectDueOccurrences,
} from '../domain/schedules/dueOccurrences';
import { splitLocalDateTime, type LocalDateTime } from '../domain/schedules/localDateTime';
import {
  listNextOccurrences,
  listOccurrences,
  omitStoppedSchedules,
  toOccurrenceId,
  type Occurrence,
  type OccurrenceKey,
  type ScheduleRecords,
} from '../domain/schedules/occurrences';
import { MAX_LOCAL_DATE } from '../domain/schedules/scheduleRule';
import type { DateRange, LocalDate } from '../domain/time/localDate';
import type { Timestamp } from '../domain/time/timestamp';
import type { Database } from './database';
import { listSchedules, listScheduleVersions } from './schedulesRepository';
import { injections } from './schema/doses';
import { skippedOccurrences } from './schema/schedules';

/** Reads the rows that decide the occurrences in `range`, of one product or of all. */
function readScheduleRecords(
  database: Database,
  range: DateRange,
  productId?: string,
): ScheduleRecords {
  const versions = listScheduleVersions(database, range).filter(
    (version) => productId === undefined || version.productId === productId,
  );
  const scheduleIds = [...new Set(versions.map(({ scheduleId }) => scheduleId))];
  const isInScope = (table: typeof injections | typeof skippedOccurrences): SQL | undefined =>
    and(
      inArray(table.scheduleId, scheduleIds),
      between(table.scheduledFor, range.from, `${range.to}T23:59`),
    );
  const links = database
    .select({
      id: injections.id,
      // isInScope excludes null in both columns.
      scheduleId: sql<string>`${injections.scheduleId}`,
      scheduledFor: sql<string>`${injections.scheduledFor}`,
    })
    .from(injections)
    .where(isInScope(injections))
    .all();
  const skips = database
    .select()
    .from(skippedOccurrences)
    .where(isInScope(skippedOccurrences))
    .all();
  return {
    versions,
    injectionIdsByOccurrenceId: new Map(links.map((link) => [toOccurrenceId(link), link.id])),
    skippedOccurrenceIds: new Set(skips.map(toOccurrenceId)),
  };
}

/** Reads the rows that decide which doses are asked for from `today` on. */
export function readFutureRecords(
  database: Database,
  today: LocalDate,
  productId?: string,
): ScheduleRecords {
  const records = readScheduleRecords(database, { from: today, to: MAX_LOCAL_DATE }, productId);
  return omitStoppedSchedules(records, listSchedules(database));
}

export function listOccurrencesInRange(
  database: Database,
  range: DateRange,
  today: LocalDate,
  productId?: string,
): Occurrence[] {
  return listOccurrences(readScheduleRecords(database, range, productId), range, today);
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

/** Returns the open occurrence that a dose of `productId` at `timestamp` fulfils. */
export function findOpenOccurrence(
  database: Database,
  productId: string,
  timestamp: Timestamp,
): Occurrence | null {
  const { localDate } = timestamp;
  const occurrences = listOccurrencesInRange(
    database,
    getDueRange(localDate),
    localDate,
    productId,
  );
  return matchOccurrence(occurrences, timestamp);
}

/** Lists what is due or overdue at `now`. */
export function listDueOccurrences(database: Database, now: Timestamp): Occurrence[] {
  const range = getDueRange(now.localDate);
  const records = omitStoppedSchedules(
    readScheduleRecords(database, range),
    listSchedules(database),
  );
  return selectDueOccurrences(listOccurrences(records, range, now.localDate), now);
}

export function getAdherence(database: Database, range: DateRange, today: LocalDate): Adherence {
  return computeAdherence(listOccurrencesInRange(database, range, today));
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
