import { addDays, type DateRange, type LocalDate } from '../time/localDate';
import { MINUTES_PER_DAY } from '../time/minuteOfDay';
import { toMinuteNumber, type WallClock } from './localDateTime';
import type { Occurrence } from './occurrences';

const MAX_OVERDUE_DAYS = 14;
const MAX_EARLY_DAYS = 2;
/** A dose may be early by this part of the time since the product's previous occurrence. */
const EARLY_FRACTION = 0.25;
/** An occurrence of the dose's own day has priority over one of another day that is farther away. */
const MAX_OVERNIGHT_MINUTES = 6 * 60;

/** Returns the range whose occurrences the functions below need. */
export function getDueRange(today: LocalDate): DateRange {
  return { from: addDays(today, -MAX_OVERDUE_DAYS), to: addDays(today, MAX_EARLY_DAYS) };
}

function getDistanceMinutes(occurrence: Occurrence, wallClock: WallClock): number {
  return Math.abs(toMinuteNumber(occurrence) - toMinuteNumber(wallClock));
}

/** `occurrences` are one product's, in time order. */
function findFollowing(occurrences: Occurrence[], current: Occurrence): Occurrence | undefined {
  return occurrences.find(({ scheduledFor }) => scheduledFor > current.scheduledFor);
}

/** An overdue occurrence lapses when the product's next one is nearer and its day has begun. */
function isLateAt(occurrences: Occurrence[], occurrence: Occurrence, now: WallClock): boolean {
  if (occurrence.status !== 'overdue') return false;
  const following = findFollowing(occurrences, occurrence);
  if (following === undefined || following.localDate > now.localDate) return true;
  return (
    following.localDate === now.localDate &&
    getDistanceMinutes(occurrence, now) < getDistanceMinutes(following, now)
  );
}

function isEarlyAt(occurrences: Occurrence[], occurrence: Occurrence, now: WallClock): boolean {
  if (occurrence.status !== 'upcoming') return false;
  const previous = occurrences
    .filter(({ scheduledFor }) => scheduledFor < occurrence.scheduledFor)
    .pop();
  const gapMinutes = previous ? getDistanceMinutes(occurrence, previous) : MINUTES_PER_DAY;
  return getDistanceMinutes(occurrence, now) <= gapMinutes * EARLY_FRACTION;
}

function groupByProduct(occurrences: Occurrence[]): Occurrence[][] {
  const groups = new Map<string, Occurrence[]>();
  for (const occurrence of occurrences) {
    const group = groups.get(occurrence.productId) ?? [];
    group.push(occurrence);
    groups.set(occurrence.productId, group);
  }
  return [...groups.values()];
}

/** Lists what the user still has to log at `now`: today's and each product's latest overdue. */
export function selectDueOccurrences(occurrences: Occurrence[], now: WallClock): Occurrence[] {
  const lateOccurrences = new Set(
    groupByProduct(occurrences).flatMap((group) =>
      group.filter(
        (occurrence) =>
          isLateAt(group, occurrence, now) && findFollowing(group, occurrence)?.status !== 'taken',
      ),
    ),
  );
  return occurrences.filter(
    (occurrence) => occurrence.status === 'due' || lateOccurrences.has(occurrence),
  );
}

/**
 * Returns the nearest of one product's `occurrences` that a dose taken at `timestamp` can fulfil.
 * On the dose's own day, that includes a skipped occurrence.
 */
export function matchOccurrence(
  occurrences: Occurrence[],
  timestamp: WallClock,
): Occurrence | null {
  const getDistance = (occurrence: Occurrence): number => getDistanceMinutes(occurrence, timestamp);
  const sameDayCandidates = occurrences.filter(
    ({ localDate, status }) => localDate === timestamp.localDate && status !== 'taken',
  );
  const maxDistance = sameDayCandidates.length > 0 ? MAX_OVERNIGHT_MINUTES : Infinity;
  const otherDayCandidates = occurrences.filter(
    (occurrence) =>
      (isLateAt(occurrences, occurrence, timestamp) ||
        isEarlyAt(occurrences, occurrence, timestamp)) &&
      getDistance(occurrence) <= maxDistance,
  );
  const [nearest] = [...sameDayCandidates, ...otherDayCandidates].sort(
    (first, second) => getDistance(first) - getDistance(second),
  );
  return nearest ?? null;
}
