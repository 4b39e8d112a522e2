import { mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Documents, PickedDocument } from '../../../src/services/security/documents';

export interface TestDocuments extends Documents {
  /** What went to the share sheet, oldest first. */
  sharedFiles: { fileName: string; content: Buffer }[];
  /** Queues the result of the next pick. With an empty queue, the user cancels. */
  queuePick(name: string, content: string | Uint8Array): void;
}

/** Keeps its temporary files under `directory`. Its URIs are plain paths. */
export function createTestDocuments(directory: string): TestDocuments {
  const cacheDirectory = join(directory, 'documentCache');
  const queuedPicks: { name: string; content: string | Uint8Array }[] = [];
  const sharedFiles: TestDocuments['sharedFiles'] = [];

  function preparePath(fileName: string): string {
    mkdirSync(cacheDirectory, { recursive: true });
    return join(cacheDirectory, fileName);
  }

  return {
    sharedFiles,
    queuePick: (name, content) => void queuedPicks.push({ name, content }),
    async pickDocument(): Promise<PickedDocument | null> {
      const pick = queuedPicks.shift();
      if (!pick) return null;
      const uri = preparePath(pick.name);
      writeFileSync(uri, pick.content);
      return {
        name: pick.name,
        uri,
        byteCount: Buffer.byteLength(pick.content),
        readText: async () => readFileSync(uri, 'utf8'),
      };
    },
    async shareText(fileName, text) {
      writeFileSync(preparePath(fileName), text);
      sharedFiles.push({ fileName, content: Buffer.from(text) });
    },
    async shareFile(fileName, sourceUri) {
      const path = preparePath(fileName);
      renameSync(sourceUri, path);
      sharedFiles.push({ fileName, content: readFileSync(path) });
    },
    deleteTemporaryFiles: () => rmSync(cacheDirectory, { recursive: true, force: true }),
  };
}
