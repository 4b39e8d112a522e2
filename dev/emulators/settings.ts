import firebaseConfig from '../../firebase.dev.json';

/** The "demo-" prefix keeps the Firebase CLI and SDKs away from every real project. */
export const EMULATOR_PROJECT_ID = 'demo-ampoule';

export const EMULATOR_APP_OPTIONS = { projectId: EMULATOR_PROJECT_ID, apiKey: 'demo-api-key' };

export const EMULATORS = firebaseConfig.emulators;

export const AUTH_EMULATOR_URL = `http://${EMULATORS.auth.host}:${EMULATORS.auth.port}`;

/** A free account that exists only in the Auth emulator. */
export const TEST_LOGIN = { email: 'tester@example.com', password: 'ampoule-preview' };
