import type { Reminder } from '../../src/domain/reminders/planReminders';
import type { OccurrenceKey } from '../../src/domain/schedules/occurrences';
import { createPressChannel } from '../../src/services/reminders/createPressChannel';
import type { ReminderPermissions, Reminders } from '../../src/services/reminders/reminderServices';
import { conditionsStore, simulateCall } from './conditions';

export interface MemoryReminders extends Reminders {
  /** In time order. */
  listQueued(): Reminder[];
  /** Simulates a tap on the notification of `occurrence`. */
  pressReminder(occurrence: OccurrenceKey): void;
}

/** Queues reminders in memory and never delivers one. */
export function createMemoryReminders(): MemoryReminders {
  const queue = new Map<string, Reminder>();
  const presses = createPressChannel();

  async function getPermissions(): Promise<ReminderPermissions> {
    const { isPermissionDenied } = conditionsStore.getState();
    return {
      notifications: isPermissionDenied ? 'denied' : 'granted',
      isExactTimingAllowed: !isPermissionDenied,
    };
  }

  return {
    getPermissions,
    requestPermission: getPermissions,
    openExactTimingSettings: () => simulateCall('reminders.openExactTimingSettings'),
    listIds: async () => [...queue.keys()],
    async schedule(reminders) {
      await simulateCall('reminders.schedule');
      reminders.forEach((reminder) => queue.set(reminder.id, reminder));
    },
    cancel: async (ids) => ids.forEach((id) => queue.delete(id)),
    cancelAll: async () => queue.clear(),
    subscribeToPresses: presses.subscribe,
    listQueued: () => [...queue.values()].sort((first, second) => first.at - second.at),
    pressReminder: presses.publish,
  };
}
