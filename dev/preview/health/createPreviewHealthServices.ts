import type { CoreServices } from '../../../src/services/coreServices';
import type { HealthServices } from '../../../src/services/health/healthServices';

export async function createPreviewHealthServices(_core: CoreServices): Promise<HealthServices> {
  return {};
}
