import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '../../components/forms/fieldProps';
import { TextField } from '../../components/forms/TextField';

interface PassphraseFieldProps<Values extends FieldValues> extends FieldProps<Values, Values> {
  onSubmitEditing(): void;
}

/** Secure entry also keeps the keyboard from altering the text or adding it to its dictionary. */
export function PassphraseField<Values extends FieldValues>(
  props: PassphraseFieldProps<Values>,
): ReactElement {
  return (
    <TextField {...props} icon="key" secureTextEntry autoCapitalize="none" autoCorrect={false} />
  );
}
