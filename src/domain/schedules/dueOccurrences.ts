import { addDays, type DateRange, type LocalDate } from '../time/localDate';
import type { Timestamp } from '../time/timestamp';
import { MINUTES_PER_DAY, toMinuteNumber, type WallClock } from './localDateTime';
import { isOpen, type Occurrence } from './occurrences';

const MAX_OVERDUE_DAYS = 14;
const MAX_EARLY_DAYS = 2;
/** A dose may be early by this part of the time since the schedule's previous occurrence. */
const EARLY_FRACTION = 0.25;

/** Returns the range whose occurrences the functions below need. */
export function getDueRange(today: LocalDate): DateRange {
  return { from: addDays(today, -MAX_OVERDUE_DAYS), to: addDays(today, MAX_EARLY_DAYS) };
}

function getDistanceMinutes(occurrence: Occurrence, wallClock: WallClock): number {
  return Math.abs(toMinuteNumber(occurrence) - toMinuteNumber(wallClock));
}

function findFollowing(occurrences: Occurrence[], current: Occurrence): Occurrence | undefined {
  return occurrences.find(
    ({ scheduleId, scheduledFor }) =>
      scheduleId === current.scheduleId && scheduledFor > current.scheduledFor,
  );
}

/** An overdue occurrence lapses when its successor's day has begun and the successor is nearer. */
function isDueAt(occurrences: Occurrence[], occurrence: Occurrence, now: Timestamp): boolean {
  if (occurrence.status !== 'overdue') return occurrence.status === 'due';
  const following = findFollowing(occurrences, occurrence);
  return (
    following === undefined ||
    following.localDate > now.localDate ||
    getDistanceMinutes(occurrence, now) < getDistanceMinutes(following, now)
  );
}

function isEarlyAt(occurrences: Occurrence[], occurrence: Occurrence, now: Timestamp): boolean {
  if (occurrence.status !== 'upcoming') return false;
  const previous = occurrences.find((other) => findFollowing(occurrences, other) === occurrence);
  const gapMinutes = previous ? getDistanceMinutes(occurrence, previous) : MINUTES_PER_DAY;
  return getDistanceMinutes(occurrence, now) <= gapMinutes * EARLY_FRACTION;
}

/** Lists what the user still has to log at `now`: today's and each schedule's latest overdue. */
export function selectDueOccurrences(occurrences: Occurrence[], now: Timestamp): Occurrence[] {
  return occurrences.filter(
    (occurrence) =>
      isDueAt(occurrences, occurrence, now) &&
      (occurrence.status === 'due' || findFollowing(occurrences, occurrence)?.status !== 'taken'),
  );
}

/** Returns the nearest open occurrence that a dose taken at `timestamp` can fulfil. */
export function matchOccurrence(
  occurrences: Occurrence[],
  timestamp: Timestamp,
): Occurrence | null {
  const [nearest] = occurrences
    .filter(isOpen)
    .filter(
      (occurrence) =>
        isDueAt(occurrences, occurrence, timestamp) ||
        isEarlyAt(occurrences, occurrence, timestamp),
    )
    .sort(
      (first, second) =>
        getDistanceMinutes(first, timestamp) - getDistanceMinutes(second, timestamp),
    );
  return nearest ?? null;
}
