import type { Reminder } from '../../domain/reminders/planReminders';
import type { OccurrenceKey } from '../../domain/schedules/occurrences';

export interface ReminderPermissions {
  /** Android reports `denied` for a permission that was never requested. */
  notifications: 'granted' | 'denied' | 'undetermined';
  /** False when Android may deliver a reminder late to save battery. */
  isExactTimingAllowed: boolean;
}

/** The phone's local notifications. */
export interface Reminders {
  getPermissions(): Promise<ReminderPermissions>;
  /** Shows the system prompt if the platform still allows one. */
  requestPermission(): Promise<ReminderPermissions>;
  openExactTimingSettings(): Promise<void>;
  /** Lists the ids of the queued reminders and of those that are delivered and still shown. */
  listIds(): Promise<string[]>;
  /** Queues one-shot reminders. Each replaces a queued reminder that has its id. */
  schedule(reminders: Reminder[]): Promise<void>;
  cancel(ids: string[]): Promise<void>;
  cancelAll(): Promise<void>;
  /** Reports each tap on a reminder. A tap that precedes the subscription is reported at once. */
  subscribeToPresses(listener: (occurrence: OccurrenceKey) => void): () => void;
}

export interface ReminderServices {
  reminders: Reminders;
}
