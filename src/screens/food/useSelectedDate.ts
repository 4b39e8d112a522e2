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
  const isCurrentTab = useNavigationState(({ routes, index }) => routes[index]?.name === 'Food');
  const [pastDate, setPastDate] = useState<LocalDate | null>(null);
  if (pastDate !== null && (!isCurrentTab || pastDate >= today)) setPastDate(null);
  return [pastDate ?? today, setPastDate];
}
