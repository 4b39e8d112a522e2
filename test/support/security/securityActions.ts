import { readFileSync } from 'node:fs';
import type { BackupSource } from '../../../src/services/backup/readBackup';
import type { TestServices } from '../createTestServices';
import { fillField, pressControl } from '../userActions';

/** Goes from a screen with a "Restore a backup" button to the backup's summary or its refusal. */
export async function openBackupFile(services: TestServices, source: BackupSource): Promise<void> {
  await pressControl('Restore a backup');
  services.documents.queuePick('journal.ampoule', readFileSync(source.uri));
  await pressControl('Choose a file');
  await fillField('Passphrase', source.passphrase);
  await pressControl('Open backup');
}

export async function deleteAllData(): Promise<void> {
  await pressControl(/^Delete all data/);
  await pressControl('Continue');
  await pressControl('Delete everything');
}
