import type { FeatureArea } from '../../navigation/featureArea';

export const aiArea: FeatureArea = {};
