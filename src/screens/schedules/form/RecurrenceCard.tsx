import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '../../../components/Card';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { TextField } from '../../../components/forms/TextField';
import { useFormatter } from '../../../hooks/useFormatter';
import type { ScheduleControl } from './scheduleControl';
import { TimesField } from './TimesField';
import { WeekdaysField } from './WeekdaysField';

const RECURRENCE_OPTIONS = [
  { value: 'weekdays', label: 'On set days' },
  { value: 'interval', label: 'At an interval' },
] as const;

export function RecurrenceCard({ control }: { control: ScheduleControl }): ReactElement {
  const { formatInput } = useFormatter();
  const recurrenceKind = useWatch({ control, name: 'recurrenceKind' });
  return (
    <Card>
      <ChoiceField
        control={control}
        name="recurrenceKind"
        label="Repeat"
        presentation="segments"
        options={RECURRENCE_OPTIONS}
      />
      {recurrenceKind === 'weekdays' ? (
        <WeekdaysField control={control} />
      ) : (
        <TextField
          control={control}
          name="intervalDays"
          label="Every"
          unit="days"
          hint={`Counted from the start date. 1 is daily, ${formatInput(3.5)} is twice a week.`}
          isNumeric
        />
      )}
      <TimesField control={control} />
    </Card>
  );
}
