import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { FixedScreen } from '../../components/screen/FixedScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { RouteProps } from '../../navigation/routes';
import { MarkerList } from './MarkerList';
import { PanelList } from './PanelList';

const VIEW_OPTIONS = [
  { value: 'markers', label: 'Markers' },
  { value: 'panels', label: 'Panels' },
] as const;

export function BloodworkScreen({ navigation }: RouteProps<'Bloodwork'>): ReactElement {
  const [view, setView] = useState<'markers' | 'panels'>('markers');
  return (
    <FixedScreen
      title="Bloodwork"
      actions={
        <IconButton
          icon="add"
          label="Add lab results"
          onPress={() => navigation.navigate('LabPanelForm', {})}
        />
      }
      toolbar={
        <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
      }
    >
      {view === 'markers' ? <MarkerList /> : <PanelList />}
    </FixedScreen>
  );
}
