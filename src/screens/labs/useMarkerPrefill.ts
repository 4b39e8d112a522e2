import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import {
  BLANK_MARKER,
  DETAIL_FIELD_NAMES,
  hasEqualDetails,
  toMarkerFields,
  type LabPanelFormValues,
  type MarkerFields,
} from '../../domain/labs/labPanelForm';
import { toNameKey, type LabPanelValues, type LabResult } from '../../domain/labs/labResult';
import { useFormatter } from '../../hooks/useFormatter';

export type LabPanelForm = UseFormReturn<LabPanelFormValues, unknown, LabPanelValues>;

interface MarkerPrefill {
  /** The result whose unit and range the fields still hold. */
  source: LabResult | null;
  prefillDetails(name: string): void;
}

/**
 * Copies the unit and range from the user's last result with the typed name. A later change of the
 * name replaces them again, but never what the user typed or saved.
 */
export function useMarkerPrefill(
  form: LabPanelForm,
  index: number,
  fields: MarkerFields,
  latestResults: LabResult[],
): MarkerPrefill {
  const formatter = useFormatter();
  const [source, setSource] = useState<LabResult | null>(null);
  const getFields = (result: LabResult | null): MarkerFields =>
    result ? toMarkerFields(formatter, result) : BLANK_MARKER;
  const isUntouched = hasEqualDetails(fields, getFields(source));

  return {
    source: isUntouched ? source : null,
    prefillDetails(name) {
      if (!isUntouched) return;
      const nextSource = latestResults.find(({ nameKey }) => nameKey === toNameKey(name)) ?? null;
      if (nextSource === source) return;
      setSource(nextSource);
      const details = getFields(nextSource);
      for (const fieldName of DETAIL_FIELD_NAMES) {
        form.setValue(`markers.${index}.${fieldName}`, details[fieldName]);
      }
    },
  };
}
