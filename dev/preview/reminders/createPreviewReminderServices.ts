import type { CoreServices } from '../../../src/services/coreServices';
import type { ReminderServices } from '../../../src/services/reminders/reminderServices';
import { createMemoryReminders } from '../../standIns/memoryReminders';

export async function createPreviewReminderServices(
  _core: CoreServices,
): Promise<ReminderServices> {
  return { reminders: createMemoryReminders() };
}
