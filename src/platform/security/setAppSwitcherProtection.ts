import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

export async function setAppSwitcherProtection(isLockEnabled: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    // The blur blocks no screenshots, so it is always on. Each call to enable adds an observer.
    await disableAppSwitcherProtectionAsync();
    await enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
    return;
  }
  // A repeated preventScreenCaptureAsync is ignored, but a recreated activity has lost FLAG_SECURE.
  await allowScreenCaptureAsync();
  if (isLockEnabled) await preventScreenCaptureAsync();
}
