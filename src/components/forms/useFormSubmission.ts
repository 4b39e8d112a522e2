import { useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useServices } from '../../hooks/useServices';
import { describeSaveError } from '../../services/describeSaveError';
import { showToast, type ToastContent } from '../overlays/showToast';

/** Writes the values and returns the toast to show. Null keeps the form open, unsaved. */
export type SaveHandler<Output> = (
  values: Output,
) => ToastContent | null | Promise<ToastContent | null>;

interface FormSubmission {
  submit(): Promise<void>;
  /** Why the last save failed, in the user's words. */
  saveError: string | null;
}

/** Validates and saves once. A failure keeps the form's contents and allows another attempt. */
export function useFormSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onSave: SaveHandler<Output>,
  onSaved?: () => void,
): FormSubmission {
  const { device } = useServices();
  const [saveError, setSaveError] = useState<string | null>(null);
  // A ref, because both taps of a double tap can arrive before the next render.
  const isSavingOrSaved = useRef(false);

  async function saveValues(values: Output): Promise<void> {
    if (isSavingOrSaved.current) return;
    isSavingOrSaved.current = true;
    setSaveError(null);
    let toast: ToastContent | null = null;
    try {
      toast = await onSave(values);
    } catch (error) {
      setSaveError(describeSaveError(error));
    }
    if (toast === null) {
      isSavingOrSaved.current = false;
      return;
    }
    device.playHaptic('medium');
    showToast(toast);
    onSaved?.();
  }

  return { submit: () => form.handleSubmit(saveValues)(), saveError };
}
