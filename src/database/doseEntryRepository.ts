import type { TypedDose } from '../domain/doses/injection';
import {
  isOpen,
  listNextOccurrences,
  selectProductRecords,
  type Occurrence,
  type OccurrenceKey,
} from '../domain/schedules/occurrences';
import type { LocalDate } from '../domain/time/localDate';
import type { Timestamp } from '../domain/time/timestamp';
import type { Database } from './database';
import { findInjection, findLastInjection, type InjectionEntry } from './injectionsRepository';
import { findOccurrence, listDueOccurrences } from './occurrencesRepository';
import { findMatchingOccurrence } from './scheduleLinksRepository';
import { readFutureRecords } from './scheduleRecordsRepository';

type ScheduleLink = Pick<InjectionEntry, 'scheduleId' | 'scheduledFor'>;

/** Finds the occurrence that a reminder or a card names, unless it is already taken or skipped. */
export function findRequestedOccurrence(
  database: Database,
  { scheduleId, scheduledFor }: Partial<OccurrenceKey>,
  today: LocalDate,
): Occurrence | null {
  if (scheduleId === undefined || scheduledFor === undefined) return null;
  const occurrence = findOccurrence(database, scheduleId, scheduledFor, today);
  return occurrence && isOpen(occurrence) ? occurrence : null;
}

/** Lists the products that the user most likely logs at `now`: those due, then the last taken. */
export function listLikelyProductIds(database: Database, now: Timestamp): string[] {
  const lastInjection = findLastInjection(database, null);
  const dueIds = listDueOccurrences(database, now).map(({ productId }) => productId);
  return lastInjection ? [...dueIds, lastInjection.productId] : dueIds;
}

function findNextOccurrence(
  database: Database,
  productId: string,
  today: LocalDate,
): Occurrence | null {
  const records = selectProductRecords(readFutureRecords(database, today), productId);
  return listNextOccurrences(records, today, 1)[0] ?? null;
}

/** Returns the dose that is scheduled for about `now`, else the last taken, else the next scheduled. */
export function findPrefillDose(
  database: Database,
  productId: string,
  now: Timestamp,
): TypedDose | null {
  return (
    findMatchingOccurrence(database, { ...now, productId }) ??
    findLastInjection(database, productId) ??
    findNextOccurrence(database, productId, now.localDate)
  );
}

type UnlinkedDose = Omit<InjectionEntry, keyof ScheduleLink>;

/** An edit keeps its link, unless it moves the dose to another product or day. */
function findSavedLink(database: Database, dose: UnlinkedDose): ScheduleLink | null {
  const saved = findInjection(database, dose.id);
  const isUnmoved = saved?.productId === dose.productId && saved.localDate === dose.localDate;
  return isUnmoved && saved.scheduleId !== null ? saved : null;
}

/** `requested` does not apply to another product, or to a dose that is dated before its day. */
function findRequestedLink(
  database: Database,
  dose: UnlinkedDose,
  requested: Partial<OccurrenceKey>,
): ScheduleLink | null {
  const occurrence = findRequestedOccurrence(database, requested, dose.localDate);
  const isApplicable =
    occurrence?.productId === dose.productId && occurrence.localDate <= dose.localDate;
  return isApplicable ? occurrence : null;
}

/** Returns the occurrence that the dose form saves `dose` with. */
export function findScheduleLink(
  database: Database,
  dose: UnlinkedDose,
  requested: Partial<OccurrenceKey>,
): ScheduleLink {
  const link =
    findSavedLink(database, dose) ??
    findRequestedLink(database, dose, requested) ??
    findMatchingOccurrence(database, dose);
  return { scheduleId: link?.scheduleId ?? null, scheduledFor: link?.scheduledFor ?? null };
}
