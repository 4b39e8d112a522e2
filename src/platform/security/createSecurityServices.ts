import type { SecurityServices } from '../../services/security/securityServices';
import { nativeAuthenticator } from './nativeAuthenticator';
import { nativeDocuments } from './nativeDocuments';
import { setAppSwitcherProtection } from './setAppSwitcherProtection';

export function createSecurityServices(): SecurityServices {
  return {
    documents: nativeDocuments,
    deviceAuthenticator: nativeAuthenticator,
    setAppSwitcherProtection,
  };
}
