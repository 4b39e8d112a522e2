import type { SecurityServices } from '../../../src/services/security/securityServices';
import type { TestCoreServices } from '../createTestCoreServices';

export function createTestSecurityServices(_core: TestCoreServices): SecurityServices {
  return {};
}
