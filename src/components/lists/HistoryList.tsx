import { useMemo, type ReactElement } from 'react';
import { groupByDay } from '../../domain/time/groupByDay';
import type { LocalDate } from '../../domain/time/localDate';
import { useFormatter } from '../../hooks/useFormatter';
import type { PagedRecords } from '../../hooks/usePagedQuery';
import { useToday } from '../../hooks/useTime';
import { ItemKeyContext } from './ItemKeyContext';
import { ListCard } from './ListCard';
import { VirtualList } from './VirtualList';

interface HistoryListProps<Item> extends PagedRecords<Item> {
  renderRow(record: Item): ReactElement;
  header?: ReactElement;
  emptyState: ReactElement;
}

/** A paged history, newest first, with one card per day. */
export function HistoryList<Item extends { id: string; localDate: LocalDate }>({
  records,
  loadMore,
  renderRow,
  ...listProps
}: HistoryListProps<Item>): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const days = useMemo(() => groupByDay(records), [records]);
  return (
    <VirtualList
      {...listProps}
      items={days}
      getKey={(day) => day.localDate}
      onEndReached={loadMore}
      renderItem={(day) => (
        <ListCard label={formatter.formatDay(day.localDate, today)}>
          {day.items.map((record, index) => (
            // Keyed by index, so that scrolling recycles a row instead of mounting a new one.
            <ItemKeyContext key={index} value={record.id}>
              {renderRow(record)}
            </ItemKeyContext>
          ))}
        </ListCard>
      )}
    />
  );
}
