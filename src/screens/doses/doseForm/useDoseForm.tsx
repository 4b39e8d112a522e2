import { useMemo, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { ToastContent } from '../../../components/overlays/showToast';
import { useOverlayPrompt } from '../../../components/overlays/useOverlayPrompt';
import { findPrefillDose, findScheduleLink } from '../../../database/doseEntryRepository';
import { saveInjection } from '../../../database/injectionsRepository';
import { getProduct } from '../../../database/productsRepository';
import type { Product } from '../../../database/schema/doses';
import {
  createDoseFormSchema,
  getDoseFields,
  type DoseFormOutput,
  type DoseFormValues,
} from '../../../domain/doses/doseForm';
import { planDeduction } from '../../../domain/doses/planDeduction';
import { needsSite } from '../../../domain/doses/product';
import { useFormatter } from '../../../hooks/useFormatter';
import { useJournal } from '../../../hooks/useJournal';
import { useJournalQuery } from '../../../hooks/useJournalQuery';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useServices } from '../../../hooks/useServices';
import { useSetting } from '../../../hooks/useSettings';
import { useTimestampReader } from '../../../hooks/useTime';
import { describeSavedDose } from '../describeSavedDose';
import { readInitialValues, type DoseFormSource } from './readInitialValues';
import { UnitMismatchSheet } from './UnitMismatchSheet';

interface DoseFormState {
  form: UseFormReturn<DoseFormValues, unknown, DoseFormOutput>;
  injectionId: string;
  product: Product;
  changeProduct(productId: string): void;
  saveDose(values: DoseFormOutput): Promise<ToastContent | null>;
}

export function useDoseForm(source: DoseFormSource): DoseFormState {
  const { params, injection } = source;
  const journal = useJournal();
  const formatter = useFormatter();
  const prompt = useOverlayPrompt();
  const readTimestamp = useTimestampReader();
  const disabledSites = useSetting('disabledSites');
  const { clock, generateId } = useServices();
  const [injectionId] = useState(() => injection?.id ?? generateId());
  const [initialValues] = useState(() =>
    readInitialValues(journal.database, source, { formatter, now: readTimestamp(), disabledSites }),
  );
  const schema = useMemo(() => createDoseFormSchema(formatter, clock.getTime), [formatter, clock]);
  const form = useRecordForm(schema, initialValues);
  const product = useJournalQuery(
    getProduct,
    useWatch({ control: form.control, name: 'productId' }),
  );

  function changeProduct(productId: string): void {
    if (productId === product.id) return;
    form.setValue('productId', productId, { shouldDirty: true });
    // An edit corrects the product of a dose that was taken, so its amount stays.
    if (injection) return;
    const prefillDose = findPrefillDose(journal.database, productId, form.getValues('timestamp'));
    const fields = getDoseFields(formatter, getProduct(journal.database, productId), prefillDose);
    form.setValue('dose', fields.dose);
    form.setValue('unit', fields.unit);
    form.clearErrors('dose');
  }

  async function saveDose(values: DoseFormOutput): Promise<ToastContent | null> {
    const { needsConfirmation } = planDeduction({
      product,
      typedDose: values,
      savedDose: injection,
    });
    const manualDeduction = needsConfirmation
      ? await prompt<number | null>((resolve) => (
          <UnitMismatchSheet product={product} typedUnit={values.unit} onClose={resolve} />
        ))
      : 0;
    if (manualDeduction === null) return null;

    // A saved dose keeps its site even if its product has since become a capsule.
    const keepsSite = needsSite(product) || injection?.productId === product.id;
    const siteCode = keepsSite ? values.siteCode : null;
    const dose = { ...values, id: injectionId, siteCode };
    const plan = journal.write((database) => {
      const link = findScheduleLink(database, dose, params);
      return saveInjection(database, { ...dose, ...link }, manualDeduction);
    });
    return describeSavedDose(formatter, product, plan);
  }

  return { form, injectionId, product, changeProduct, saveDose };
}
