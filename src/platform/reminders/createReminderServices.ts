import type { ReminderServices } from '../../services/reminders/reminderServices';

export function createReminderServices(): ReminderServices {
  return {};
}
