import type { FeatureArea } from '../../navigation/featureArea';
import { AccountScreen } from './account/AccountScreen';
import { PaywallScreen } from './paywall/PaywallScreen';
import { PremiumProvider } from './PremiumProvider';
import { SubscriptionSection } from './SubscriptionSection';

export const premiumArea: FeatureArea = {
  screens: { Paywall: PaywallScreen, Account: AccountScreen },
  settingsSections: [SubscriptionSection],
  Provider: PremiumProvider,
};
