import { createRateLimiter } from './rateLimiter';

test('refuses calls past the limit until the minute ends', () => {
  const limiter = createRateLimiter(2);
  const results = [0, 1, 2, 59_999, 60_000].map((now) => limiter.tryAcquire('alice', now));
  expect(results).toEqual([true, true, false, false, true]);
});

test('counts each user separately', () => {
  const limiter = createRateLimiter(1);
  expect(['alice', 'alice', 'bob'].map((uid) => limiter.tryAcquire(uid, 0))).toEqual([
    true,
    false,
    true,
  ]);
});
