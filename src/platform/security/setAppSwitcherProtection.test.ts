import { Platform } from 'react-native';
import { setAppSwitcherProtection } from './setAppSwitcherProtection';

const mockCalls = [];
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: async (intensity) => mockCalls.push(`blur ${intensity}`),
  disableAppSwitcherProtectionAsync: async () => mockCalls.push('unblur'),
  preventScreenCaptureAsync: async () => mockCalls.push('prevent'),
  allowScreenCaptureAsync: async () => mockCalls.push('allow'),
}));

beforeEach(() => void mockCalls.splice(0));

test('enabling blurs on iOS and renews the secure flag on Android', async () => {
  await setAppSwitcherProtection(true);
  expect(mockCalls).toEqual(Platform.select({ ios: ['blur 1'], android: ['allow', 'prevent'] }));
});

test('disabling removes the protection', async () => {
  await setAppSwitcherProtection(false);
  expect(mockCalls).toEqual(Platform.select({ ios: ['unblur'], android: ['allow'] }));
});
