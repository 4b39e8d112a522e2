import { classifyFault, StartupError } from './startupFault';

test.each([
  ['Error code 11: database disk image is malformed', 'corruptDatabase'],
  ['Error code 7: out of memory', 'corruptDatabase'],
  // expo-sqlite on Android appends the code as a character.
  ['Error code \u0007: out of memory', 'corruptDatabase'],
  ['Error code 13: database or disk is full', 'diskFull'],
  ['write failed: ENOSPC (No space left on device)', 'diskFull'],
  ['Error code 1: no such column: dose', 'failedMigration'],
])('a migration that fails with %j is diagnosed as %s', (message, expectedFault) => {
  const cause = new Error('Failed to run the query', { cause: new Error(message) });
  expect(classifyFault(new StartupError('failedMigration', cause))).toBe(expectedFault);
});

test('any other error is unexpected', () => {
  expect(classifyFault(new TypeError('undefined is not a function'))).toBe('unexpected');
});
