import { screen } from '@testing-library/react-native';
import { createSubscriberServices } from '../support/premium/createSubscriberServices';
import { renderApp } from '../support/renderApp';
import { seedMoodAndSleep } from '../support/seedMoodAndSleep';
import { openModule } from '../support/userActions';

test('20 correlated days of mood and sleep are listed with r, n and the correlation note', async () => {
  const services = await createSubscriberServices('trial');
  await renderApp({ services, seed: (database) => seedMoodAndSleep(database, 20) });

  await openModule('Insights');

  expect(
    await screen.findByText('Your mood tends to be higher after longer sleep'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^Strong · r = 0\.9\d · 20 days · same day$/)).toBeOnTheScreen();
  expect(screen.getByText(/correlation, not cause\. Not medical advice/)).toBeOnTheScreen();
});
