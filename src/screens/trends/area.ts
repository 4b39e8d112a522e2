import type { FeatureArea } from '../../navigation/featureArea';

export const trendsArea: FeatureArea = {};
