import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../test/support/renderApp';
import { createSleepEntry } from '../../../../test/support/trendsFixtures';
import { pickDateOrTime, pressControl, startEntry } from '../../../../test/support/userActions';
import { listSleepLogs, saveSleepLog } from '../../../database/sleepRepository';

function seedLastNight(database) {
  saveSleepLog(database, 'night', createSleepEntry('2027-01-10 22:00', '2027-01-11 06:00'));
}

async function openSleepForm(options) {
  const app = await renderApp(options);
  await startEntry('Sleep');
  await pressControl('4, Good');
  return app;
}

test('a bedtime after midnight moves to the wake date', async () => {
  const { services } = await openSleepForm();
  await pickDateOrTime(services, 'Bedtime time', '00:30');
  expect(screen.getByText('6h 30m')).toBeOnTheScreen();
});

test('backdating the wake date moves the bedtime with it', async () => {
  const { database, services } = await openSleepForm();
  await pickDateOrTime(services, 'Wake date', '2027-01-05');
  await pressControl('Save sleep');
  expect(listSleepLogs(database, 1)).toMatchObject([
    { bedLocalDate: '2027-01-04', localDate: '2027-01-05' },
  ]);
});

test('correcting the bedtime clears the error under the wake time', async () => {
  const { services } = await openSleepForm();
  await pickDateOrTime(services, 'Bedtime date', '2027-01-11');
  await pressControl('Save sleep');
  await pickDateOrTime(services, 'Bedtime date', '2027-01-10');
  expect(screen.queryByText('Wake time must be after bedtime.')).toBeNull();
});

test('logging the same night twice is refused', async () => {
  await openSleepForm({ seed: seedLastNight });
  await pressControl('Save sleep');
  expect(screen.getByText('This overlaps a sleep that you already logged.')).toBeOnTheScreen();
});

test('Home adds a nap to the night', async () => {
  await renderApp({
    seed(database) {
      seedLastNight(database);
      saveSleepLog(database, 'nap', createSleepEntry('2027-01-11 08:00', '2027-01-11 08:45'));
    },
  });
  expect(screen.getByText('8h 45m')).toBeOnTheScreen();
});
