import type { Clock } from '../../src/services/coreServices';

/** Monday 11 January 2027, 10:00 in Berlin. */
const TEST_START_TIME = '2027-01-11T09:00:00Z';
export const TEST_TIME_ZONE = 'Europe/Berlin';

export interface TestClock extends Clock {
  /** Lets time pass on the wall clock and the monotonic clock. */
  advanceTime(durationMs: number): void;
  /** Sets only the wall clock, as a user can. */
  setTime(isoText: string): void;
  setTimeZone(timeZone: string): void;
}

/** Stands still until a test moves it. */
export function createTestClock(): TestClock {
  let time = Date.parse(TEST_START_TIME);
  let monotonicTime = 0;
  let currentTimeZone = TEST_TIME_ZONE;
  return {
    getTime: () => time,
    getMonotonicTime: () => monotonicTime,
    getTimeZone: () => currentTimeZone,
    advanceTime(durationMs) {
      time += durationMs;
      monotonicTime += durationMs;
    },
    setTime(isoText) {
      time = Date.parse(isoText);
    },
    setTimeZone(timeZone) {
      currentTimeZone = timeZone;
    },
  };
}
