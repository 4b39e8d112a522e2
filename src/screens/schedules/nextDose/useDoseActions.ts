import {
  deleteInjection,
  getLastSiteUses,
  saveInjection,
} from '../../../database/injectionsRepository';
import type { ProductOccurrence } from '../../../database/scheduleOverviewRepository';
import { convertDose } from '../../../domain/doses/convertDose';
import { needsSite } from '../../../domain/doses/product';
import { suggestSite } from '../../../domain/doses/rotation';
import { useFormatter } from '../../../hooks/useFormatter';
import { useQuickSave } from '../../../hooks/useQuickSave';
import { useServices } from '../../../hooks/useServices';
import { useSetting } from '../../../hooks/useSettings';
import { useTimestampReader } from '../../../hooks/useTime';
import { describeSavedDose } from '../../doses/describeSavedDose';
import { skipDose } from '../skipDose';
import { useOpenDoseForm } from '../useOpenDoseForm';

interface DoseActions {
  /** Logs the dose now at the suggested site. Opens the form if the user has something to decide. */
  logOccurrence(occurrence: ProductOccurrence): void;
  skipOccurrence(occurrence: ProductOccurrence): void;
}

/** Both actions share one double-tap guard, and offer Undo. */
export function useDoseActions(): DoseActions {
  const formatter = useFormatter();
  const { generateId } = useServices();
  const quickSave = useQuickSave();
  const readTimestamp = useTimestampReader();
  const openDoseForm = useOpenDoseForm();
  const disabledSites = useSetting('disabledSites');

  function logOccurrence(occurrence: ProductOccurrence): void {
    const { product, productId, scheduleId, scheduledFor, dose, unit } = occurrence;
    const isSiteMissing = needsSite(product) && suggestSite({}, disabledSites) === null;
    if (isSiteMissing || convertDose(occurrence, product) === null) {
      openDoseForm(occurrence);
      return;
    }
    quickSave((database) => {
      const id = generateId();
      const plan = saveInjection(database, {
        id,
        ...readTimestamp(),
        productId,
        scheduleId,
        scheduledFor,
        dose,
        unit,
        siteCode: needsSite(product) ? suggestSite(getLastSiteUses(database), disabledSites) : null,
        notes: '',
      });
      return {
        ...describeSavedDose(formatter, product, plan),
        undo: (undoDatabase) => deleteInjection(undoDatabase, id),
      };
    });
  }

  return {
    logOccurrence,
    skipOccurrence: (occurrence) => quickSave((database) => skipDose(database, occurrence)),
  };
}
