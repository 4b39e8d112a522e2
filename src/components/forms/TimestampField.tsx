import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { createTimestamp, type Timestamp } from '../../domain/time/timestamp';
import { useServices } from '../../hooks/useServices';
import { Row, Stack } from '../Stack';
import { DateBox, TimeBox } from './DateTimeBoxes';
import { Field } from './Field';
import type { FieldProps } from './fieldProps';

/** Holds a `Timestamp`. Until the user picks another date or time, its instant stays exact. */
export function TimestampField<Values extends FieldValues, Output>({
  control,
  name,
  ...layout
}: FieldProps<Values, Output>): ReactElement {
  const { clock } = useServices();
  const { field, fieldState } = useController({ control, name });
  const timestamp: Timestamp = field.value;

  function changeTimestamp(localDate: string, localTime: string): void {
    if (localDate === timestamp.localDate && localTime === timestamp.localTime) return;
    field.onChange(createTimestamp(localDate, localTime, clock.getTimeZone()));
  }

  return (
    <Field {...layout} error={fieldState.error?.message}>
      <Row>
        <Stack isFlexible>
          <DateBox
            label={`${layout.label} date`}
            value={timestamp.localDate}
            isInvalid={fieldState.invalid}
            onChange={(localDate) => changeTimestamp(localDate, timestamp.localTime)}
          />
        </Stack>
        <Stack isFlexible>
          <TimeBox
            label={`${layout.label} time`}
            value={timestamp.localTime}
            isInvalid={fieldState.invalid}
            onChange={(localTime) => changeTimestamp(timestamp.localDate, localTime)}
          />
        </Stack>
      </Row>
    </Field>
  );
}
