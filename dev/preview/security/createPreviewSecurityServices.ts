import type {
  DeviceAuthenticator,
  SecurityServices,
} from '../../../src/services/security/securityServices';
import { conditionsStore, simulateCall } from '../../standIns/conditions';
import { browserDocuments } from './browserDocuments';

/** A browser dialog stands in for the biometric prompt. Denied permissions mean no passcode. */
const browserAuthenticator: DeviceAuthenticator = {
  async authenticate(promptMessage) {
    await simulateCall('authenticate');
    if (conditionsStore.getState().isPermissionDenied) return 'unavailable';
    const isAccepted = window.confirm(`${promptMessage}\n\nOK stands in for a recognized face.`);
    return isAccepted ? 'success' : 'failure';
  },
};

export function createPreviewSecurityServices(): SecurityServices {
  return {
    documents: browserDocuments,
    deviceAuthenticator: browserAuthenticator,
    setAppSwitcherProtection: async () => undefined,
  };
}
