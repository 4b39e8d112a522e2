import type { CoreServices } from '../../../src/services/coreServices';
import type { ReminderServices } from '../../../src/services/reminders/reminderServices';

export async function createPreviewReminderServices(
  _core: CoreServices,
): Promise<ReminderServices> {
  return {};
}
