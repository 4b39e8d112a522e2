import { withDeadline } from './withDeadline';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a request that never settles times out after 30 seconds', async () => {
  const onRejected = jest.fn();
  withDeadline(new Promise(() => undefined)).catch(onRejected);
  await jest.advanceTimersByTimeAsync(29_999);
  expect(onRejected).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ reason: 'timeout' }));
});

test('a settled request leaves no timer', async () => {
  await withDeadline(Promise.resolve());
  await jest.advanceTimersByTimeAsync(0);
  expect(jest.getTimerCount()).toBe(0);
});
