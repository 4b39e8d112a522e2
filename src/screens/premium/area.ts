import type { FeatureArea } from '../../navigation/featureArea';
import { PaywallScreen } from './paywall/PaywallScreen';
import { PremiumProvider } from './PremiumProvider';

export const premiumArea: FeatureArea = {
  screens: { Paywall: PaywallScreen },
  Provider: PremiumProvider,
};
