import type { PremiumServices } from '../../../src/services/premium/premiumServices';
import type { TestCoreServices } from '../createTestCoreServices';

export function createTestPremiumServices(_core: TestCoreServices): PremiumServices {
  return {};
}
