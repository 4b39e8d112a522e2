import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Reminder } from '../../domain/reminders/planReminders';
import { createPressChannel } from '../../services/reminders/createPressChannel';
import type {
  ReminderPermissions,
  ReminderServices,
} from '../../services/reminders/reminderServices';

const CHANNEL = {
  id: 'doses',
  name: 'Reminders',
  importance: AndroidImportance.HIGH,
  visibility: AndroidVisibility.PRIVATE,
  // A channel without a sound is silent.
  sound: 'default',
};

const NOTIFICATION_PERMISSIONS = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
} as const;

function toPermissions(settings: NotificationSettings): ReminderPermissions {
  return {
    notifications: NOTIFICATION_PERMISSIONS[settings.authorizationStatus],
    isExactTimingAllowed: settings.android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

async function getPermissions(): Promise<ReminderPermissions> {
  return toPermissions(await notifee.getNotificationSettings());
}

async function scheduleReminders(reminders: Reminder[]): Promise<void> {
  await notifee.createChannel(CHANNEL);
  // Without the permission, an exact trigger resolves but is never scheduled.
  const alarmType = (await getPermissions()).isExactTimingAllowed
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  for (const { id, at, title, body, scheduleId, scheduledFor } of reminders) {
    // notifee throws for a time that has passed since the reminder was planned.
    if (at <= Date.now()) continue;
    await notifee.createTriggerNotification(
      {
        id,
        title,
        body,
        data: { scheduleId, scheduledFor },
        android: {
          channelId: CHANNEL.id,
          smallIcon: 'notification_icon',
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      },
      { type: TriggerType.TIMESTAMP, timestamp: at, alarmManager: { type: alarmType } },
    );
  }
}

/** Call this while the entry module loads: notifee needs its background handler by then. */
export function createReminderServices(): ReminderServices {
  const presses = createPressChannel();
  let lastPressedId: string | undefined;

  function publishPress(notification: Notification | undefined): void {
    const { scheduleId, scheduledFor } = notification?.data ?? {};
    if (typeof scheduleId !== 'string' || typeof scheduledFor !== 'string') return;
    // A cold start on Android reports one tap as an event and as the initial notification.
    if (notification?.id === lastPressedId) return;
    lastPressedId = notification?.id;
    presses.publish({ scheduleId, scheduledFor });
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) publishPress(detail.notification);
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then((initial) => publishPress(initial?.notification));
  }

  return {
    reminders: {
      getPermissions,
      requestPermission: async () => toPermissions(await notifee.requestPermission()),
      openExactTimingSettings: () => notifee.openAlarmPermissionSettings(),
      async listIds() {
        const displayed = await notifee.getDisplayedNotifications();
        const queuedIds = await notifee.getTriggerNotificationIds();
        return [...queuedIds, ...displayed.flatMap(({ id }) => id ?? [])];
      },
      schedule: scheduleReminders,
      async cancel(ids) {
        for (const id of ids) await notifee.cancelNotification(id);
      },
      cancelAll: () => notifee.cancelAllNotifications(),
      subscribeToPresses: presses.subscribe,
    },
  };
}
