import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormScreen } from '../../../components/forms/FormScreen';
import { createDrinkField } from '../../../domain/food/drinkField';
import { useFormatter } from '../../../hooks/useFormatter';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useSetting, useUpdateSettings } from '../../../hooks/useSettings';
import { DrinkAmountCard } from './DrinkAmountCard';

export function QuickWaterScreen(): ReactElement {
  const updateSettings = useUpdateSettings();
  const amount = createDrinkField(useFormatter(), useSetting('quickWaterMl'));
  const form = useRecordForm(z.object({ quickWaterMl: amount.schema }), {
    quickWaterMl: amount.initialText,
  });
  return (
    <FormScreen
      title="One-tap water"
      form={form}
      saveLabel="Save amount"
      onSave={async (changes) =>
        (await updateSettings(changes)) ? { message: 'Amount saved' } : null
      }
    >
      <DrinkAmountCard
        control={form.control}
        name="quickWaterMl"
        label="Amount"
        hint="What the water button on Home and Food adds."
      />
    </FormScreen>
  );
}
