import type { PremiumServices } from '../../services/premium/premiumServices';

export function createPremiumServices(): PremiumServices {
  return {};
}
