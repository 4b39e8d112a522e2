import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Card } from '../../../components/Card';
import { DateField } from '../../../components/forms/DateField';
import { TextField } from '../../../components/forms/TextField';
import { SwitchRow } from '../../../components/lists/SwitchRow';
import { Row } from '../../../components/Stack';
import type { ScheduleControl } from './scheduleControl';

export function DurationCard({ control }: { control: ScheduleControl }): ReactElement {
  const { field: cycleField } = useController({ control, name: 'hasCycle' });
  const weeksProps = { control, unit: 'weeks', isNumeric: true, isFlexible: true };
  return (
    <Card>
      <DateField control={control} name="startsOn" label="Starts" isFutureAllowed />
      <DateField control={control} name="endsOn" label="Ends" isOptional isFutureAllowed />
      <SwitchRow
        title="Cycle on and off"
        subtitle="Weeks with doses, then weeks without, counted from the start date"
        value={cycleField.value}
        onChange={cycleField.onChange}
      />
      {cycleField.value && (
        <Row align="flex-start">
          <TextField {...weeksProps} name="onWeeks" label="On for" inputMode="numeric" />
          <TextField {...weeksProps} name="offWeeks" label="Off for" inputMode="numeric" />
        </Row>
      )}
    </Card>
  );
}
