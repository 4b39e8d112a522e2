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

test('with the lock on, iOS blurs and Android renews the secure flag', async () => {
  await setAppSwitcherProtection(true);
  expect(mockCalls).toEqual(
    Platform.select({ ios: ['unblur', 'blur 1'], android: ['allow', 'prevent'] }),
  );
});

test('with the lock off, iOS blurs and Android allows screenshots', async () => {
  await setAppSwitcherProtection(false);
  expect(mockCalls).toEqual(Platform.select({ ios: ['unblur', 'blur 1'], android: ['allow'] }));
});
