import type { CoreServices } from '../../../src/services/coreServices';
import type { SecurityServices } from '../../../src/services/security/securityServices';

export async function createPreviewSecurityServices(
  _core: CoreServices,
): Promise<SecurityServices> {
  return {};
}
