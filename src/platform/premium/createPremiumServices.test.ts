import { getApps } from 'firebase/app';
import { TEST_LOGIN } from '../../../dev/emulators/settings';
import { createPremiumServices } from './createPremiumServices';

jest.mock('expo', () => ({ requireNativeModule: () => ({ store: 'play-store' }) }));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

function setFirebaseSettings(value) {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: value,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: value,
    EXPO_PUBLIC_FIREBASE_APP_ID: value,
  });
}

test('start-up and sign-out without a session do not initialize Firebase', async () => {
  setFirebaseSettings('demo-ampoule');
  const { account } = createPremiumServices();
  expect(await account.hasSession()).toBe(false);
  await account.signOut();
  expect(getApps()).toEqual([]);
});

test('a build without Firebase settings refuses sign-in as not-configured', async () => {
  setFirebaseSettings('');
  await expect(createPremiumServices().account.signIn(TEST_LOGIN)).rejects.toMatchObject({
    reason: 'not-configured',
  });
});
