import type { FirebaseOptions } from 'firebase/app';
import { Linking } from 'react-native';
import storeBilling from '../../../modules/store-billing';
import { createBilling } from '../../services/premium/createBilling';
import type { PremiumServices } from '../../services/premium/premiumServices';
import { keychainStorage } from '../keychainStorage';
import { createFirebaseBackend } from './createFirebaseBackend';
import { createKeychainConnection } from './createKeychainConnection';
import { createNetwork } from './createNetwork';

function readFirebaseOptions(): FirebaseOptions | null {
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  const appId = process.env.EXPO_PUBLIC_FIREBASE_APP_ID;
  return apiKey && projectId && appId ? { apiKey, projectId, appId } : null;
}

export function createPremiumServices(): PremiumServices {
  const backend = createFirebaseBackend(
    createKeychainConnection(readFirebaseOptions(), keychainStorage),
  );
  return {
    ...backend,
    billing: createBilling(storeBilling, backend.callables),
    network: createNetwork(),
    legalLinks: {
      termsUrl: process.env.EXPO_PUBLIC_TERMS_URL || null,
      privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL || null,
    },
    supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL || null,
    openUrl: (url) => Linking.openURL(url),
  };
}
