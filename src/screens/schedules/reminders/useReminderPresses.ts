import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { showToast } from '../../../components/overlays/showToast';
import { findOccurrence } from '../../../database/occurrencesRepository';
import { isOpen, type OccurrenceKey } from '../../../domain/schedules/occurrences';
import { useJournal } from '../../../hooks/useJournal';
import { useWaitUntilUnlocked } from '../../../hooks/useLock';
import { useServices } from '../../../hooks/useServices';
import { useTimestampReader } from '../../../hooks/useTime';

/** Opens the prefilled dose form when the user taps a reminder, once the app is unlocked. */
export function useReminderPresses(): void {
  const { reminders } = useServices();
  const { database } = useJournal();
  const navigation = useNavigation();
  const readTimestamp = useTimestampReader();
  const waitUntilUnlocked = useWaitUntilUnlocked();

  const openDose = useEffectEvent(async ({ scheduleId, scheduledFor }: OccurrenceKey) => {
    await waitUntilUnlocked();
    const today = readTimestamp().localDate;
    const occurrence = findOccurrence(database, scheduleId, scheduledFor, today);
    if (occurrence === null || !isOpen(occurrence)) {
      showToast({ message: 'That dose is no longer due.' });
      return;
    }
    // `navigate` would reuse a dose form that is already open, with its old values.
    const { productId } = occurrence;
    navigation.dispatch(StackActions.push('DoseForm', { productId, scheduleId, scheduledFor }));
  });

  useEffect(() => reminders.subscribeToPresses((key) => void openDose(key)), [reminders]);
}
