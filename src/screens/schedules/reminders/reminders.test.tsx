import { act, screen, waitFor } from '@testing-library/react-native';
import { conditionsStore } from '../../../../dev/standIns/conditions';
import { createTestServices } from '../../../../test/support/createTestServices';
import { seedProduct } from '../../../../test/support/doseFixtures';
import { renderApp } from '../../../../test/support/renderApp';
import { DAILY, seedSchedule } from '../../../../test/support/scheduleFixtures';
import {
  backgroundApp,
  fillField,
  pressControl,
  setSwitch,
} from '../../../../test/support/userActions';
import { listSchedules } from '../../../database/schedulesRepository';
import { MS_PER_DAY } from '../../../domain/time/localDate';

/** The test clock shows 10:00. */
const TODAYS_DOSE = { scheduleId: 'schedule', scheduledFor: '2027-01-11T10:05' };

function renderSchedule(options) {
  return renderApp({
    ...options,
    seed(database) {
      seedProduct(database);
      seedSchedule(database, { recurrence: DAILY, time: '10:05' });
    },
  });
}

const getFirstReminder = (services) => services.reminders.listQueued()[0];

afterEach(() => conditionsStore.setState(conditionsStore.getInitialState()));

test("logging five minutes early cancels today's reminder and keeps the next", async () => {
  const { services } = await renderSchedule();
  expect(getFirstReminder(services)).toMatchObject(TODAYS_DOSE);
  await pressControl('Log dose');
  await waitFor(() => expect(getFirstReminder(services).scheduledFor).toBe('2027-01-12T10:05'));
});

test('leaving the app right after a save applies it to the queue', async () => {
  const { services } = await renderSchedule();
  await pressControl('Log dose');
  await act(async () => services.lifecycle.setState('background'));
  expect(getFirstReminder(services).scheduledFor).toBe('2027-01-12T10:05');
});

test('a foreground replenishes the queue', async () => {
  const { services } = await renderSchedule();
  await backgroundApp(services, 10 * MS_PER_DAY);
  expect(services.reminders.listQueued().at(-1).scheduledFor).toBe('2027-03-09T10:05');
});

test('after travel, reminders keep their local time', async () => {
  const { services } = await renderSchedule();
  services.clock.setTimeZone('America/New_York');
  await backgroundApp(services, 1000);
  expect(getFirstReminder(services).at).toBe(Date.parse('2027-01-11T15:05:00Z'));
});

test('the opt-in names the product in the queued reminders', async () => {
  const { services } = await renderSchedule();
  await pressControl('Settings');
  await setSwitch('Name the product', true);
  expect(getFirstReminder(services).title).toBe('BPC-157 · 2.5 mg');
});

test('a tap opens the prefilled dose', async () => {
  const { services } = await renderSchedule();
  await act(async () => services.reminders.pressReminder(TODAYS_DOSE));
  expect(screen.getByLabelText('Dose')).toHaveDisplayValue('2.5');
});

test('a tap that launches the app opens the prefilled dose', async () => {
  const services = createTestServices();
  services.reminders.pressReminder(TODAYS_DOSE);
  await renderSchedule({ services });
  expect(await screen.findByLabelText('Dose')).toHaveDisplayValue('2.5');
});

test('a tap opens nothing until the app is unlocked', async () => {
  const { services } = await renderSchedule({ settings: { lockEnabled: true } });
  await act(async () => services.reminders.pressReminder(TODAYS_DOSE));
  expect(screen.queryByText('Save dose', { includeHiddenElements: true })).toBeNull();
  services.deviceAuthenticator.authenticate.mockResolvedValue('success');
  await pressControl('Unlock');
  expect(await screen.findByText('Save dose')).toBeOnTheScreen();
});

test('a tap on a dose that is already logged opens no form', async () => {
  const { services } = await renderSchedule();
  await pressControl('Log dose');
  await act(async () => services.reminders.pressReminder(TODAYS_DOSE));
  expect(screen.getByText('That dose is no longer due.')).toBeOnTheScreen();
});

test('a denied permission keeps the schedule and shows the banner in Settings', async () => {
  conditionsStore.setState({ isPermissionDenied: true });
  const { database } = await renderApp({ seed: seedProduct });
  await pressControl('Add schedule');
  await fillField('Dose', '2.5');
  await pressControl('Save schedule');
  await pressControl('Settings');
  expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
  expect(listSchedules(database)).toHaveLength(1);
});

test("the banner leads to the phone's settings", async () => {
  conditionsStore.setState({ isPermissionDenied: true });
  const { services } = await renderSchedule();
  await pressControl('Settings');
  await pressControl('Turn on notifications');
  expect(services.device.openSystemSettings).toHaveBeenCalled();
});

describe('without exact timing', () => {
  async function openSettings() {
    conditionsStore.setState({ isPermissionDenied: true });
    const { services } = await renderSchedule();
    await pressControl('Settings');
    return services;
  }

  test("Settings leads to the phone's alarm permission", async () => {
    const { reminders } = await openSettings();
    jest.spyOn(reminders, 'openExactTimingSettings');
    await pressControl(/^Allow exact timing/);
    expect(reminders.openExactTimingSettings).toHaveBeenCalled();
  });

  test('the row disappears when the user returns with the permission', async () => {
    const services = await openSettings();
    conditionsStore.setState({ isPermissionDenied: false });
    await backgroundApp(services, 1000);
    expect(screen.queryByText('Allow exact timing')).toBeNull();
  });
});

test('a failure to queue offers Retry', async () => {
  const services = createTestServices();
  jest
    .spyOn(services.reminders, 'schedule')
    .mockRejectedValueOnce(new Error('Alarm limit reached'));
  await renderSchedule({ services });
  await pressControl('Settings');
  await pressControl('Retry');
  expect(getFirstReminder(services)).toMatchObject(TODAYS_DOSE);
});
