import { useNavigation } from '@react-navigation/native';
import type { Occurrence } from '../../domain/schedules/occurrences';

/** The returned function opens the dose that fulfils an occurrence, or a new one prefilled from it. */
export function useOpenDoseForm(): (occurrence: Occurrence) => void {
  const navigation = useNavigation();
  return ({ injectionId, productId, scheduleId, scheduledFor }) =>
    navigation.navigate(
      'DoseForm',
      injectionId === null ? { productId, scheduleId, scheduledFor } : { injectionId },
    );
}
