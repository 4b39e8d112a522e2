import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { resolveBedtime, type SleepFormValues } from '../../../domain/sleep/sleepForm';
import type { SleepEntry } from '../../../domain/sleep/sleepLog';
import { useServices } from '../../../hooks/useServices';

/**
 * Keeps the bedtime within the day before the wake time, so that a bedtime after midnight, a nap
 * or a backdated night needs no second date. It stops once the user picks the bedtime's date.
 */
export function useAutomaticBedDate(
  form: UseFormReturn<SleepFormValues, unknown, SleepEntry>,
): void {
  const { clock } = useServices();
  useEffect(() => {
    let automaticDate: string | null = form.getValues('bed').localDate;
    return form.subscribe({
      name: ['bed', 'wake'],
      formState: { values: true },
      callback({ values: { bed, wake } }) {
        if (bed.localDate !== automaticDate) {
          automaticDate = null;
          return;
        }
        const resolvedBed = resolveBedtime(bed.localTime, wake, clock.getTimeZone());
        if (resolvedBed.localDate === automaticDate) return;
        automaticDate = resolvedBed.localDate;
        form.setValue('bed', resolvedBed, { shouldDirty: true });
      },
    });
  }, [form, clock]);
}
