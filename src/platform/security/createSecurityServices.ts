import type { SecurityServices } from '../../services/security/securityServices';

export function createSecurityServices(): SecurityServices {
  return {};
}
