import type { FeatureArea } from '../../navigation/featureArea';

export const foodArea: FeatureArea = {};
