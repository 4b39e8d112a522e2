import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createReminderServices } from './createReminderServices';

jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  __esModule: true,
  default: {
    cancelNotification: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    getDisplayedNotifications: jest.fn(),
    getInitialNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    getTriggerNotificationIds: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const KEY = { scheduleId: 'schedule', scheduledFor: '2100-01-11T08:00' };
const REMINDER = { ...KEY, id: 'id', at: Date.parse('2100-01-11'), title: 'Title', body: 'Body' };
const NOTIFICATION = { id: 'id', data: KEY };

function mockSettings(authorizationStatus, alarm = AndroidNotificationSetting.ENABLED) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm } });
}

const emitEvent = (register, type) =>
  register.mock.calls[0][0]({ type, detail: { notification: NOTIFICATION } });

beforeEach(() => {
  jest.resetAllMocks();
  mockSettings(AuthorizationStatus.AUTHORIZED);
  notifee.getInitialNotification.mockResolvedValue(null);
});

test.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])('authorization status %d maps to %s', async (status, expected) => {
  mockSettings(status);
  const { notifications } = await createReminderServices().reminders.getPermissions();
  expect(notifications).toBe(expected);
});

test('a reminder is a one-shot trigger whose tap opens the app', async () => {
  await createReminderServices().reminders.schedule([REMINDER]);
  const [notification, trigger] = notifee.createTriggerNotification.mock.calls[0];
  expect(notification).toMatchObject({
    ...NOTIFICATION,
    android: { channelId: 'doses', smallIcon: 'notification_icon', pressAction: { id: 'default' } },
  });
  expect(trigger).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: REMINDER.at,
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
});

test('the channel has a sound', async () => {
  await createReminderServices().reminders.schedule([REMINDER]);
  expect(notifee.createChannel.mock.calls[0][0]).toMatchObject({ id: 'doses', sound: 'default' });
});

test('without the exact alarm permission the trigger is inexact', async () => {
  mockSettings(AuthorizationStatus.AUTHORIZED, AndroidNotificationSetting.DISABLED);
  await createReminderServices().reminders.schedule([REMINDER]);
  const [, trigger] = notifee.createTriggerNotification.mock.calls[0];
  expect(trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
});

test('a reminder whose time has passed is not queued', async () => {
  await createReminderServices().reminders.schedule([{ ...REMINDER, at: 1 }]);
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

test('the ids include queued and displayed reminders', async () => {
  notifee.getTriggerNotificationIds.mockResolvedValue(['queued']);
  notifee.getDisplayedNotifications.mockResolvedValue([{ id: 'displayed' }]);
  expect(await createReminderServices().reminders.listIds()).toEqual(['queued', 'displayed']);
});

test('a tap before the subscription is reported on subscribing', async () => {
  const { reminders } = createReminderServices();
  await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);
  const listener = jest.fn();
  reminders.subscribeToPresses(listener);
  expect(listener.mock.calls).toEqual([[KEY]]);
});

test('a delivery is not a tap', async () => {
  const listener = jest.fn();
  createReminderServices().reminders.subscribeToPresses(listener);
  await emitEvent(notifee.onForegroundEvent, EventType.DELIVERED);
  expect(listener).not.toHaveBeenCalled();
});

test('a cold start reports its tap once', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });
  const listener = jest.fn();
  createReminderServices().reminders.subscribeToPresses(listener);
  const register =
    Platform.OS === 'android' ? notifee.onBackgroundEvent : notifee.onForegroundEvent;
  await emitEvent(register, EventType.PRESS);
  expect(listener.mock.calls).toEqual([[KEY]]);
});
