import { toOccurrenceId, type Occurrence, type OccurrenceKey } from '../schedules/occurrences';
import { createTimestamp } from '../time/timestamp';

/** Android holds 50 pending triggers, and iOS 64. */
export const MAX_QUEUED_REMINDERS = 48;

const REPLENISH_REQUEST = 'Open Ampoule to keep your reminders coming.';

export interface Reminder extends OccurrenceKey {
  id: string;
  /** Milliseconds since the Unix epoch. */
  at: number;
  title: string;
  body: string;
}

interface ReminderOptions {
  timeZone: string;
  /** Returns the product and dose in words, or null to name neither. */
  describeDose(occurrence: Occurrence): string | null;
}

/**
 * Plans a one-shot reminder for each of the open, future `occurrences`. If they do not all fit in
 * the queue, the last reminder asks the user to open the app.
 */
export function planReminders(
  occurrences: Occurrence[],
  { timeZone, describeDose }: ReminderOptions,
): Reminder[] {
  const isTruncated = occurrences.length > MAX_QUEUED_REMINDERS;
  return occurrences.slice(0, MAX_QUEUED_REMINDERS).map((occurrence, index) => {
    const { scheduleId, scheduledFor, localDate, localTime } = occurrence;
    const isLast = isTruncated && index === MAX_QUEUED_REMINDERS - 1;
    return {
      id: toOccurrenceId(occurrence),
      scheduleId,
      scheduledFor,
      at: createTimestamp(localDate, localTime, timeZone).at,
      title: describeDose(occurrence) ?? 'Scheduled reminder',
      body: isLast ? `It is time. ${REPLENISH_REQUEST}` : 'It is time. Tap to log it.',
    };
  });
}
