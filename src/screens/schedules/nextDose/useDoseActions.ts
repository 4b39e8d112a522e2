import { deleteInjection, saveInjection } from '../../../database/injectionsRepository';
import type { ProductOccurrence } from '../../../database/scheduleOverviewRepository';
import { convertDose } from '../../../domain/doses/convertDose';
import { needsSite } from '../../../domain/doses/product';
import type { SiteCode } from '../../../domain/doses/sites';
import { useFormatter } from '../../../hooks/useFormatter';
import { useQuickSave } from '../../../hooks/useQuickSave';
import { useServices } from '../../../hooks/useServices';
import { useTimestampReader } from '../../../hooks/useTime';
import { describeSavedDose } from '../../doses/describeSavedDose';
import { skipDose } from '../skipDose';
import { useOpenDoseForm } from '../useOpenDoseForm';

/** An occurrence with the site that the card shows for it. */
export type DueDose = ProductOccurrence & { siteCode: SiteCode | null };

interface DoseActions {
  /** Logs the dose now. Opens the form if the user has something to decide. */
  logOccurrence(occurrence: DueDose): void;
  skipOccurrence(occurrence: ProductOccurrence): void;
}

/** Both actions share one double-tap guard, and offer Undo. */
export function useDoseActions(): DoseActions {
  const formatter = useFormatter();
  const { generateId } = useServices();
  const quickSave = useQuickSave();
  const readTimestamp = useTimestampReader();
  const openDoseForm = useOpenDoseForm();

  function logOccurrence(occurrence: DueDose): void {
    const { product, productId, scheduleId, scheduledFor, dose, unit, siteCode } = occurrence;
    const isSiteMissing = needsSite(product) && siteCode === null;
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
        siteCode,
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
