import { screen } from '@testing-library/react-native';
import { conditionsStore } from '../../../../dev/standIns/conditions';
import { createTestServices } from '../../../../test/support/createTestServices';
import { renderApp } from '../../../../test/support/renderApp';
import { backgroundApp, pressControl } from '../../../../test/support/userActions';
import { listActivityDays } from '../../../database/activityRepository';

const TODAY = '2027-01-11';

afterEach(() => conditionsStore.setState(conditionsStore.getInitialState()));

function renderWithSteps(healthConnected) {
  const services = createTestServices();
  services.healthReadings.steps = [{ localDate: TODAY, value: 7639 }];
  return renderApp({ services, settings: { healthConnected } });
}

test('connecting from Home shows the steps', async () => {
  await renderWithSteps(false);
  await pressControl('Connect in Settings');
  await pressControl('Connect Sample Health');
  await pressControl('Back');
  expect(screen.getByText('7,639')).toBeOnTheScreen();
});

test('a refusal shows Not connected and how to allow access', async () => {
  conditionsStore.setState({ isPermissionDenied: true });
  await renderWithSteps(false);
  await pressControl('Connect in Settings');
  await pressControl('Connect Sample Health');
  expect(screen.getByText('Not connected')).toBeOnTheScreen();
  expect(screen.getByText(/^Access is off\. In Sample Health/)).toBeOnTheScreen();
});

test('a store that shares nothing explains how to allow access', async () => {
  await renderApp({ settings: { healthConnected: true } });
  await pressControl('Activity details');
  expect(screen.getByText(/shared no recent activity\. In Sample Health/)).toBeOnTheScreen();
});

test('returning to the app refreshes the steps', async () => {
  const { services } = await renderWithSteps(true);
  services.healthReadings.steps = [{ localDate: TODAY, value: 8100 }];
  await backgroundApp(services, 1000);
  expect(screen.getByText('8,100')).toBeOnTheScreen();
});

test('Retry recovers from a failed read', async () => {
  conditionsStore.setState({ isFailing: true });
  await renderWithSteps(true);
  await pressControl('Activity details');
  conditionsStore.setState({ isFailing: false });
  await pressControl('Retry');
  expect(screen.getByRole('img', { name: /^Steps on 1 day: latest 7,639/ })).toBeOnTheScreen();
});

test('the cached days can be deleted after disconnecting', async () => {
  const { database } = await renderWithSteps(true);
  await pressControl('Settings');
  await pressControl('Disconnect Sample Health');
  await pressControl('Delete activity history');
  await pressControl('Delete');
  expect(listActivityDays(database, 10)).toEqual([]);
});
