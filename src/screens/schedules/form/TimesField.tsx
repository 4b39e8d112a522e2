import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { TimeBox } from '../../../components/forms/DateTimeBoxes';
import { Field } from '../../../components/forms/Field';
import { IconButton } from '../../../components/IconButton';
import { Row, Stack } from '../../../components/Stack';
import { appendTime, MAX_TIME_COUNT } from '../../../domain/schedules/scheduleForm';
import type { LocalTime } from '../../../domain/time/timestamp';
import type { ScheduleControl } from './scheduleControl';

const SEVERAL_TIMES_HINT = 'Each time is saved as its own schedule, to edit or pause separately.';

export function TimesField({ control }: { control: ScheduleControl }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'times' });
  const times = field.value;
  const hasSeveralTimes = times.length > 1;

  function replaceTime(replacedIndex: number, newTime: LocalTime): void {
    field.onChange(times.map((time, index) => (index === replacedIndex ? newTime : time)));
  }

  function removeTime(removedIndex: number): void {
    field.onChange(times.filter((_, index) => index !== removedIndex));
  }

  return (
    <>
      <Field
        label={hasSeveralTimes ? 'Times' : 'Time'}
        hint={hasSeveralTimes ? SEVERAL_TIMES_HINT : undefined}
        error={fieldState.error?.message}
      >
        <Stack gap="sm">
          {times.map((time, index) => (
            <Row key={index} gap="xs">
              <Stack isFlexible>
                <TimeBox
                  label={hasSeveralTimes ? `Time ${index + 1}` : 'Time'}
                  value={time}
                  isInvalid={fieldState.invalid}
                  onChange={(newTime) => replaceTime(index, newTime)}
                />
              </Stack>
              {hasSeveralTimes && (
                <IconButton
                  icon="close-circle"
                  label={`Remove time ${index + 1}`}
                  tone="muted"
                  isPlain
                  onPress={() => removeTime(index)}
                />
              )}
            </Row>
          ))}
        </Stack>
      </Field>
      {times.length < MAX_TIME_COUNT && (
        <Button
          label="Add another time"
          icon="add"
          isCompact
          onPress={() => field.onChange(appendTime(times))}
        />
      )}
    </>
  );
}
