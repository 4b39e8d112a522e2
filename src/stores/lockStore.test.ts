import { createTestServices } from '../../test/support/createTestServices';
import { createLockStore, waitUntilUnlocked } from './lockStore';

function createLock(isLocked) {
  const services = createTestServices();
  const store = createLockStore(services, isLocked);
  const setLifecycle = (state) => store.getState().handleLifecycleChange(state, true);
  return { ...services, store, setLifecycle };
}

test('a slow passcode entry that backgrounds the app does not lock it again', async () => {
  const { store, clock, deviceAuthenticator, setLifecycle } = createLock(true);
  deviceAuthenticator.authenticate.mockImplementation(async () => {
    setLifecycle('background');
    clock.advanceTime(90_000);
    return 'success';
  });
  await store.getState().authenticate('Unlock');
  setLifecycle('active');
  expect(store.getState().isLocked).toBe(false);
});

test('leaving the app right after an unlock still locks it', () => {
  const { store, clock, setLifecycle } = createLock(true);
  setLifecycle('background');
  store.getState().unlock();
  clock.advanceTime(61_000);
  setLifecycle('active');
  expect(store.getState().isLocked).toBe(true);
});

test('a second background event does not restart the timeout', () => {
  const { store, clock, setLifecycle } = createLock(false);
  for (const state of ['background', 'inactive', 'background']) {
    setLifecycle(state);
    clock.advanceTime(25_000);
  }
  setLifecycle('active');
  expect(store.getState().isLocked).toBe(true);
});

test('an error from the prompt keeps the lock', async () => {
  const { store, deviceAuthenticator } = createLock(true);
  deviceAuthenticator.authenticate.mockRejectedValue(new Error('No current activity'));
  await store.getState().authenticate('Unlock');
  expect(store.getState()).toMatchObject({ isLocked: true, isAuthenticating: false });
});

test('a tap that arrives before the foreground event waits for the unlock', async () => {
  const { store, clock, setLifecycle } = createLock(false);
  setLifecycle('background');
  clock.advanceTime(61_000);
  const onUnlocked = jest.fn();
  const waiting = waitUntilUnlocked(store).then(onUnlocked);
  setLifecycle('active');
  await new Promise((resolve) => setImmediate(resolve));
  expect(onUnlocked).not.toHaveBeenCalled();

  store.getState().unlock();
  await waiting;
  expect(onUnlocked).toHaveBeenCalled();
});
