import { screen } from '@testing-library/react-native';
import { listSleepLogs } from '../../src/database/sleepRepository';
import { renderApp } from '../support/renderApp';
import { pickDateOrTime, pressControl, startEntry } from '../support/userActions';

async function fillNight() {
  const app = await renderApp();
  await startEntry('Sleep');
  await pickDateOrTime(app.services, 'Bedtime time', '23:00');
  await pickDateOrTime(app.services, 'Wake time', '06:30');
  await pressControl('4, Good');
  return app;
}

test('a night from 23:00 to 06:30 lasts 450 minutes', async () => {
  const { database } = await fillNight();
  expect(screen.getByText('7h 30m')).toBeOnTheScreen();
  await pressControl('Save sleep');
  expect(listSleepLogs(database, 10)).toMatchObject([{ durationMin: 450 }]);
});

test('a wake time before the bedtime on the same date is rejected', async () => {
  const { database, services } = await fillNight();
  await pickDateOrTime(services, 'Bedtime date', '2027-01-11');
  await pressControl('Save sleep');
  expect(screen.getByText('Wake time must be after bedtime.')).toBeOnTheScreen();
  expect(listSleepLogs(database, 10)).toEqual([]);
});
