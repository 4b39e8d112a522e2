import type { FeatureArea } from '../../navigation/featureArea';

export const csvArea: FeatureArea = {};
