import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/forms/Field';
import { TextField } from '../../../components/forms/TextField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { PRODUCT_FORMS, PRODUCT_UNITS } from '../../../domain/doses/doseUnits';
import { FORM_NAMES, type ProductDetails } from '../../../domain/doses/product';
import { hasLiquidVolume, type ProductFormValues } from '../../../domain/doses/productForm';

const FORM_OPTIONS = PRODUCT_FORMS.map((form) => ({ value: form, label: FORM_NAMES[form].label }));
const UNIT_OPTIONS = PRODUCT_UNITS.map((unit) => ({ value: unit, label: unit }));

interface PackagingFieldsProps {
  form: UseFormReturn<ProductFormValues, unknown, ProductDetails>;
  isUnitFixed: boolean;
}

export function PackagingFields({ form, isUnitFixed }: PackagingFieldsProps): ReactElement {
  const { control, getValues, setValue } = form;
  const [productForm, unit] = useWatch({ control, name: ['form', 'unit'] });
  const packaging = { form: productForm, unit };
  const { container } = FORM_NAMES[productForm];

  function changePackaging(changed: typeof packaging): void {
    setValue('form', changed.form, { shouldDirty: true });
    setValue('unit', changed.unit, { shouldDirty: true });
    if (!hasLiquidVolume(changed)) setValue('volumeMl', '');
    // A number that is already typed keeps its meaning.
    const isStockBlank = getValues(['quantityOnHand', 'reorderAt']).join('') === '';
    if (isStockBlank && changed.form !== productForm) {
      setValue('quantityMode', changed.form === 'capsule' ? 'containers' : 'amount');
    }
  }

  return (
    <Card>
      <TextField control={control} name="name" label="Name" autoCorrect={false} />
      <Field label="Type">
        <SegmentedControl
          label="Type"
          options={FORM_OPTIONS}
          value={productForm}
          onChange={(value) => changePackaging({ form: value, unit })}
        />
      </Field>
      {isUnitFixed ? (
        <Field label="Unit" hint="Your doses are recorded in this unit, so it cannot change.">
          <AppText variant="bodyStrong">{unit}</AppText>
        </Field>
      ) : (
        <Field label="Unit">
          <SegmentedControl
            label="Unit"
            options={UNIT_OPTIONS}
            value={unit}
            onChange={(value) => changePackaging({ form: productForm, unit: value })}
          />
        </Field>
      )}
      <TextField
        control={control}
        name="strength"
        label="Strength"
        hint={`The total amount in one ${container}.`}
        unit={unit}
        isNumeric
      />
      {hasLiquidVolume(packaging) && (
        <TextField
          control={control}
          name="volumeMl"
          label={`Liquid in one ${container}`}
          hint="Lets you log a dose in ml or syringe units."
          placeholder="Optional"
          unit="ml"
          isNumeric
        />
      )}
    </Card>
  );
}
