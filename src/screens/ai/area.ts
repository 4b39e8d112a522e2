import type { FeatureArea } from '../../navigation/featureArea';
import { AssistantScreen } from './assistant/AssistantScreen';
import { ConversationScreen } from './assistant/ConversationScreen';
import { ConsentSection } from './ConsentSection';
import { MealScannerScreen } from './scanner/MealScannerScreen';

export const aiArea: FeatureArea = {
  screens: {
    MealScanner: MealScannerScreen,
    Assistant: AssistantScreen,
    Conversation: ConversationScreen,
  },
  settingsSections: [ConsentSection],
};
