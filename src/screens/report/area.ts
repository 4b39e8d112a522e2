import type { FeatureArea } from '../../navigation/featureArea';

export const reportArea: FeatureArea = {};
