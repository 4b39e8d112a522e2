import type { FeatureArea } from '../../navigation/featureArea';
import { BloodworkScreen } from './BloodworkScreen';
import { LabMarkerScreen } from './LabMarkerScreen';
import { LabPanelFormScreen } from './LabPanelFormScreen';
import { LabPanelScreen } from './LabPanelScreen';

export const labsArea: FeatureArea = {
  screens: {
    Bloodwork: BloodworkScreen,
    LabMarker: LabMarkerScreen,
    LabPanel: LabPanelScreen,
    LabPanelForm: LabPanelFormScreen,
  },
};
