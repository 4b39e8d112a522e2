import { createMemoryReminders, type MemoryReminders } from '../../../dev/standIns/memoryReminders';
import type { TestCoreServices } from '../createTestCoreServices';

export function createTestReminderServices(_core: TestCoreServices): {
  reminders: MemoryReminders;
} {
  return { reminders: createMemoryReminders() };
}
