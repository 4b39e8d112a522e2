import { readFileSync } from 'node:fs';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { EMULATOR_PROJECT_ID, EMULATORS } from '../../dev/emulators/settings';
import { createActiveClaim } from './fixtures';

const OWNER_DOCUMENT = 'users/alice';

let environment: RulesTestEnvironment;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: EMULATOR_PROJECT_ID,
    firestore: { ...EMULATORS.firestore, rules: readFileSync('firestore.rules', 'utf8') },
  });
  await environment.withSecurityRulesDisabled((context) =>
    context.firestore().doc(OWNER_DOCUMENT).set({ uid: 'alice' }),
  );
});

afterAll(() => environment.cleanup());

describe.each([
  ['the owner', () => environment.authenticatedContext('alice')],
  [
    'a premium owner',
    () => environment.authenticatedContext('alice', { entitlement: createActiveClaim() }),
  ],
  ['a stranger', () => environment.authenticatedContext('bob')],
  ['an anonymous client', () => environment.unauthenticatedContext()],
])('%s', (_description, createContext) => {
  const getDocument = (path = OWNER_DOCUMENT) => createContext().firestore().doc(path);

  test.each([
    ['read a document', () => getDocument().get()],
    ['list a collection', () => getDocument().parent.get()],
    ['create a document', () => getDocument(`${OWNER_DOCUMENT}/meals/1`).set({ uid: 'alice' })],
    ['delete a document', () => getDocument().delete()],
    ['write an entitlement', () => getDocument('entitlements/alice').set(createActiveClaim())],
    ['write a role', () => getDocument().update({ role: 'admin' })],
  ])('cannot %s', async (_operation, runOperation) => {
    await expect(runOperation()).rejects.toMatchObject({ code: 'permission-denied' });
  });
});
