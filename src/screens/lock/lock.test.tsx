import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/support/createTestServices';
import { launchApp, renderApp } from '../../../test/support/renderApp';
import {
  backgroundApp,
  fillField,
  pressControl,
  setSwitch,
} from '../../../test/support/userActions';

const LOCK_TITLE = 'Ampoule is locked';

function renderLockedApp() {
  return renderApp({ settings: { lockEnabled: true } });
}

async function unlockApp({ deviceAuthenticator }) {
  deviceAuthenticator.authenticate.mockResolvedValueOnce('success');
  await pressControl('Unlock');
}

async function renderUnlockedApp() {
  const { services } = await renderLockedApp();
  await unlockApp(services);
  return services;
}

test('a launch shows the lock and hides the journal from screen readers', async () => {
  await renderLockedApp();
  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New entry' })).toBeNull();
});

test('59 s in the background do not lock', async () => {
  await backgroundApp(await renderUnlockedApp(), 59_000);
  expect(screen.getByRole('button', { name: 'New entry' })).toBeOnTheScreen();
});

test('61 s in the background lock', async () => {
  await backgroundApp(await renderUnlockedApp(), 61_000);
  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
});

test('with the lock off, no absence locks', async () => {
  const { services } = await renderApp();
  await backgroundApp(services, 3_600_000);
  expect(screen.queryByText(LOCK_TITLE)).toBeNull();
});

test('setting the clock back does not bypass the lock', async () => {
  const { clock, lifecycle } = await renderUnlockedApp();
  await act(async () => lifecycle.setState('background'));
  clock.setTime('2027-01-11T08:00:00Z');
  await act(async () => lifecycle.setState('active'));
  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
});

test('a cancelled prompt does not prompt again when the app reactivates', async () => {
  const { services } = await renderLockedApp();
  await backgroundApp(services, 1000);
  expect(services.deviceAuthenticator.authenticate).toHaveBeenCalledTimes(1);
});

test('a launch in the background prompts only once the app is active', async () => {
  const services = createTestServices();
  services.lifecycle.setState('background');
  await renderApp({ services, settings: { lockEnabled: true } });
  expect(services.deviceAuthenticator.authenticate).not.toHaveBeenCalled();
  await act(async () => services.lifecycle.setState('active'));
  expect(services.deviceAuthenticator.authenticate).toHaveBeenCalledTimes(1);
});

test('the lock covers an open dialog and keeps a half-filled form', async () => {
  const services = await renderUnlockedApp();
  await pressControl('Settings');
  await pressControl(/^Daily goals/);
  await fillField('Calories', '17');
  await pressControl('Back');

  await backgroundApp(services, 61_000);
  expect(screen.queryByText('Discard your changes?')).toBeNull();

  await unlockApp(services);
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('17');
});

test('removing the device passcode does not lock the owner out', async () => {
  const services = createTestServices();
  services.deviceAuthenticator.authenticate.mockResolvedValue('unavailable');
  await renderApp({ services, settings: { lockEnabled: true } });
  await pressControl('Open my journal');
  expect(screen.getByRole('button', { name: 'New entry' })).toBeOnTheScreen();
});

test('a passcode that is set after the warning is required to open the journal', async () => {
  const services = createTestServices();
  services.deviceAuthenticator.authenticate.mockResolvedValueOnce('unavailable');
  await renderApp({ services, settings: { lockEnabled: true } });
  services.deviceAuthenticator.authenticate.mockResolvedValue('failure');
  await pressControl('Open my journal');
  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
});

test.each([true, false])(
  'the journal is covered in the app switcher (lock enabled: %s)',
  async (isLockEnabled) => {
    const services = isLockEnabled ? await renderUnlockedApp() : (await renderApp()).services;
    await act(async () => services.lifecycle.setState('inactive'));
    expect(screen.queryByRole('button', { name: 'New entry' })).toBeNull();
  },
);

test('the lock enables the native app switcher protection', async () => {
  const { services } = await renderLockedApp();
  expect(services.setAppSwitcherProtection).toHaveBeenLastCalledWith(true);
});

test.each([
  { wasEnabled: false, result: 'success', isEnabled: true },
  { wasEnabled: false, result: 'failure', isEnabled: false },
  { wasEnabled: false, result: 'unavailable', isEnabled: false },
  { wasEnabled: true, result: 'success', isEnabled: false },
  { wasEnabled: true, result: 'failure', isEnabled: true },
  { wasEnabled: true, result: 'unavailable', isEnabled: false },
])(
  'switching the lock from $wasEnabled with the result $result leaves it $isEnabled',
  async ({ wasEnabled, result, isEnabled }) => {
    const services = wasEnabled ? await renderUnlockedApp() : (await renderApp()).services;
    await pressControl('Settings');
    services.deviceAuthenticator.authenticate.mockResolvedValue(result);
    await setSwitch('Lock Ampoule', !wasEnabled);
    expect(JSON.parse(services.plainStorage.items.get('settings')).lockEnabled).toBe(isEnabled);
  },
);

test('a lock switched on in onboarding appears on the next launch', async () => {
  const services = createTestServices();
  await launchApp(services);
  await setSwitch('I understand and accept', true);
  await pressControl('Continue');
  services.deviceAuthenticator.authenticate.mockResolvedValueOnce('success');
  await setSwitch('Lock Ampoule', true);

  screen.unmount();
  await launchApp(services);
  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
});
