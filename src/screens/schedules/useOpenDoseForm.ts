import { useNavigation } from '@react-navigation/native';
import type { SiteCode } from '../../domain/doses/sites';
import type { Occurrence } from '../../domain/schedules/occurrences';

/** The returned function opens the dose that fulfils an occurrence, or a new one prefilled from it. */
export function useOpenDoseForm(): (
  occurrence: Occurrence & { siteCode?: SiteCode | null },
) => void {
  const navigation = useNavigation();
  return ({ injectionId, productId, scheduleId, scheduledFor, siteCode }) =>
    navigation.navigate(
      'DoseForm',
      injectionId === null
        ? { productId, scheduleId, scheduledFor, siteCode: siteCode ?? undefined }
        : { injectionId },
    );
}
