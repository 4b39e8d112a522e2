import type { FeatureArea } from '../../navigation/featureArea';

export const labsArea: FeatureArea = {};
