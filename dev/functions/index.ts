import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { createCallables } from '../../functions/src/callables';
import { sampleModel } from './sampleModel';
import { sampleStore } from './sampleStore';

export const { scanMeal, askAssistant, syncEntitlement } = createCallables({
  auth: getAuth(initializeApp()),
  createModel: () => sampleModel,
  createStores: () => ({ 'app-store': sampleStore, 'play-store': sampleStore }),
});
