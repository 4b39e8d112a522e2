import { formatDose } from '../domain/doses/formatDose';
import type { Formatter } from '../domain/format/formatter';
import {
  MAX_QUEUED_REMINDERS,
  planReminders,
  type Reminder,
} from '../domain/reminders/planReminders';
import { toOccurrenceId } from '../domain/schedules/occurrences';
import { createTimestamp, type Timestamp } from '../domain/time/timestamp';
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
  // Instants decide for today, because its wall-clock time can repeat when daylight saving ends.
  const elapsedIds = listDueOccurrences(database, now)
    .filter(
      ({ localDate, localTime }) => createTimestamp(localDate, localTime, timeZone).at <= now.at,
    )
    .map(toOccurrenceId);
  // One more than the queue holds shows whether the schedules continue after it.
  const limit = elapsedIds.length + MAX_QUEUED_REMINDERS + 1;
  const future = listOpenOccurrences(database, now.localDate, limit).filter(
    (occurrence) => !elapsedIds.includes(toOccurrenceId(occurrence)),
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
    elapsedIds,
  };
}
