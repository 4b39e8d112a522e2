import type { DoseUnit } from '../doses/doseUnits';
import type { DateRange, LocalDate } from '../time/localDate';
import type { LocalTime } from '../time/timestamp';
import { splitLocalDateTime, type LocalDateTime } from './localDateTime';
import { listRecurrenceTimes } from './recurrence';
import {
  getActiveRange,
  getDoseOnDate,
  MAX_LOCAL_DATE,
  type ScheduleVersion,
} from './scheduleRule';

/** An occurrence is `due` for the whole of its day, and `overdue` from the next. */
export type OccurrenceStatus = 'upcoming' | 'due' | 'overdue' | 'taken' | 'skipped';

export interface OccurrenceKey {
  scheduleId: string;
  scheduledFor: LocalDateTime;
}

export interface Occurrence extends OccurrenceKey {
  productId: string;
  localDate: LocalDate;
  localTime: LocalTime;
  dose: number;
  unit: DoseUnit;
  status: OccurrenceStatus;
  /** The dose that fulfils a `taken` occurrence. */
  injectionId: string | null;
}

/** The stored rows from which occurrences follow. The ids come from `toOccurrenceId`. */
export interface ScheduleRecords {
  /** Includes each schedule's current version. */
  versions: ScheduleVersion[];
  injectionIdsByOccurrenceId: Map<string, string>;
  skippedOccurrenceIds: Set<string>;
}

export function toOccurrenceId({ scheduleId, scheduledFor }: OccurrenceKey): string {
  return `${scheduledFor}_${scheduleId}`;
}

export function isOpen({ status }: Occurrence): boolean {
  return status !== 'taken' && status !== 'skipped';
}

/** A paused or deleted schedule asks for nothing, not even a dose that is overdue or reopened. */
export function omitStoppedSchedules(records: ScheduleRecords): ScheduleRecords {
  const runningIds = new Set(
    records.versions
      .filter(({ validTo, isPaused }) => validTo === null && !isPaused)
      .map(({ scheduleId }) => scheduleId),
  );
  const versions = records.versions.filter(({ scheduleId }) => runningIds.has(scheduleId));
  return { ...records, versions };
}

export function selectProductRecords(records: ScheduleRecords, productId: string): ScheduleRecords {
  const versions = records.versions.filter((version) => version.productId === productId);
  return { ...records, versions };
}

function getOpenStatus(localDate: LocalDate, today: LocalDate): OccurrenceStatus {
  if (localDate === today) return 'due';
  return localDate < today ? 'overdue' : 'upcoming';
}

function createOccurrence(
  records: ScheduleRecords,
  version: ScheduleVersion,
  scheduledFor: LocalDateTime,
  today: LocalDate,
): Occurrence {
  const { scheduleId, productId, unit } = version;
  const { localDate, localTime } = splitLocalDateTime(scheduledFor);
  const id = toOccurrenceId({ scheduleId, scheduledFor });
  const injectionId = records.injectionIdsByOccurrenceId.get(id) ?? null;
  let status = getOpenStatus(localDate, today);
  if (injectionId !== null) status = 'taken';
  else if (records.skippedOccurrenceIds.has(id)) status = 'skipped';
  const dose = getDoseOnDate(version, localDate);
  return {
    scheduleId,
    scheduledFor,
    productId,
    localDate,
    localTime,
    dose,
    unit,
    status,
    injectionId,
  };
}

function compareOccurrences(first: Occurrence, second: Occurrence): number {
  if (first.scheduledFor === second.scheduledFor) return 0;
  return first.scheduledFor < second.scheduledFor ? -1 : 1;
}

/** Lists the occurrences in `range` in time order, at most `limitPerVersion` of each version. */
export function listOccurrences(
  records: ScheduleRecords,
  range: DateRange,
  today: LocalDate,
  limitPerVersion = Infinity,
): Occurrence[] {
  return records.versions
    .flatMap((version) => {
      const activeRange = getActiveRange(version, range);
      if (activeRange === null) return [];
      return listRecurrenceTimes(version, activeRange, limitPerVersion).map((scheduledFor) =>
        createOccurrence(records, version, scheduledFor, today),
      );
    })
    .sort(compareOccurrences);
}

/** Lists the first `limit` open occurrences from `today` on, however far ahead they are. */
export function listNextOccurrences(
  records: ScheduleRecords,
  today: LocalDate,
  limit: number,
): Occurrence[] {
  // An id begins with its date, so the comparison selects those from `today` on.
  const closedCount = [
    ...records.injectionIdsByOccurrenceId.keys(),
    ...records.skippedOccurrenceIds,
  ].filter((id) => id >= today).length;
  return listOccurrences(records, { from: today, to: MAX_LOCAL_DATE }, today, limit + closedCount)
    .filter(isOpen)
    .slice(0, limit);
}
