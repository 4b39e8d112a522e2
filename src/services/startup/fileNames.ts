export const JOURNAL_FILE_NAME = 'journal.db';
/** A backup while it is written, or the working copy of one while it is read. */
export const BACKUP_FILE_NAME = 'backup.db';
/** The journal that a restore builds beside the current one. */
export const STAGED_FILE_NAME = 'staged.db';
