import { act, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../src/App';
import type { Database } from '../../src/database/database';
import { saveGoals } from '../../src/database/goalsRepository';
import { DEFAULT_GOALS } from '../../src/domain/goals/goals';
import type { Settings } from '../../src/domain/settings/settings';
import { saveSettings } from '../../src/services/settingsStorage';
import { openSession } from '../../src/services/startup/openSession';
import { createTestServices, type TestServices } from './createTestServices';

interface RenderAppOptions {
  services?: TestServices;
  settings?: Partial<Settings>;
  /** Writes the starting records. */
  seed?(database: Database): void;
}

/** Launches the app on whatever `services` hold: a first launch, or a relaunch after `unmount`. */
export async function launchApp(services: TestServices): Promise<void> {
  render(<App services={services} />);
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
  await act(async () => undefined);
}

/** Launches an onboarded app over a real encrypted database, which it also returns for reading. */
export async function renderApp({
  services = createTestServices(),
  settings,
  seed,
}: RenderAppOptions = {}): Promise<{ services: TestServices; database: Database }> {
  const session = await openSession(services);
  session.journal.write((database) => {
    saveGoals(database, DEFAULT_GOALS);
    seed?.(database);
  });
  await saveSettings(services.plainStorage, { ...session.settings, ...settings });
  await launchApp(services);
  return { services, database: session.journal.database };
}
