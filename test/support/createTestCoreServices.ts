import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type {
  CoreServices,
  Lifecycle,
  LifecycleState,
  PickerRequest,
} from '../../src/services/coreServices';
import { createMemoryStorage, type MemoryStorage } from './createMemoryStorage';
import { createNodeDatabaseFiles } from './nodeDatabaseFiles';
import { createTestClock, type TestClock } from './testClock';
import { TEST_LOCALE } from './testLocale';

type TestLifecycle = Lifecycle & { setState(state: LifecycleState): void };

export interface TestCoreServices extends CoreServices {
  clock: TestClock;
  lifecycle: TestLifecycle;
  secretStorage: MemoryStorage;
  plainStorage: MemoryStorage;
  dateTimePicker: {
    presentation: 'dialog';
    open: jest.Mock<Promise<string | null>, [PickerRequest]>;
  };
  /** The temporary directory that holds this phone's files. */
  directory: string;
}

const directories: string[] = [];
afterAll(() =>
  directories.forEach((directory) => rmSync(directory, { recursive: true, force: true })),
);

function createTestLifecycle(): TestLifecycle {
  const listeners = new Set<(state: LifecycleState) => void>();
  let currentState: LifecycleState = 'active';
  return {
    getState: () => currentState,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setState(state) {
      currentState = state;
      listeners.forEach((listener) => listener(state));
    },
  };
}

export function createTestCoreServices(): TestCoreServices {
  const directory = mkdtempSync(join(tmpdir(), 'ampoule-'));
  directories.push(directory);
  return {
    directory,
    clock: createTestClock(),
    locale: TEST_LOCALE,
    generateId: randomUUID,
    generateRandomBytes: async (byteCount) => randomBytes(byteCount),
    databaseFiles: createNodeDatabaseFiles(directory),
    secretStorage: createMemoryStorage(),
    plainStorage: createMemoryStorage(),
    lifecycle: createTestLifecycle(),
    device: {
      playHaptic: jest.fn(),
      openSystemSettings: jest.fn(),
      interceptBackButton: jest.fn(() => jest.fn()),
      overrideColorScheme: jest.fn(() => jest.fn()),
      hideSplashScreen: jest.fn(),
    },
    dateTimePicker: { presentation: 'dialog', open: jest.fn() },
  };
}
