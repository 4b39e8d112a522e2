import type { PhotoPicker } from './photoPicker';
import type { PhotoStore } from './photoStore';

export interface PhotoServices {
  photoPicker: PhotoPicker;
  photoStore: PhotoStore;
}
