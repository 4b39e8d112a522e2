import type { ReactElement } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { Field } from '../../../components/forms/Field';
import { Select } from '../../../components/forms/Select';
import { TextField } from '../../../components/forms/TextField';
import type { Product } from '../../../database/schema/doses';
import { getDisplayUnit, listConvertibleUnits } from '../../../domain/doses/convertDose';
import { FORM_NAMES } from '../../../domain/doses/product';
import type { ProductRule, ScheduleFormValues } from '../../../domain/schedules/scheduleForm';

interface ProductDoseCardProps {
  form: UseFormReturn<ScheduleFormValues, unknown, ProductRule[]>;
  products: Product[];
  /** A saved schedule keeps its product, because its past occurrences belong to it. */
  isProductFixed: boolean;
}

export function ProductDoseCard({
  form,
  products,
  isProductFixed,
}: ProductDoseCardProps): ReactElement {
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'productId' });
  const unit = useWatch({ control, name: 'unit' });
  const product = products.find(({ id }) => id === field.value);
  const units = product ? listConvertibleUnits(product) : [];

  function selectProduct(selected: Product | undefined): void {
    field.onChange(selected?.id);
    // A typed dose keeps its unit: 250 mcg must never turn into 250 mg.
    if (selected && form.getValues('dose') === '') form.setValue('unit', getDisplayUnit(selected));
  }

  return (
    <Card>
      <Field label="Product" error={fieldState.error?.message}>
        {isProductFixed ? (
          <AppText variant="heading">{product?.name}</AppText>
        ) : (
          <Select
            label="Product"
            options={products.map(({ id, name, form: productForm }) => ({
              value: id,
              label: name,
              description: FORM_NAMES[productForm].label,
            }))}
            value={field.value}
            isInvalid={fieldState.invalid}
            onChange={(productId) => selectProduct(products.find(({ id }) => id === productId))}
          />
        )}
      </Field>
      <TextField control={control} name="dose" label="Dose" unit={unit} isNumeric />
      {units.some((option) => option !== unit) && (
        <ChoiceField
          control={control}
          name="unit"
          label="Unit"
          presentation="segments"
          options={units.map((value) => ({ value, label: value }))}
        />
      )}
    </Card>
  );
}
