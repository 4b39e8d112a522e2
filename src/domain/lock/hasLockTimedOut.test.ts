import { hasLockTimedOut } from './hasLockTimedOut';

test.each([
  ['59 s pass', 59_000, 59_000, false],
  ['60 s pass', 60_000, 60_000, true],
  ['the monotonic clock pauses in device sleep', 61_000, 1000, true],
  ['the wall clock is set back to hide the absence', 5000, 61_000, true],
  ['the wall clock is set before the start', -1, 1000, true],
])('when %s', (_description, wallElapsedMs, monotonicElapsedMs, expected) => {
  const start = { wallTime: 1_000_000, monotonicTime: 500 };
  const end = {
    wallTime: start.wallTime + wallElapsedMs,
    monotonicTime: start.monotonicTime + monotonicElapsedMs,
  };
  expect(hasLockTimedOut(start, end)).toBe(expected);
});
