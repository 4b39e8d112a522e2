import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { ListCard } from '../../../components/lists/ListCard';
import { Screen } from '../../../components/screen/Screen';
import { listActiveProducts } from '../../../database/productsRepository';
import {
  listRecentOccurrences,
  listScheduleSummaries,
} from '../../../database/scheduleOverviewRepository';
import { toOccurrenceId } from '../../../domain/schedules/occurrences';
import { useJournalQuery } from '../../../hooks/useJournalQuery';
import { useToday } from '../../../hooks/useTime';
import type { RouteProps } from '../../../navigation/routes';
import { NoProductsState } from '../../doses/inventory/NoProductsState';
import { ReminderNotice } from '../reminders/ReminderNotice';
import { AdherenceCard } from './AdherenceCard';
import { OccurrenceRow } from './OccurrenceRow';
import { ScheduleCard } from './ScheduleCard';

const RECENT_ROW_COUNT = 6;

export function SchedulesScreen({ navigation }: RouteProps<'Schedules'>): ReactElement {
  const today = useToday();
  const hasProducts = useJournalQuery(listActiveProducts).length > 0;
  const summaries = useJournalQuery(listScheduleSummaries, today);
  const occurrences = useJournalQuery(listRecentOccurrences, today);
  const addSchedule = (): void => navigation.navigate('ScheduleForm', {});
  return (
    <Screen
      title="Schedules"
      actions={<IconButton icon="add" label="New schedule" onPress={addSchedule} />}
    >
      {summaries.some(({ nextOccurrence }) => nextOccurrence) && <ReminderNotice />}
      {!hasProducts && <NoProductsState />}
      {hasProducts && summaries.length === 0 && (
        <EmptyState
          icon="calendar"
          title="No schedules yet"
          message="Say when you take a product. Ampoule reminds you, and one tap logs the dose."
          action={{ label: 'Add first schedule', icon: 'add', onPress: addSchedule }}
        />
      )}
      {occurrences.length > 0 && <AdherenceCard occurrences={occurrences} />}
      {summaries.map((summary) => (
        <ScheduleCard key={summary.schedule.scheduleId} {...summary} />
      ))}
      {occurrences.length > 0 && (
        <ListCard label="Recent">
          {occurrences.slice(0, RECENT_ROW_COUNT).map((occurrence) => (
            <OccurrenceRow key={toOccurrenceId(occurrence)} occurrence={occurrence} showsDate />
          ))}
          {occurrences.length > RECENT_ROW_COUNT && (
            <Button
              label="Show all 30 days"
              variant="plain"
              isCompact
              onPress={() => navigation.navigate('RecentOccurrences')}
            />
          )}
        </ListCard>
      )}
    </Screen>
  );
}
