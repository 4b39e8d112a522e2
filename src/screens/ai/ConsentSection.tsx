import type { ReactElement } from 'react';
import { ListCard } from '../../components/lists/ListCard';
import { SwitchRow } from '../../components/lists/SwitchRow';
import { useHasPremium } from '../../hooks/usePremium';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { useConsentPrompt } from './useConsentPrompt';

/** Gives or withdraws the consent. A free user who has never given it has nothing to set. */
export function ConsentSection(): ReactElement | null {
  const hasConsent = useSetting('aiConsentAt') !== null;
  const hasPremium = useHasPremium();
  const requireConsent = useConsentPrompt();
  const updateSettings = useUpdateSettings();
  if (!hasConsent && !hasPremium) return null;
  return (
    <ListCard label="Scanner and assistant">
      <SwitchRow
        icon="cloud-upload"
        title="Allow the AI service"
        subtitle="It gets only the photos and questions that you send"
        value={hasConsent}
        onChange={(isOn) => (isOn ? requireConsent() : updateSettings({ aiConsentAt: null }))}
      />
    </ListCard>
  );
}
