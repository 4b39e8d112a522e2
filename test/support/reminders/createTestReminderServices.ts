import type { ReminderServices } from '../../../src/services/reminders/reminderServices';
import type { TestCoreServices } from '../createTestCoreServices';

export function createTestReminderServices(_core: TestCoreServices): ReminderServices {
  return {};
}
