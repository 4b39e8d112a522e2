import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from '../../services/photos/photoAdapters';

const DIRECTORY_NAME = 'photos';

function getDirectory(): Directory {
  return new Directory(Paths.document, DIRECTORY_NAME);
}

export const expoPhotoFiles: PhotoFiles = {
  async readFile(name) {
    const file = new File(getDirectory(), name);
    return file.exists ? file.bytes() : null;
  },
  async writeFile(name, bytes) {
    const directory = getDirectory();
    directory.create({ idempotent: true });
    new File(directory, name).write(bytes);
  },
  async deleteFile(name) {
    const file = new File(getDirectory(), name);
    if (file.exists) file.delete();
  },
  async listFiles() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
};
