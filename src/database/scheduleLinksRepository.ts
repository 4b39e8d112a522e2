import { and, eq, exists, isNull, lte } from 'drizzle-orm';
import { getDueRange, matchOccurrence } from '../domain/schedules/dueOccurrences';
import {
  listOccurrences,
  selectProductRecords,
  type Occurrence,
} from '../domain/schedules/occurrences';
import type { DateRange } from '../domain/time/localDate';
import type { Timestamp } from '../domain/time/timestamp';
import type { Database } from './database';
import { isInRange } from './records';
import { readScheduleRecords } from './scheduleRecordsRepository';
import { injections } from './schema/doses';
import { scheduleVersions } from './schema/schedules';

/** Returns the occurrence that `dose` fulfils. One that is linked to `dose.id` counts as open. */
export function findMatchingOccurrence(
  database: Database,
  dose: Timestamp & { productId: string; id?: string },
): Occurrence | null {
  const range = getDueRange(dose.localDate);
  const records = selectProductRecords(readScheduleRecords(database, range), dose.productId);
  const injectionIdsByOccurrenceId = new Map(
    [...records.injectionIdsByOccurrenceId].filter(([, injectionId]) => injectionId !== dose.id),
  );
  const otherRecords = { ...records, injectionIdsByOccurrenceId };
  return matchOccurrence(listOccurrences(otherRecords, range, dose.localDate), dose);
}

/** Links each dose in `range` that has no link to the occurrence that it fulfils, oldest first. */
export function linkUnscheduledDoses(
  database: Database,
  productId: string,
  range: DateRange,
): void {
  const earlierVersions = database
    .select({ scheduleId: scheduleVersions.scheduleId })
    .from(scheduleVersions)
    .where(
      and(
        eq(scheduleVersions.productId, productId),
        lte(scheduleVersions.validFrom, injections.localDate),
      ),
    );
  const doses = database
    .select()
    .from(injections)
    .where(
      and(
        eq(injections.productId, productId),
        isInRange(injections, range),
        isNull(injections.scheduleId),
        exists(earlierVersions),
      ),
    )
    .orderBy(injections.localDate, injections.at)
    .all();
  for (const dose of doses) {
    const occurrence = findMatchingOccurrence(database, dose);
    if (occurrence === null) continue;
    const { scheduleId, scheduledFor } = occurrence;
    database
      .update(injections)
      .set({ scheduleId, scheduledFor })
      .where(eq(injections.id, dose.id))
      .run();
  }
}
