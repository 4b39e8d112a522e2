import { createRequiredContext } from '../../../hooks/createRequiredContext';
import type { ReminderStore } from '../../../stores/reminderStore';

export const [ReminderStoreContext, useReminderStore] =
  createRequiredContext<ReminderStore>('ReminderStoreContext');
