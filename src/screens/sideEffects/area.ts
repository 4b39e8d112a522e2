import type { FeatureArea } from '../../navigation/featureArea';

export const sideEffectsArea: FeatureArea = {};
