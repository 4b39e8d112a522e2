import { screen } from '@testing-library/react-native';
import { createSubscriberServices } from '../../../test/support/premium/createSubscriberServices';
import { renderApp } from '../../../test/support/renderApp';
import { seedMoodAndSleep } from '../../../test/support/seedMoodAndSleep';
import { openModule, pressControl } from '../../../test/support/userActions';

async function renderSubscriber(dayCount) {
  const services = await createSubscriberServices('active');
  await renderApp({ services, seed: (database) => seedMoodAndSleep(database, dayCount) });
}

test('Home shows the strongest consistent insight', async () => {
  await renderSubscriber(30);
  expect(
    await screen.findByText('Your mood tends to be higher after longer sleep'),
  ).toBeOnTheScreen();
});

test('Home says so when there is no consistent insight', async () => {
  await renderSubscriber(5);
  expect(await screen.findByText('No clear pattern yet.')).toBeOnTheScreen();
});

test('a free user’s locked card opens the paywall', async () => {
  await renderApp({ seed: (database) => seedMoodAndSleep(database, 30) });
  await pressControl('Unlock insights');
  expect(await screen.findByRole('button', { name: 'Start 3-day free trial' })).toBeOnTheScreen();
});

test('before 14 days the screen shows the progress of each metric', async () => {
  await renderSubscriber(5);
  await openModule('Insights');
  expect(await screen.findAllByText('5 / 14 days')).toHaveLength(3);
});

test('the detail view explains the evidence label', async () => {
  await renderSubscriber(30);
  await openModule('Insights');
  await pressControl('Open Sleep · Mood');
  expect(await screen.findByText('Why “Consistent”')).toBeOnTheScreen();
});
