import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { ListCard } from '../../../components/lists/ListCard';
import { VirtualList } from '../../../components/lists/VirtualList';
import { FixedScreen } from '../../../components/screen/FixedScreen';
import { listRecentOccurrences } from '../../../database/scheduleOverviewRepository';
import { toOccurrenceId } from '../../../domain/schedules/occurrences';
import { groupByDay } from '../../../domain/time/groupByDay';
import { useFormatter } from '../../../hooks/useFormatter';
import { useJournalQuery } from '../../../hooks/useJournalQuery';
import { useToday } from '../../../hooks/useTime';
import { OccurrenceRow } from './OccurrenceRow';

export function RecentOccurrencesScreen(): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const occurrences = useJournalQuery(listRecentOccurrences, today);
  return (
    <FixedScreen title="Last 30 days">
      <VirtualList
        items={groupByDay(occurrences)}
        getKey={(day) => day.localDate}
        renderItem={(day) => (
          <ListCard label={formatter.formatDay(day.localDate, today)}>
            {day.items.map((occurrence) => (
              <OccurrenceRow key={toOccurrenceId(occurrence)} occurrence={occurrence} />
            ))}
          </ListCard>
        )}
        emptyState={
          <EmptyState
            icon="calendar"
            title="Nothing was scheduled"
            message="Scheduled doses appear here on the day that they are due."
          />
        }
      />
    </FixedScreen>
  );
}
