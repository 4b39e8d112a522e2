import { createStore, type StoreApi } from 'zustand';
import type { ReminderPermissions, Reminders } from '../services/reminders/reminderServices';

interface ReminderState extends ReminderPermissions {
  hasSyncFailed: boolean;
  /** Increases each time that the user asks to queue the reminders again. */
  retryCount: number;
  /** Neither action rejects. A failure keeps the last known permissions. */
  refreshPermissions(): Promise<void>;
  requestPermission(): Promise<void>;
}

export type ReminderStore = StoreApi<ReminderState>;

export function createReminderStore(reminders: Reminders): ReminderStore {
  return createStore<ReminderState>((set) => {
    const reportFailure = (): void => set({ hasSyncFailed: true });
    return {
      // Assumed until the first answer, so that no banner flashes at launch.
      notifications: 'granted',
      isExactTimingAllowed: true,
      hasSyncFailed: false,
      retryCount: 0,
      refreshPermissions: () => reminders.getPermissions().then(set, reportFailure),
      requestPermission: () => reminders.requestPermission().then(set, reportFailure),
    };
  });
}
