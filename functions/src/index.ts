import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { defineSecret, defineString } from 'firebase-functions/params';
import { GoogleAuth } from 'google-auth-library';
import { createCallables } from './callables';
import { createChatCompletionsModel } from './model/chatCompletions';
import { createAppStoreVerifier } from './stores/appStore';
import { createPlayStoreVerifier } from './stores/playStore';

/** The app gives up after 30 s, so the upstream calls end early enough to report why. */
const MODEL_TIMEOUT_MS = 25_000;
const STORE_TIMEOUT_MS = 10_000;

const modelBaseUrl = defineString('MODEL_BASE_URL', {
  description: 'Address of a chat-completions server, without "/chat/completions"',
});
const modelName = defineString('MODEL_NAME', { description: 'A model that accepts images' });
const modelApiKey = defineSecret('MODEL_API_KEY');
const appStoreIssuerId = defineString('APP_STORE_ISSUER_ID');
const appStoreKeyId = defineString('APP_STORE_KEY_ID');
const appStorePrivateKey = defineSecret('APP_STORE_PRIVATE_KEY');

const googleAuth = new GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' });

export const { scanMeal, askAssistant, syncEntitlement } = createCallables({
  auth: getAuth(initializeApp()),
  modelSecrets: [modelApiKey],
  storeSecrets: [appStorePrivateKey],
  createModel: () =>
    createChatCompletionsModel({
      baseUrl: modelBaseUrl.value(),
      modelName: modelName.value(),
      apiKey: modelApiKey.value(),
      timeoutMs: MODEL_TIMEOUT_MS,
    }),
  createStores: () => ({
    'app-store': createAppStoreVerifier({
      productionUrl: 'https://api.storekit.apple.com',
      sandboxUrl: 'https://api.storekit-sandbox.apple.com',
      issuerId: appStoreIssuerId.value(),
      keyId: appStoreKeyId.value(),
      privateKey: appStorePrivateKey.value(),
      timeoutMs: STORE_TIMEOUT_MS,
    }),
    'play-store': createPlayStoreVerifier({
      baseUrl: 'https://androidpublisher.googleapis.com',
      getAccessToken: () => googleAuth.getAccessToken(),
      timeoutMs: STORE_TIMEOUT_MS,
    }),
  }),
});
