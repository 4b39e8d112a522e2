import { screen } from '@testing-library/react-native';
import { createSubscriberServices } from '../support/premium/createSubscriberServices';
import { renderApp } from '../support/renderApp';
import { fillField, openModule } from '../support/userActions';

test('the assistant says that it is offline and disables sending during a trial', async () => {
  const services = await createSubscriberServices('trial');
  services.network.setOnline(false);
  await renderApp({ services });
  await openModule('Assistant');
  await fillField('Your question', 'What is a peptide?');
  expect(screen.getByText(/^You are offline/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
