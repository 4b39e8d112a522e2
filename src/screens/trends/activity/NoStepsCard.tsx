import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ModuleCard } from '../../../components/ModuleCard';
import { useSetting } from '../../../hooks/useSettings';
import { STEPS_CARD } from '../modules';
import { useHealthStore } from './HealthProvider';

/** The steps card on Home or Trends while there are no steps to show. */
export function NoStepsCard({ onOpen }: { onOpen(): void }): ReactElement {
  const { navigate } = useNavigation();
  const isConnected = useSetting('healthConnected');
  const isSyncing = useStore(useHealthStore(), ({ status }) => status === 'syncing');
  const connectedMessage = isSyncing ? 'Reading…' : 'No recent steps';
  const action = isConnected
    ? { label: 'Details', accessibilityLabel: 'Activity details', onPress: onOpen }
    : {
        label: 'Connect',
        accessibilityLabel: 'Connect in Settings',
        onPress: () => navigate('HealthSettings'),
      };
  return (
    <ModuleCard {...STEPS_CARD} onPress={onOpen}>
      <AppText variant="caption" color="muted">
        {isConnected ? connectedMessage : 'Not connected'}
      </AppText>
      <Button {...action} tone="success" isCompact style={{ marginTop: 'auto' }} />
    </ModuleCard>
  );
}
