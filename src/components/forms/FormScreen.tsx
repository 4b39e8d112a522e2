import type { ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useDeletion, type Deletion } from '../../hooks/useDeletion';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { FixedScreen } from '../screen/FixedScreen';
import { ScrollBody } from '../screen/ScrollBody';
import { IconButton } from '../IconButton';
import { useFormSubmission, type SaveHandler } from './useFormSubmission';
import { useLeaveGuard } from './useLeaveGuard';

interface FormScreenProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  saveLabel: string;
  onSave: SaveHandler<Output>;
  /** Adds a Delete button, for a record that exists. */
  deletion?: Deletion | null;
  /** Set when the screen holds unsaved work outside its fields, such as a photo. */
  hasUnsavedWork?: boolean;
  /** Cards of fields. */
  children: ReactNode;
}

/** A form with a pinned Save button. It closes after a save and asks before it loses changes. */
export function FormScreen<Values extends FieldValues, Output>({
  title,
  form,
  saveLabel,
  onSave,
  deletion,
  hasUnsavedWork = false,
  children,
}: FormScreenProps<Values, Output>): ReactElement {
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const leaveScreen = useLeaveGuard(isDirty || hasUnsavedWork);
  const { submit, saveError } = useFormSubmission(form, onSave, leaveScreen);
  const confirmDeletion = useDeletion();
  const hasFieldErrors = Object.keys(errors).length > 0;
  const errorMessage = hasFieldErrors ? 'Check the fields marked in red.' : saveError;
  return (
    <FixedScreen
      title={title}
      actions={
        deletion && (
          <IconButton
            icon="trash-outline"
            label={`Delete ${deletion.noun}`}
            tone="danger"
            onPress={async () => {
              if (await confirmDeletion(deletion)) leaveScreen();
            }}
          />
        )
      }
      footer={
        <>
          {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
          <Button label={saveLabel} variant="primary" isBusy={isSubmitting} onPress={submit} />
        </>
      }
    >
      <ScrollBody>{children}</ScrollBody>
    </FixedScreen>
  );
}
