import { useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'zustand';
import { getReminderPlan } from '../../../database/remindersRepository';
import { useFormatter } from '../../../hooks/useFormatter';
import { useJournal } from '../../../hooks/useJournal';
import { useServices } from '../../../hooks/useServices';
import { useSetting } from '../../../hooks/useSettings';
import { useCurrentMinute } from '../../../hooks/useTime';
import {
  createReminderSync,
  type ReminderSync,
} from '../../../services/reminders/createReminderSync';
import type { ReminderStore } from '../../../stores/reminderStore';
import { readTimestamp } from '../../../stores/timeStore';

/** Lets a save finish its render and its screen transition first. */
const WRITE_DEBOUNCE_MS = 400;

/** Replenishes the reminders on mount, on foreground, after writes and when an input changes. */
export function useReminderSync(store: ReminderStore): void {
  const { reminders, clock, lifecycle } = useServices();
  const journal = useJournal();
  const formatter = useFormatter();
  const showsProduct = useSetting('showProductInReminders');
  const notifications = useStore(store, (state) => state.notifications);
  const retryCount = useStore(store, (state) => state.retryCount);
  // The zone has no change event, so it is read again on the render that each minute causes.
  useCurrentMinute();
  const timeZone = clock.getTimeZone();

  const readPlan = useEffectEvent(() =>
    getReminderPlan(journal.database, {
      now: readTimestamp(clock),
      timeZone: clock.getTimeZone(),
      formatter,
      showsProduct,
    }),
  );
  const syncRef = useRef<ReminderSync>(null);

  useEffect(() => {
    const sync = createReminderSync({
      reminders,
      readPlan: () => readPlan(),
      onSettled: (hasSyncFailed) => store.setState({ hasSyncFailed }),
    });
    syncRef.current = sync;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribeFromJournal = journal.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(sync.syncChanges, WRITE_DEBOUNCE_MS);
    });
    const unsubscribeFromLifecycle = lifecycle.subscribe((state) => {
      // Timers stop in the background, so a pending write is applied on the way there.
      clearTimeout(timer);
      void (state === 'active' ? sync.syncAll() : sync.syncChanges());
    });
    return () => {
      clearTimeout(timer);
      unsubscribeFromJournal();
      unsubscribeFromLifecycle();
      sync.stop();
    };
  }, [journal, lifecycle, reminders, store]);

  useEffect(() => {
    void syncRef.current?.syncAll();
  }, [journal, notifications, retryCount, showsProduct, timeZone]);
}
