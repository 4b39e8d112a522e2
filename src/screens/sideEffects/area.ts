import type { FeatureArea } from '../../navigation/featureArea';
import { SideEffectFormScreen } from './SideEffectFormScreen';
import { SideEffectsScreen } from './SideEffectsScreen';

export const sideEffectsArea: FeatureArea = {
  screens: {
    SideEffects: SideEffectsScreen,
    SideEffectForm: SideEffectFormScreen,
  },
};
