import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** Binds a field to one value of a form from `useRecordForm`. */
export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** Shown below the field while it has no error. */
  hint?: string;
  /** Takes an equal share of its row's width. */
  isFlexible?: boolean;
}
