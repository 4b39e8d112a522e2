import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
} from 'expo-image-picker';
import type { SystemPicker } from '../../services/photos/photoAdapters';

const OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], exif: true };

export const expoSystemPicker: SystemPicker = {
  async pickImage(source) {
    // The library picker runs outside the app and needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launchPicker(OPTIONS)).assets?.[0];
    if (!asset) return { status: 'cancelled' };
    return { status: 'picked', uri: asset.uri, exifDateTime: asset.exif?.DateTimeOriginal };
  },
  async takePendingUri() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
  },
};
