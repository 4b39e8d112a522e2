import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { ListCard } from '../../components/lists/ListCard';
import { ListRow } from '../../components/lists/ListRow';
import { SwipeRow } from '../../components/lists/SwipeRow';
import { VirtualList } from '../../components/lists/VirtualList';
import {
  listLabPanels,
  PANEL_PAGE_SIZE,
  type LabPanelSummary,
} from '../../database/labsRepository';
import { useFormatter } from '../../hooks/useFormatter';
import { useSizedPagedQuery } from '../../hooks/usePagedQuery';
import { NoLabResults } from './NoLabResults';
import { usePanelDeletion } from './usePanelDeletion';

function PanelCard({ panel }: { panel: LabPanelSummary }): ReactElement {
  const { navigate } = useNavigation();
  const formatter = useFormatter();
  const createDeletion = usePanelDeletion();
  const markerCount = formatter.formatCount(panel.markerCount, 'marker');
  const flagLabel = panel.flaggedCount > 0 ? `${panel.flaggedCount} flagged` : undefined;
  return (
    <SwipeRow deletion={createDeletion(panel.id)} isCard>
      <ListCard>
        <ListRow
          title={formatter.formatDate(panel.localDate, 'medium')}
          subtitle={panel.labName ? `${panel.labName} · ${markerCount}` : markerCount}
          trailing={flagLabel && <Badge label={flagLabel} tone="danger" />}
          trailingLabel={flagLabel}
          onPress={() => navigate('LabPanel', { panelId: panel.id })}
        />
      </ListCard>
    </SwipeRow>
  );
}

export function PanelList(): ReactElement {
  const { records, loadMore } = useSizedPagedQuery(PANEL_PAGE_SIZE, listLabPanels);
  return (
    <VirtualList
      items={records}
      getKey={(panel) => panel.id}
      renderItem={(panel) => <PanelCard key={panel.id} panel={panel} />}
      onEndReached={loadMore}
      emptyState={<NoLabResults />}
    />
  );
}
