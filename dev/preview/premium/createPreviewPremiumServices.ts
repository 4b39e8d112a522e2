import type { CoreServices } from '../../../src/services/coreServices';
import type { PremiumServices } from '../../../src/services/premium/premiumServices';

export async function createPreviewPremiumServices(_core: CoreServices): Promise<PremiumServices> {
  return {};
}
