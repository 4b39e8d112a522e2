import type { CoreServices } from '../../../src/services/coreServices';
import type { PhotoServices } from '../../../src/services/photos/photoServices';

export async function createPreviewPhotoServices(_core: CoreServices): Promise<PhotoServices> {
  return {};
}
