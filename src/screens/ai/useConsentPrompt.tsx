import { useOverlayPrompt } from '../../components/overlays/useOverlayPrompt';
import { useServices } from '../../hooks/useServices';
import { useSettingsStore, useUpdateSettings } from '../../hooks/useSettings';
import { ConsentSheet } from './ConsentSheet';

/** The returned function asks for consent if needed, and resolves to whether it has been given. */
export function useConsentPrompt(): () => Promise<boolean> {
  const { clock } = useServices();
  const settingsStore = useSettingsStore();
  const updateSettings = useUpdateSettings();
  const prompt = useOverlayPrompt();
  return async () => {
    if (settingsStore.getState().settings.aiConsentAt !== null) return true;
    const isAllowed = await prompt<boolean>((resolve) => <ConsentSheet onClose={resolve} />);
    return isAllowed && updateSettings({ aiConsentAt: clock.getTime() });
  };
}
