import { createMemoryReminders, type MemoryReminders } from '../../../dev/standIns/memoryReminders';

export function createTestReminderServices(): {
  reminders: MemoryReminders;
} {
  return { reminders: createMemoryReminders() };
}
