import { useNavigationState } from '@react-navigation/native';
import { useState } from 'react';
import type { LocalDate } from '../../domain/time/localDate';
import { useToday } from '../../hooks/useTime';

/**
 * The day that the Food tab shows. It follows today across midnight, and returns to today when the
 * user changes tabs, so that a later entry does not go to a forgotten past day.
 */
export function useSelectedDate(): [LocalDate, (localDate: LocalDate) => void] {
  const today = useToday();
  const [pastDate, setPastDate] = useState<LocalDate | null>(null);
  // Stays false while today is shown, so that a change of tab does not render the screen again.
  const hasLeftPastDate = useNavigationState(
    ({ routes, index }) => pastDate !== null && routes[index]?.name !== 'Food',
  );
  if (pastDate !== null && (hasLeftPastDate || pastDate >= today)) setPastDate(null);
  return [pastDate ?? today, setPastDate];
}
