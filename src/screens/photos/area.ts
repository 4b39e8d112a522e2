import type { FeatureArea } from '../../navigation/featureArea';

export const photosArea: FeatureArea = {};
