import type { FeatureArea } from '../../navigation/featureArea';

export const schedulesArea: FeatureArea = {};
