import { useState } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { describePremiumError } from '../../../domain/premium/premiumError';
import { withDeadline } from '../../../services/premium/withDeadline';

interface AccountSubmission {
  isSubmitting: boolean;
  /** Why the last request failed, in the user's words. */
  errorMessage: string | null;
  clearError(): void;
  submit(): Promise<void>;
}

/** Validates `form` and sends it. A failure keeps the form's contents for another attempt. */
export function useAccountSubmission<Values extends FieldValues>(
  form: UseFormReturn<Values, unknown, Values>,
  sendRequest: (values: Values) => Promise<void>,
): AccountSubmission {
  const { isSubmitting } = useFormState({ control: form.control });
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const submit = form.handleSubmit(async (values) => {
    setErrorMessage(null);
    try {
      await withDeadline(sendRequest(values));
    } catch (error) {
      setErrorMessage(describePremiumError(error));
    }
  });
  return {
    isSubmitting,
    errorMessage,
    clearError: () => setErrorMessage(null),
    submit: async () => (isSubmitting ? undefined : submit()),
  };
}
