export function isDiskFullError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return /disk is full|no space left|ENOSPC/i.test(error.message) || isDiskFullError(error.cause);
}

/** Says, in the user's words, why a write failed. */
export function describeSaveError(error: unknown): string {
  return isDiskFullError(error)
    ? 'Not saved: your phone is out of storage. Free some space, then try again.'
    : 'Not saved: your journal could not be written. Nothing was changed, so please try again.';
}
