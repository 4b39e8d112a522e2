import type { Settings } from '../settings/settings';
import { countDaysBetween, type LocalDate } from '../time/localDate';

const REMINDER_INTERVAL_DAYS = 30;

/** Records up to this instant raise no reminder: a backup holds them, or the user dismissed it. */
export function getReminderBaseline({
  lastBackupAt,
  backupReminderDismissedAt,
}: Pick<Settings, 'lastBackupAt' | 'backupReminderDismissedAt'>): number | null {
  const instants = [lastBackupAt, backupReminderDismissedAt].filter((at) => at !== null);
  return instants.length > 0 ? Math.max(...instants) : null;
}

/** `firstRecordDate` is the date of the oldest record after the baseline. */
export function isBackupReminderDue(firstRecordDate: LocalDate | null, today: LocalDate): boolean {
  return (
    firstRecordDate !== null && countDaysBetween(firstRecordDate, today) >= REMINDER_INTERVAL_DAYS
  );
}
