import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { DeviceAuthenticator } from '../../services/security/securityServices';

export const nativeAuthenticator: DeviceAuthenticator = {
  async authenticate(promptMessage) {
    // isEnrolledAsync covers only biometrics; the enrolled level also covers the passcode.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
    const { success } = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
    return success ? 'success' : 'failure';
  },
};
