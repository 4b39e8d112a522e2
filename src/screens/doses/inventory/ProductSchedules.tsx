import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import { listSchedules } from '../../../database/schedulesRepository';
import { formatDose } from '../../../domain/doses/formatDose';
import { describeSchedule } from '../../../domain/schedules/describeSchedule';
import { getDoseOnDate } from '../../../domain/schedules/scheduleRule';
import { useFormatter } from '../../../hooks/useFormatter';
import { useJournalQuery } from '../../../hooks/useJournalQuery';
import { useToday } from '../../../hooks/useTime';

export function ProductSchedules({ productId }: { productId: string }): ReactElement {
  const { navigate } = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const schedules = useJournalQuery(listSchedules).filter(
    (schedule) => schedule.productId === productId,
  );
  return (
    <ListCard label="Schedules">
      {schedules.map((schedule) => {
        const { scheduleId, isPaused, unit } = schedule;
        const dose = formatDose(formatter, { dose: getDoseOnDate(schedule, today), unit });
        return (
          <ListRow
            key={scheduleId}
            icon={isPaused ? 'pause' : 'calendar'}
            tone={isPaused ? 'muted' : 'accent'}
            title={isPaused ? `${dose} · paused` : dose}
            subtitle={describeSchedule(schedule, formatter)}
            onPress={() =>
              isPaused ? navigate('Schedules') : navigate('ScheduleForm', { scheduleId })
            }
          />
        );
      })}
      {schedules.length === 0 && (
        <ListRow
          icon="calendar"
          title="Add a schedule"
          subtitle="Get reminders and see how long your stock lasts"
          onPress={() => navigate('ScheduleForm', { productId })}
        />
      )}
    </ListCard>
  );
}
