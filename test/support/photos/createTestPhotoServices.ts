import type { PhotoServices } from '../../../src/services/photos/photoServices';
import type { TestCoreServices } from '../createTestCoreServices';

export function createTestPhotoServices(_core: TestCoreServices): PhotoServices {
  return {};
}
