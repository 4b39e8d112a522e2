import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { HistoryList } from '../../components/lists/HistoryList';
import { FixedScreen } from '../../components/screen/FixedScreen';
import type { LocalDate } from '../../domain/time/localDate';
import type { PagedRecords } from '../../hooks/usePagedQuery';
import type { TrendModule } from './modules';

interface ModuleHistoryProps<Item> {
  module: TrendModule;
  history: PagedRecords<Item>;
  rangeControl: ReactElement;
  /** The charts and statistics above the records. */
  overview: ReactElement;
  renderRow(record: Item): ReactElement;
  onAdd(): void;
}

/** The screen of a module whose records the user logs. */
export function ModuleHistory<Item extends { id: string; localDate: LocalDate }>({
  module,
  history,
  rangeControl,
  overview,
  renderRow,
  onAdd,
}: ModuleHistoryProps<Item>): ReactElement {
  const { label, icon, tone } = module.card;
  const name = label.toLowerCase();
  const hasRecords = history.records.length > 0;
  return (
    <FixedScreen
      title={label}
      actions={<IconButton icon="add" label={`Log ${name}`} onPress={onAdd} />}
      toolbar={hasRecords && rangeControl}
    >
      <HistoryList
        {...history}
        header={hasRecords ? overview : undefined}
        renderRow={renderRow}
        emptyState={
          <EmptyState
            icon={icon}
            tone={tone}
            title={`No ${name} logged yet`}
            message={module.emptyMessage}
            action={{ label: `Add first ${module.noun}`, icon: 'add', onPress: onAdd }}
          />
        }
      />
    </FixedScreen>
  );
}
