import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Notice } from '../../../components/Notice';
import { useServices } from '../../../hooks/useServices';
import { useReminderStore } from './useReminderStore';

/** Says why reminders cannot arrive and offers the remedy. Renders nothing while they can. */
export function ReminderNotice(): ReactElement | null {
  const { device } = useServices();
  const store = useReminderStore();
  const notifications = useStore(store, (state) => state.notifications);
  const hasSyncFailed = useStore(store, (state) => state.hasSyncFailed);

  async function enableNotifications(): Promise<void> {
    // Android reports a permission that was never requested as denied, so the prompt comes first.
    await store.getState().requestPermission();
    const isStillDenied = notifications === 'denied' && store.getState().notifications === 'denied';
    if (isStillDenied) device.openSystemSettings();
  }

  if (notifications !== 'granted') {
    return (
      <Notice
        tone="warning"
        icon="notifications-off"
        message="Notifications are off, so Ampoule cannot remind you. Your schedules stay saved."
        action={{ label: 'Turn on notifications', onPress: enableNotifications }}
      />
    );
  }
  if (!hasSyncFailed) return null;
  return (
    <Notice
      tone="danger"
      message="Your reminders could not be set. Your schedules stay saved."
      action={{
        label: 'Retry',
        onPress: () => store.setState(({ retryCount }) => ({ retryCount: retryCount + 1 })),
      }}
    />
  );
}
