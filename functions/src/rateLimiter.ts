const WINDOW_MS = 60_000;

interface RateLimiter {
  /** Counts one call and returns whether `uid` is still within its limit. */
  tryAcquire(uid: string, now: number): boolean;
}

/** One fixed window serves all users, so memory holds only the last minute's callers. */
export function createRateLimiter(callsPerMinute: number): RateLimiter {
  const callCounts = new Map<string, number>();
  let windowEnd = 0;

  return {
    tryAcquire(uid, now) {
      if (now >= windowEnd) {
        callCounts.clear();
        windowEnd = now + WINDOW_MS;
      }
      const callCount = (callCounts.get(uid) ?? 0) + 1;
      callCounts.set(uid, callCount);
      return callCount <= callsPerMinute;
    },
  };
}
