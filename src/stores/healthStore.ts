import { createStore, type StoreApi } from 'zustand';
import { findLatestActivityDay, saveActivityDays } from '../database/activityRepository';
import type { Journal } from '../database/journal';
import { getRefreshRange, groupReadingsByDay } from '../domain/activity/activityDays';
import { getTrailingRange } from '../domain/time/localDate';
import type { Clock } from '../services/coreServices';
import type { HealthSource } from '../services/health/healthServices';
import type { SettingsStore } from './settingsStore';
import { readTimestamp } from './timeStore';

/** The outcome of the last attempt. `empty` is also how a refusal looks on iOS. */
type HealthStatus = 'idle' | 'syncing' | 'empty' | 'denied' | 'unavailable' | 'failed';

/** None of the actions rejects: a failure becomes the `failed` status. */
interface HealthState {
  status: HealthStatus;
  connect(): Promise<void>;
  /** Stops reading. The cached days stay. */
  disconnect(): Promise<void>;
  /** Does nothing while disconnected. */
  refresh(): Promise<void>;
}

export type HealthStore = StoreApi<HealthState>;

interface HealthStoreDependencies {
  healthSource: HealthSource;
  journal: Journal;
  clock: Clock;
  settingsStore: SettingsStore;
}

export function createHealthStore(dependencies: HealthStoreDependencies): HealthStore {
  const { healthSource, journal, clock, settingsStore } = dependencies;
  const isConnected = (): boolean => settingsStore.getState().settings.healthConnected;
  const saveConnection = (healthConnected: boolean): Promise<void> =>
    settingsStore.getState().updateSettings({ healthConnected });

  async function syncActivity(): Promise<HealthStatus> {
    const today = readTimestamp(clock).localDate;
    const latestDay = findLatestActivityDay(journal.database);
    const range = latestDay
      ? getRefreshRange(latestDay.localDate, today)
      : getTrailingRange(today, healthSource.historyDayCount);
    const readings = await healthSource.readActivity(range, clock.getTimeZone());
    // The user can disconnect while the store is being read.
    if (!isConnected()) return 'idle';
    if (readings === null) {
      await saveConnection(false);
      return 'denied';
    }
    const days = groupReadingsByDay(readings, range);
    if (days.length === 0) return 'empty';
    journal.write((database) => saveActivityDays(database, days));
    return 'idle';
  }

  async function requestAndSync(): Promise<HealthStatus> {
    const access = await healthSource.requestAccess();
    if (access !== 'granted') return access;
    await saveConnection(true);
    return syncActivity();
  }

  return createStore<HealthState>((set, get) => {
    async function runExclusively(task: () => Promise<HealthStatus>): Promise<void> {
      if (get().status === 'syncing') return;
      set({ status: 'syncing' });
      set({ status: await task().catch(() => 'failed' as const) });
    }

    return {
      status: 'idle',
      connect: () => runExclusively(requestAndSync),
      disconnect: () =>
        saveConnection(false).then(
          () => set({ status: 'idle' }),
          () => set({ status: 'failed' }),
        ),
      async refresh() {
        if (isConnected()) await runExclusively(syncActivity);
      },
    };
  });
}
