import type { Documents } from './documents';

/** `unavailable`: the phone has no passcode, so it cannot identify its owner. */
export type AuthenticationResult = 'success' | 'failure' | 'unavailable';

export interface DeviceAuthenticator {
  /** Shows the system's biometric prompt, which falls back to the device passcode. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}

export interface SecurityServices {
  documents: Documents;
  deviceAuthenticator: DeviceAuthenticator;
  /** Hides the content in the app switcher. On Android, `isLockEnabled` also blocks screenshots. */
  setAppSwitcherProtection(isLockEnabled: boolean): Promise<void>;
}
