import type { FeatureArea } from '../../navigation/featureArea';

export const dosesArea: FeatureArea = {};
