import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { SegmentedControl } from '../SegmentedControl';
import { Field } from './Field';
import type { FieldProps } from './fieldProps';
import { Select, type SelectOption } from './Select';

interface ChoiceFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly SelectOption<unknown>[];
  /** `segments` suits up to five short labels. */
  presentation: 'segments' | 'sheet';
}

/** Holds the `value` of one of `options`. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  presentation,
  ...layout
}: ChoiceFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const choice = { label: layout.label, options, value: field.value, onChange: field.onChange };
  return (
    <Field {...layout} error={fieldState.error?.message}>
      {presentation === 'segments' ? (
        <SegmentedControl<unknown> {...choice} />
      ) : (
        <Select<unknown> {...choice} isInvalid={fieldState.invalid} />
      )}
    </Field>
  );
}
