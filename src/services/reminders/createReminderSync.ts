import type { ReminderPlan } from '../../database/remindersRepository';
import type { Reminders } from './reminderServices';

interface ReminderSyncOptions {
  reminders: Reminders;
  readPlan(): ReminderPlan;
  onSettled(hasFailed: boolean): void;
}

export interface ReminderSync {
  /** Applies the differences between the current plan and the phone's queue. Never rejects. */
  syncChanges(): Promise<void>;
  /** Queues every reminder again: Android drops alarms on a force stop, yet still lists them. */
  syncAll(): Promise<void>;
  /** Abandons the runs that have not yet changed the queue. */
  stop(): void;
}

/** Keeps the phone's queue equal to the plan. Runs never overlap. */
export function createReminderSync({
  reminders,
  readPlan,
  onSettled,
}: ReminderSyncOptions): ReminderSync {
  let queuedJsonById = new Map<string, string>();
  let lastRun = Promise.resolve();
  let isStopped = false;

  async function applyPlan(isFull: boolean): Promise<void> {
    const existingIds = await reminders.listIds();
    if (isStopped) return;
    const plan = readPlan();
    const plannedJsonById = new Map(plan.reminders.map((item) => [item.id, JSON.stringify(item)]));
    const obsoleteIds = existingIds.filter(
      (id) => !plannedJsonById.has(id) && !plan.elapsedIds.includes(id),
    );
    const changedReminders = plan.reminders.filter(
      ({ id }) => isFull || queuedJsonById.get(id) !== plannedJsonById.get(id),
    );
    // After a failure below, the queue's contents are unknown and the next run replaces them all.
    queuedJsonById = new Map();
    // Cancelling first keeps the queue within the platform's limit.
    await reminders.cancel(obsoleteIds);
    if (changedReminders.length > 0) await reminders.schedule(changedReminders);
    queuedJsonById = plannedJsonById;
  }

  function enqueueRun(isFull: boolean): Promise<void> {
    lastRun = lastRun
      .then(() => applyPlan(isFull))
      .then(
        () => onSettled(false),
        () => onSettled(true),
      );
    return lastRun;
  }

  return {
    syncChanges: () => enqueueRun(false),
    syncAll: () => enqueueRun(true),
    stop() {
      isStopped = true;
    },
  };
}
