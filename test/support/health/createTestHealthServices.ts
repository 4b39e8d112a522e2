import type { HealthServices } from '../../../src/services/health/healthServices';
import type { TestCoreServices } from '../createTestCoreServices';

export function createTestHealthServices(_core: TestCoreServices): HealthServices {
  return {};
}
