import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { PhotoFiles } from '../../../src/services/photos/photoAdapters';

export function createNodePhotoFiles(directory: string): PhotoFiles {
  mkdirSync(directory, { recursive: true });
  return {
    readFile: async (name) =>
      existsSync(join(directory, name)) ? readFileSync(join(directory, name)) : null,
    writeFile: async (name, bytes) => writeFileSync(join(directory, name), bytes),
    deleteFile: async (name) => rmSync(join(directory, name), { force: true }),
    listFiles: async () => readdirSync(directory),
  };
}
