import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Card } from '../../../components/Card';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { TimeBox } from '../../../components/forms/DateTimeBoxes';
import { Field } from '../../../components/forms/Field';
import { TextField } from '../../../components/forms/TextField';
import { useFormatter } from '../../../hooks/useFormatter';
import type { ScheduleControl } from './scheduleControl';
import { WeekdaysField } from './WeekdaysField';

const RECURRENCE_OPTIONS = [
  { value: 'weekdays', label: 'On set days' },
  { value: 'interval', label: 'At an interval' },
] as const;

export function RecurrenceCard({ control }: { control: ScheduleControl }): ReactElement {
  const { formatInput } = useFormatter();
  const recurrenceKind = useWatch({ control, name: 'recurrenceKind' });
  const { field: timeField } = useController({ control, name: 'time' });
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
      <Field label="Time">
        <TimeBox label="Time" value={timeField.value} onChange={timeField.onChange} />
      </Field>
    </Card>
  );
}
