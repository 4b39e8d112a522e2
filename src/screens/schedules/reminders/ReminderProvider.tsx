import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useForegroundEffect } from '../../../hooks/useForegroundEffect';
import { useServices } from '../../../hooks/useServices';
import { createReminderStore } from '../../../stores/reminderStore';
import { useReminderPresses } from './useReminderPresses';
import { ReminderStoreContext } from './useReminderStore';
import { useReminderSync } from './useReminderSync';

/** Keeps the reminders queued, handles their taps and provides their status. */
export function ReminderProvider({ children }: PropsWithChildren): ReactElement {
  const { reminders } = useServices();
  const [store] = useState(() => createReminderStore(reminders));
  useForegroundEffect(() => void store.getState().refreshPermissions());
  useReminderSync(store);
  useReminderPresses();
  return <ReminderStoreContext value={store}>{children}</ReminderStoreContext>;
}
