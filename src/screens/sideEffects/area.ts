import type { FeatureArea } from '../../navigation/featureArea';
import { PatternsScreen } from './patterns/PatternsScreen';
import { SideEffectFormScreen } from './SideEffectFormScreen';
import { SideEffectsScreen } from './SideEffectsScreen';

export const sideEffectsArea: FeatureArea = {
  screens: {
    SideEffects: SideEffectsScreen,
    SideEffectForm: SideEffectFormScreen,
    SideEffectPatterns: PatternsScreen,
  },
};
