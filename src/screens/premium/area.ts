import type { FeatureArea } from '../../navigation/featureArea';

export const premiumArea: FeatureArea = {};
