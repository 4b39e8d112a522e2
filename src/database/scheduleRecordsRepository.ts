import { and, between, gte, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import {
  omitStoppedSchedules,
  toOccurrenceId,
  type ScheduleRecords,
} from '../domain/schedules/occurrences';
import { MAX_LOCAL_DATE } from '../domain/schedules/scheduleRule';
import type { DateRange, LocalDate } from '../domain/time/localDate';
import type { Database } from './database';
import { prepareOnce } from './prepareOnce';
import { injections } from './schema/doses';
import { scheduleVersions, skippedOccurrences } from './schema/schedules';

const IS_VERSION_IN_RANGE = or(
  isNull(scheduleVersions.validTo),
  gte(scheduleVersions.validTo, sql.placeholder('from')),
);

/** The condition on `scheduleId` lets SQLite use the (scheduleId, scheduledFor) index. */
function isOccurrenceInRange(
  database: Database,
  table: typeof injections | typeof skippedOccurrences,
): SQL | undefined {
  const scheduleIds = database
    .select({ scheduleId: scheduleVersions.scheduleId })
    .from(scheduleVersions)
    .where(IS_VERSION_IN_RANGE);
  return and(
    inArray(table.scheduleId, scheduleIds),
    between(table.scheduledFor, sql.placeholder('from'), sql.placeholder('to')),
  );
}

const getVersionsQuery = prepareOnce((database) =>
  database
    .select()
    .from(scheduleVersions)
    .where(IS_VERSION_IN_RANGE)
    .orderBy(scheduleVersions.validFrom)
    .prepare(),
);

const getLinksQuery = prepareOnce((database) =>
  database
    .select({
      id: injections.id,
      // isOccurrenceInRange excludes null in both columns.
      scheduleId: sql<string>`${injections.scheduleId}`,
      scheduledFor: sql<string>`${injections.scheduledFor}`,
    })
    .from(injections)
    .where(isOccurrenceInRange(database, injections))
    .prepare(),
);

const getSkipsQuery = prepareOnce((database) =>
  database
    .select()
    .from(skippedOccurrences)
    .where(isOccurrenceInRange(database, skippedOccurrences))
    .prepare(),
);

/** Reads the rows that decide the occurrences in `range`, those of deleted schedules included. */
export function readScheduleRecords(database: Database, range: DateRange): ScheduleRecords {
  const bounds = { from: range.from, to: `${range.to}T23:59` };
  const links = getLinksQuery(database).all(bounds);
  return {
    versions: getVersionsQuery(database).all(bounds),
    injectionIdsByOccurrenceId: new Map(links.map((link) => [toOccurrenceId(link), link.id])),
    skippedOccurrenceIds: new Set(getSkipsQuery(database).all(bounds).map(toOccurrenceId)),
  };
}

/** Reads the rows that decide which doses are asked for from `firstDate` on. */
export function readFutureRecords(database: Database, firstDate: LocalDate): ScheduleRecords {
  return omitStoppedSchedules(
    readScheduleRecords(database, { from: firstDate, to: MAX_LOCAL_DATE }),
  );
}
