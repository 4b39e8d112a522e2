import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { nativeAuthenticator } from './nativeAuthenticator';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));

const PASSCODE_LEVEL = 1;

test('a phone without a passcode is unavailable', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(0);
  expect(await nativeAuthenticator.authenticate('Unlock')).toBe('unavailable');
});

test('a passcode without biometrics is enough', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(PASSCODE_LEVEL);
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
  expect(await nativeAuthenticator.authenticate('Unlock')).toBe('success');
});

test.each(['user_cancel', 'lockout', 'not_available', 'not_enrolled', 'unknown: -1000'])(
  'on a phone with a passcode, %s is a failure',
  async (error) => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(PASSCODE_LEVEL);
    jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });
    expect(await nativeAuthenticator.authenticate('Unlock')).toBe('failure');
  },
);
