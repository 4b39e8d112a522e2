import { CipherInactiveError } from '../databaseFiles';
import { isDiskFullError, matchesErrorChain } from '../describeSaveError';

export type StartupFault =
  | 'missingKey'
  | 'unreadableKeychain'
  | 'corruptDatabase'
  | 'failedMigration'
  | 'newerDatabase'
  | 'diskFull'
  | 'inactiveCipher'
  | 'incompleteErase'
  | 'unexpected';

export class StartupError extends Error {
  constructor(
    readonly fault: StartupFault,
    cause?: unknown,
  ) {
    super(`Start-up failed with fault ${fault}`, { cause });
  }
}

/**
 * SQLCipher reports a wrong key and a damaged first page alike. Once another page has failed its
 * HMAC, it answers the connection's later reads with "out of memory".
 */
const CORRUPTION_PATTERN =
  /file is not a database|disk image is malformed|Error code .: out of memory/;

export function isCorruptionError(error: unknown): boolean {
  return matchesErrorChain(error, CORRUPTION_PATTERN);
}

/** A full disk or a damaged file is the more specific diagnosis, whichever step it interrupts. */
export function classifyFault(error: unknown): StartupFault {
  if (isDiskFullError(error)) return 'diskFull';
  if (isCorruptionError(error)) return 'corruptDatabase';
  if (error instanceof CipherInactiveError) return 'inactiveCipher';
  return error instanceof StartupError ? error.fault : 'unexpected';
}
