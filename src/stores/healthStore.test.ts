import { createTestJournal } from '../../test/support/createTestJournal';
import { createTestClock } from '../../test/support/testClock';
import { TEST_LOCALE } from '../../test/support/testLocale';
import { listActivityDays } from '../database/activityRepository';
import { createDefaultSettings } from '../domain/settings/settings';
import { createHealthStore } from './healthStore';
import { createSettingsStore } from './settingsStore';

const TODAY = '2027-01-11';
const NO_READINGS = { steps: [], activeKcal: [], workouts: [] };
const READINGS = {
  steps: [{ localDate: TODAY, value: 7639 }],
  activeKcal: [{ localDate: TODAY, value: 310 }],
  workouts: [{ localDate: TODAY, type: 'Walking', minutes: 30 }],
};
const CACHED_DAY = {
  localDate: TODAY,
  steps: 7639,
  activeKcal: 310,
  workouts: [{ type: 'Walking', minutes: 30 }],
};

async function createConnectedStore() {
  const journal = await createTestJournal();
  const settingsStore = createSettingsStore(
    { setItem: jest.fn() },
    createDefaultSettings(TEST_LOCALE),
  );
  const readActivity = jest.fn().mockResolvedValue(READINGS);
  const healthSource = { historyDayCount: 30, requestAccess: async () => 'granted', readActivity };
  const store = createHealthStore({
    healthSource,
    journal,
    clock: createTestClock(),
    settingsStore,
  });
  await store.getState().connect();
  return {
    ...store.getState(),
    readActivity,
    listDays: () => listActivityDays(journal.database, 10),
    isConnected: () => settingsStore.getState().settings.healthConnected,
  };
}

test("the first sync reads the store's whole history", async () => {
  const { readActivity } = await createConnectedStore();
  expect(readActivity).toHaveBeenCalledWith({ from: '2026-12-13', to: TODAY }, 'Europe/Berlin');
});

test('a second sync does not add to the cached day', async () => {
  const { refresh, listDays } = await createConnectedStore();
  await refresh();
  expect(listDays()).toEqual([CACHED_DAY]);
});

test('an empty read keeps the cache', async () => {
  const { refresh, readActivity, listDays } = await createConnectedStore();
  readActivity.mockResolvedValue(NO_READINGS);
  await refresh();
  expect(listDays()).toEqual([CACHED_DAY]);
});

test('a read without steps keeps the cached steps', async () => {
  const { refresh, readActivity, listDays } = await createConnectedStore();
  readActivity.mockResolvedValue({ ...READINGS, steps: [] });
  await refresh();
  expect(listDays()).toEqual([CACHED_DAY]);
});

test('revoked access disconnects', async () => {
  const { refresh, readActivity, isConnected } = await createConnectedStore();
  readActivity.mockResolvedValue(null);
  await refresh();
  expect(isConnected()).toBe(false);
});

test('a failed read stays connected', async () => {
  const { refresh, readActivity, isConnected } = await createConnectedStore();
  readActivity.mockRejectedValue(new Error('store is locked'));
  await refresh();
  expect(isConnected()).toBe(true);
});

test('nothing is read while disconnected', async () => {
  const { refresh, disconnect, readActivity } = await createConnectedStore();
  await disconnect();
  await refresh();
  expect(readActivity).toHaveBeenCalledTimes(1);
});

test('readings that arrive after disconnecting are discarded', async () => {
  const { refresh, disconnect, readActivity, listDays } = await createConnectedStore();
  readActivity.mockResolvedValue({ ...READINGS, steps: [{ localDate: TODAY, value: 9000 }] });
  await Promise.all([refresh(), disconnect()]);
  expect(listDays()).toEqual([CACHED_DAY]);
});
