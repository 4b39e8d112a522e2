import type { DatabaseFiles } from '../../../src/services/databaseFiles';
import { JOURNAL_FILE_NAME } from '../../../src/services/startup/fileNames';
import { StartupError, type StartupFault } from '../../../src/services/startup/startupFault';

/** Makes the journal fail to open with `fault`, until a restore or a deletion replaces it. */
export function simulateStartupFault(files: DatabaseFiles, fault: StartupFault): DatabaseFiles {
  let isFaulty = true;
  return {
    ...files,
    open(fileName, hexKey) {
      if (isFaulty && fileName === JOURNAL_FILE_NAME) throw new StartupError(fault);
      return files.open(fileName, hexKey);
    },
    delete(fileName) {
      if (fileName === JOURNAL_FILE_NAME) isFaulty = false;
      files.delete(fileName);
    },
  };
}
