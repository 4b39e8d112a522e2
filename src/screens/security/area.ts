import type { FeatureArea } from '../../navigation/featureArea';

export const securityArea: FeatureArea = {};
