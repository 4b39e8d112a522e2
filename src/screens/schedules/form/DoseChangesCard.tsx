import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DateField } from '../../../components/forms/DateField';
import { TextField } from '../../../components/forms/TextField';
import { IconButton } from '../../../components/IconButton';
import { Row, Stack } from '../../../components/Stack';
import { MAX_DOSE_CHANGE_COUNT } from '../../../domain/schedules/scheduleForm';
import type { ScheduleControl } from './scheduleControl';

export function DoseChangesCard({ control }: { control: ScheduleControl }): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'doseChanges' });
  const unit = useWatch({ control, name: 'unit' });
  return (
    <Card>
      <Stack gap="xs">
        <AppText variant="label" color="muted" role="heading">
          Dose changes
        </AppText>
        <AppText variant="caption" color="muted">
          If your plan moves to another dose on a set date, enter it here.
        </AppText>
      </Stack>
      {fields.map(({ id }, index) => (
        <Stack key={id} gap="none" role="group" aria-label={`Change ${index + 1}`}>
          <Row justify="space-between">
            <AppText variant="bodyStrong">Change {index + 1}</AppText>
            <IconButton
              icon="close-circle"
              label={`Remove change ${index + 1}`}
              tone="muted"
              isPlain
              onPress={() => remove(index)}
            />
          </Row>
          <Row align="flex-start">
            <DateField
              control={control}
              name={`doseChanges.${index}.startsOn`}
              label="From"
              isFutureAllowed
              isFlexible
            />
            <TextField
              control={control}
              name={`doseChanges.${index}.dose`}
              label="New dose"
              unit={unit}
              isNumeric
              isFlexible
            />
          </Row>
        </Stack>
      ))}
      {fields.length < MAX_DOSE_CHANGE_COUNT && (
        <Button
          label="Add a dose change"
          icon="add"
          isCompact
          onPress={() => append({ startsOn: null, dose: '' }, { shouldFocus: false })}
        />
      )}
    </Card>
  );
}
