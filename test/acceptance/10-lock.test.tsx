import { screen } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import { nativeAuthenticator } from '../../src/platform/security/nativeAuthenticator';
import { createTestServices } from '../support/createTestServices';
import { renderApp } from '../support/renderApp';
import { backgroundApp, pressControl } from '../support/userActions';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: async () => 3,
  authenticateAsync: jest.fn(),
}));

const systemPrompt = jest.mocked(authenticateAsync);

test('two minutes in the background lock the app, and failed biometrics fall back to the passcode', async () => {
  const services = createTestServices();
  services.deviceAuthenticator.authenticate.mockImplementation(nativeAuthenticator.authenticate);
  systemPrompt.mockResolvedValueOnce({ success: true });
  await renderApp({ services, settings: { lockEnabled: true } });
  expect(await screen.findByRole('button', { name: 'New entry' })).toBeOnTheScreen();

  systemPrompt.mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  await backgroundApp(services, 120_000);
  expect(screen.getByText('Ampoule is locked')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New entry' })).toBeNull();

  // The face is not recognized, so only a prompt that allows the passcode can succeed.
  systemPrompt.mockImplementationOnce(async ({ disableDeviceFallback }) =>
    disableDeviceFallback ? { success: false, error: 'authentication_failed' } : { success: true },
  );
  await pressControl('Unlock');
  expect(screen.getByRole('button', { name: 'New entry' })).toBeOnTheScreen();
});
