import type { FeatureArea } from '../../navigation/featureArea';

export const insightsArea: FeatureArea = {};
