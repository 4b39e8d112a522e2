import { createStore, del, get, keys, set } from 'idb-keyval';
import type { PhotoFiles } from '../../../src/services/photos/photoAdapters';

const fileStore = createStore('ampoule-photos', 'files');

export const browserPhotoFiles: PhotoFiles = {
  readFile: async (name) => (await get<Uint8Array>(name, fileStore)) ?? null,
  writeFile: (name, bytes) => set(name, bytes, fileStore),
  deleteFile: (name) => del(name, fileStore),
  listFiles: () => keys<string>(fileStore),
};
