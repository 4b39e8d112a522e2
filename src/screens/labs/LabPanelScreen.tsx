import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { VirtualList } from '../../components/lists/VirtualList';
import { FixedScreen } from '../../components/screen/FixedScreen';
import { findLabPanel } from '../../database/labsRepository';
import { useFormatter } from '../../hooks/useFormatter';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import type { RouteProps } from '../../navigation/routes';
import { LabDisclaimer } from './LabDisclaimer';
import { MarkerCard } from './MarkerCard';
import { NoLabResults } from './NoLabResults';

export function LabPanelScreen({ route, navigation }: RouteProps<'LabPanel'>): ReactElement | null {
  const { panelId } = route.params;
  const formatter = useFormatter();
  const panel = useJournalQuery(findLabPanel, panelId);
  useGoBackWhen(panel === null);
  if (panel === null) return null;
  return (
    <FixedScreen
      title={formatter.formatDate(panel.localDate, 'medium')}
      subtitle={panel.labName ?? undefined}
      actions={
        <IconButton
          icon="create-outline"
          label="Edit panel"
          onPress={() => navigation.navigate('LabPanelForm', { panelId })}
        />
      }
    >
      <VirtualList
        items={panel.markers}
        getKey={(result) => result.id}
        renderItem={(result) => <MarkerCard result={result} isDateHidden />}
        footer={<LabDisclaimer />}
        emptyState={<NoLabResults />}
      />
    </FixedScreen>
  );
}
