/** SQLite's wording, then Android's, then that of iOS. */
const DISK_FULL_PATTERN = /disk is full|no space left|ENOSPC|out of space|enough space/i;

/** True if the message of `error`, or of any error in its `cause` chain, matches `pattern`. */
export function matchesErrorChain(error: unknown, pattern: RegExp): boolean {
  if (!(error instanceof Error)) return false;
  return pattern.test(error.message) || matchesErrorChain(error.cause, pattern);
}

export function isDiskFullError(error: unknown): boolean {
  return matchesErrorChain(error, DISK_FULL_PATTERN);
}

/** Says, in the user's words, why a write failed. */
export function describeSaveError(error: unknown): string {
  return isDiskFullError(error)
    ? 'Not saved: your phone is out of storage. Free some space, then try again.'
    : 'Not saved: your journal could not be written. Nothing was changed, so please try again.';
}
