import type { PhotoServices } from '../../services/photos/photoServices';

export function createPhotoServices(): PhotoServices {
  return {};
}
