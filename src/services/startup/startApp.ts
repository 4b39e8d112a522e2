import { deleteOrphanedPhotos } from '../photos/photoRecords';
import { eraseAllData } from '../security/eraseAllData';
import type { Services } from '../services';
import { BACKUP_FILE_NAME } from './fileNames';
import { openSession, type Session } from './openSession';
import { classifyFault, type StartupFault } from './startupFault';

/** `restore` follows a committed restore. `erase` deletes all data before the journal opens. */
export type StartReason = 'launch' | 'restore' | 'erase';

export type StartResult =
  { status: 'ready'; session: Session } | { status: 'failed'; fault: StartupFault };

function sweepTemporaryFiles({ documents, databaseFiles }: Services): void {
  try {
    documents.deleteTemporaryFiles();
    databaseFiles.delete(BACKUP_FILE_NAME);
  } catch {
    // A leftover file must not keep the journal closed. The next start sweeps again.
  }
}

/** The journal of a previous session must be closed. */
export async function startApp(services: Services, reason: StartReason): Promise<StartResult> {
  sweepTemporaryFiles(services);
  try {
    if (reason === 'erase') await eraseAllData(services);
  } catch {
    return { status: 'failed', fault: 'incompleteErase' };
  }
  try {
    const session = await openSession(services);
    await deleteOrphanedPhotos(services.photoStore, session.journal.database);
    return { status: 'ready', session };
  } catch (error) {
    return { status: 'failed', fault: classifyFault(error) };
  }
}
