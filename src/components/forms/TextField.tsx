import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Field } from './Field';
import type { FieldProps } from './fieldProps';
import { Input, type InputProps } from './Input';

type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<InputProps, 'aria-label' | 'value' | 'onChangeText' | 'isInvalid'>;

/** Holds text. With `isNumeric`, the form's schema parses that text. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isFlexible,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={error?.message} isFlexible={isFlexible}>
      <Input
        {...inputProps}
        ref={ref}
        aria-label={label}
        accessibilityHint={error?.message ?? hint ?? inputProps.unit}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={error !== undefined}
      />
    </Field>
  );
}
