import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { AppText } from '../../../components/AppText';
import { ModuleCard } from '../../../components/ModuleCard';
import { Row } from '../../../components/Stack';
import type { Database } from '../../../database/database';
import { getChangeDate } from '../../../database/schedulesRepository';
import { formatDose } from '../../../domain/doses/formatDose';
import { describeOccurrenceTime } from '../../../domain/schedules/describeOccurrence';
import { splitLocalDateTime } from '../../../domain/schedules/localDateTime';
import { listRecurrenceTimes } from '../../../domain/schedules/recurrence';
import type { ProductRule } from '../../../domain/schedules/scheduleForm';
import {
  getDoseOnDate,
  MAX_LOCAL_DATE,
  type ScheduleVersion,
} from '../../../domain/schedules/scheduleRule';
import type { LocalDate } from '../../../domain/time/localDate';
import { useFormatter } from '../../../hooks/useFormatter';
import { useJournalQuery } from '../../../hooks/useJournalQuery';
import { useToday } from '../../../hooks/useTime';
import type { ScheduleControl } from './scheduleControl';

const PREVIEW_COUNT = 4;

interface NextDosesCardProps {
  control: ScheduleControl;
  schema: z.ZodType<ProductRule[]>;
  /** Null for a new schedule. */
  schedule: ScheduleVersion | null;
}

function getFirstDate(database: Database, scheduleId: string | null, today: LocalDate): LocalDate {
  return scheduleId === null ? today : getChangeDate(database, scheduleId, today);
}

/** Previews what the form would schedule. Renders nothing while the form is incomplete. */
export function NextDosesCard({
  control,
  schema,
  schedule,
}: NextDosesCardProps): ReactElement | null {
  const formatter = useFormatter();
  const today = useToday();
  const from = useJournalQuery(getFirstDate, schedule?.scheduleId ?? null, today);
  const rules = schema.safeParse(useWatch({ control })).data ?? [];
  // The rules differ only in their time.
  const [rule] = rules;
  if (!rule) return null;

  const range = { from, to: rule.endsOn ?? MAX_LOCAL_DATE };
  const times = rules
    .flatMap((timeRule) => listRecurrenceTimes(timeRule, range, PREVIEW_COUNT))
    .sort()
    .slice(0, PREVIEW_COUNT)
    .map(splitLocalDateTime);
  return (
    <ModuleCard label={schedule?.isPaused ? 'Once resumed' : 'Next doses'} icon="calendar">
      {times.map((time) => (
        <Row key={time.localDate + time.localTime} justify="space-between" accessible>
          <AppText color="secondary">{describeOccurrenceTime(time, today, formatter)}</AppText>
          <AppText variant="bodyStrong">
            {formatDose(formatter, { dose: getDoseOnDate(rule, time.localDate), unit: rule.unit })}
          </AppText>
        </Row>
      ))}
      {times.length === 0 && <AppText color="secondary">No dose is left before the end.</AppText>}
    </ModuleCard>
  );
}
