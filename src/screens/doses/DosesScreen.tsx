import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { FixedScreen } from '../../components/screen/FixedScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SideEffectsPanel } from '../sideEffects/SideEffectsPanel';
import { HistoryPanel } from './HistoryPanel';
import { SitesPanel } from './SitesPanel';

const VIEW_OPTIONS = [
  { value: 'sites', label: 'Sites' },
  { value: 'history', label: 'History' },
  { value: 'sideEffects', label: 'Side effects' },
] as const;

export function DosesScreen(): ReactElement {
  const { navigate } = useNavigation();
  const [view, setView] = useState<(typeof VIEW_OPTIONS)[number]['value']>('sites');
  return (
    <FixedScreen
      title="Doses"
      actions={
        <>
          <IconButton icon="cube-outline" label="Inventory" onPress={() => navigate('Inventory')} />
          <IconButton
            icon="calendar-outline"
            label="Schedules"
            onPress={() => navigate('Schedules')}
          />
        </>
      }
      toolbar={
        <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
      }
    >
      {view === 'sites' && <SitesPanel />}
      {view === 'history' && <HistoryPanel />}
      {view === 'sideEffects' && <SideEffectsPanel />}
    </FixedScreen>
  );
}
