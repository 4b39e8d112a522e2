import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

export async function setAppSwitcherProtection(isEnabled: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    await (isEnabled
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync());
    return;
  }
  // A repeated preventScreenCaptureAsync is ignored, but a recreated activity has lost FLAG_SECURE.
  await allowScreenCaptureAsync();
  if (isEnabled) await preventScreenCaptureAsync();
}
