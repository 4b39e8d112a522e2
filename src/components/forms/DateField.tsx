import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { IconButton } from '../IconButton';
import { Row, Stack } from '../Stack';
import { DateBox } from './DateTimeBoxes';
import { Field } from './Field';
import type { FieldProps } from './fieldProps';

interface DateFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** The value may be null, and the user can clear it. */
  isOptional?: boolean;
  isFutureAllowed?: boolean;
}

/** Holds a `LocalDate`. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  isOptional = false,
  isFutureAllowed,
  ...layout
}: DateFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...layout} error={fieldState.error?.message}>
      <Row gap="none">
        <Stack isFlexible>
          <DateBox
            label={layout.label}
            value={field.value}
            placeholder={isOptional ? 'Optional' : undefined}
            isFutureAllowed={isFutureAllowed}
            isInvalid={fieldState.invalid}
            onChange={field.onChange}
          />
        </Stack>
        {isOptional && field.value !== null && (
          <IconButton
            icon="close-circle"
            label={`Clear ${layout.label}`}
            tone="muted"
            isPlain
            onPress={() => field.onChange(null)}
          />
        )}
      </Row>
    </Field>
  );
}
