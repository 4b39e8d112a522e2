import { formatDose } from '../domain/doses/formatDose';
import type { Formatter } from '../domain/format/formatter';
import { MAX_QUEUED_REMINDERS, planReminders, type Reminder } from '../domain/reminders/planReminders';
import { toLocalDateTime } from '../domain/schedules/localDateTime';
import { toOccurrenceId } from '../domain/schedules/occurrences';
import type { Timestamp } from '../domain/time/timestamp';
import type { Database } from './database';
import { listDueOccurrences, listOpenOccurrences } from './occurrencesRepository';
import { listAllProducts } from './productsRepository';

interface ReminderPlanOptions {
  now: Timestamp;
  timeZone: string;
  formatter: Formatter;
  showsProduct: boolean;
}

export interface ReminderPlan {
  reminders: Reminder[];
  /** The ids of the reminders whose time has passed and whose dose is still open. */
  elapsedIds: string[];
}

export function getReminderPlan(database: Database, options: ReminderPlanOptions): ReminderPlan {
  const { now, timeZone, formatter, showsProduct } = options;
  const currentTime = toLocalDateTime(now);
  const elapsed = listDueOccurrences(database, now).filter(
    ({ scheduledFor }) => scheduledFor <= currentTime,
  );
  // One more than the queue holds shows whether the schedules continue after it.
  const limit = elapsed.length + MAX_QUEUED_REMINDERS + 1;
  const future = listOpenOccurrences(database, now.localDate, limit).filter(
    ({ scheduledFor }) => scheduledFor > currentTime,
  );
  const productNames = new Map(listAllProducts(database).map(({ id, name }) => [id, name]));
  return {
    reminders: planReminders(future, {
      timeZone,
      describeDose: (occurrence) =>
        showsProduct
          ? `${productNames.get(occurrence.productId)} · ${formatDose(formatter, occurrence)}`
          : null,
    }),
    elapsedIds: elapsed.map(toOccurrenceId),
  };
}
