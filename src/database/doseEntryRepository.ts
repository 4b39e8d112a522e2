import type { TypedDose } from '../domain/doses/injection';
import {
  isOpen,
  listNextOccurrences,
  type Occurrence,
  type OccurrenceKey,
} from '../domain/schedules/occurrences';
import type { LocalDate } from '../domain/time/localDate';
import type { Timestamp } from '../domain/time/timestamp';
import type { Database } from './database';
import { findInjection, findLastInjection, type InjectionEntry } from './injectionsRepository';
import {
  findOccurrence,
  findOpenOccurrence,
  listDueOccurrences,
  readFutureRecords,
} from './occurrencesRepository';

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
  const records = readFutureRecords(database, today, productId);
  return listNextOccurrences(records, today, 1)[0] ?? null;
}

/** Returns the dose that is scheduled for about `now`, else the last taken, else the next scheduled. */
export function findPrefillDose(
  database: Database,
  productId: string,
  now: Timestamp,
): TypedDose | null {
  return (
    findOpenOccurrence(database, productId, now) ??
    findLastInjection(database, productId) ??
    findNextOccurrence(database, productId, now.localDate)
  );
}

/** An edit keeps its link. A new dose, or one moved to another product, fulfils an open occurrence. */
export function findScheduleLink(
  database: Database,
  dose: Omit<InjectionEntry, keyof ScheduleLink>,
  requested: Partial<OccurrenceKey>,
): ScheduleLink {
  const candidates = [
    findInjection(database, dose.id),
    findRequestedOccurrence(database, requested, dose.localDate),
  ];
  const link =
    candidates.find((candidate) => candidate?.productId === dose.productId) ??
    findOpenOccurrence(database, dose.productId, dose);
  return { scheduleId: link?.scheduleId ?? null, scheduledFor: link?.scheduledFor ?? null };
}
