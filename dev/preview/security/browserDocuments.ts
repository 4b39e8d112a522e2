import type { Documents } from '../../../src/services/security/documents';
import { simulateCall } from '../../standIns/conditions';

const objectUrls = new Set<string>();

function createObjectUrl(blob: Blob): string {
  const url = URL.createObjectURL(blob);
  objectUrls.add(url);
  return url;
}

function chooseFile(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

async function downloadFile(fileName: string, url: string): Promise<void> {
  await simulateCall('share');
  // The preview's report is HTML, because a browser cannot print to a file.
  const download = url.startsWith('data:text/html') ? `${fileName}.html` : fileName;
  Object.assign(document.createElement('a'), { href: url, download }).click();
}

/** The browser's file chooser stands in for the picker, and a download for the share sheet. */
export const browserDocuments: Documents = {
  async pickDocument() {
    const file = await chooseFile();
    if (!file) return null;
    await simulateCall('pickDocument');
    return {
      name: file.name,
      byteCount: file.size,
      uri: createObjectUrl(file),
      readText: () => file.text(),
    };
  },
  shareText: (fileName, text) => downloadFile(fileName, createObjectUrl(new Blob([text]))),
  shareFile: downloadFile,
  deleteTemporaryFiles() {
    objectUrls.forEach((url) => URL.revokeObjectURL(url));
    objectUrls.clear();
  },
};
