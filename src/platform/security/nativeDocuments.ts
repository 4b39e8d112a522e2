import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Documents } from '../../services/security/documents';

const SHARE_DIRECTORY_NAME = 'Share';

/** expo-document-picker and expo-print choose the other two names. */
const TEMPORARY_DIRECTORY_NAMES = [SHARE_DIRECTORY_NAME, 'DocumentPicker', 'Print'];

function prepareSharedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export const nativeDocuments: Documents = {
  async pickDocument() {
    // Providers disagree on the MIME types of CSV and backup files, so no type is filtered out.
    const result = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) return null;
    const { name, uri } = asset;
    const file = new File(uri);
    return {
      name,
      uri,
      byteCount: file.size,
      // File.text() rejects invalid UTF-8 on iOS; TextDecoder substitutes U+FFFD.
      readText: async () => new TextDecoder().decode(await file.bytes()),
    };
  },
  async shareText(fileName, text) {
    const file = prepareSharedFile(fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri);
  },
  async shareFile(fileName, sourceUri) {
    const file = prepareSharedFile(fileName);
    await new File(sourceUri).move(file, { overwrite: true });
    await shareAsync(file.uri);
  },
  deleteTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
