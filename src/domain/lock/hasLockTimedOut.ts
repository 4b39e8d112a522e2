import type { ClockReading } from '../time/clockReading';

const LOCK_TIMEOUT_MS = 60_000;

/**
 * Neither clock suffices alone: the user can set the wall clock, and the monotonic clock may pause
 * in device sleep.
 */
export function hasLockTimedOut(start: ClockReading, end: ClockReading): boolean {
  const wallElapsedMs = end.wallTime - start.wallTime;
  const monotonicElapsedMs = end.monotonicTime - start.monotonicTime;
  return wallElapsedMs < 0 || Math.max(wallElapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS;
}
