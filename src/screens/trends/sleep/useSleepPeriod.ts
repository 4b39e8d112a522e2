import { useEffect, useRef } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { resolveBedtime, type SleepFormValues } from '../../../domain/sleep/sleepForm';
import type { SleepEntry, SleepPeriod } from '../../../domain/sleep/sleepLog';
import { useServices } from '../../../hooks/useServices';

/**
 * Returns the form's current period. Until the user picks the bedtime's date, that date follows
 * the wake time, so that a bedtime after midnight, a nap or a backdated night needs no second date.
 */
export function useSleepPeriod(
  form: UseFormReturn<SleepFormValues, unknown, SleepEntry>,
): SleepPeriod {
  const { clock } = useServices();
  const [bed, wake] = useWatch({ control: form.control, name: ['bed', 'wake'] });
  const initialPeriod = useRef({ bed, wake });
  const automaticDate = useRef<string | null>(bed.localDate);

  useEffect(() => {
    if (bed.localDate !== automaticDate.current) automaticDate.current = null;
    const isUntouched = bed === initialPeriod.current.bed && wake === initialPeriod.current.wake;
    if (isUntouched || automaticDate.current === null) return;
    const resolvedBed = resolveBedtime(bed.localTime, wake, clock.getTimeZone());
    if (resolvedBed.localDate === bed.localDate) return;
    automaticDate.current = resolvedBed.localDate;
    form.setValue('bed', resolvedBed, { shouldDirty: true });
  }, [form, clock, bed, wake]);

  // The period's error shows under the wake time, and a change of bedtime can also resolve it.
  useEffect(() => {
    if (form.getFieldState('wake').invalid) void form.trigger('wake');
  }, [form, bed.at]);

  return { bed, wake };
}
