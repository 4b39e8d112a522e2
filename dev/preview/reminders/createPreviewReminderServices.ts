import type { ReminderServices } from '../../../src/services/reminders/reminderServices';
import { createMemoryReminders } from '../../standIns/memoryReminders';

export function createPreviewReminderServices(): ReminderServices {
  return { reminders: createMemoryReminders() };
}
