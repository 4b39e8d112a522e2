import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { startEntry } from '../support/userActions';

test('the meal scanner opens the paywall with the 3-day trial for a free user', async () => {
  await renderApp();
  await startEntry('Scan meal');
  expect(await screen.findByRole('button', { name: 'Start 3-day free trial' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take a photo' })).toBeNull();
});
