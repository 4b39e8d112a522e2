import { setTimeout } from 'node:timers/promises';
import { AUTH_EMULATOR_URL, EMULATOR_APP_OPTIONS, TEST_LOGIN } from './settings';

const POLL_INTERVAL_MS = 200;

async function waitUntilListening(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))) {
    // An unreferenced timer lets the process exit if the emulators fail to start.
    await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

/** Creates the login as soon as Auth listens, while the CLI is still loading the functions. */
export async function seedTestLogin(): Promise<void> {
  await waitUntilListening(AUTH_EMULATOR_URL);
  const response = await fetch(
    `${AUTH_EMULATOR_URL}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=${EMULATOR_APP_OPTIONS.apiKey}`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(TEST_LOGIN),
    },
  );
  if (!response.ok) throw new Error(`Seeding the test login failed: ${await response.text()}`);
  console.log(`Test login: ${TEST_LOGIN.email} / ${TEST_LOGIN.password}`);
}
