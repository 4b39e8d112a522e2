import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '../../../components/Card';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { Field } from '../../../components/forms/Field';
import { FormScreen } from '../../../components/forms/FormScreen';
import { Select } from '../../../components/forms/Select';
import { TextField } from '../../../components/forms/TextField';
import { TimestampField } from '../../../components/forms/TimestampField';
import { Notice } from '../../../components/Notice';
import { describeExpiredUse, describePackaging } from '../../../domain/doses/describeProduct';
import { listOfferedUnits } from '../../../domain/doses/doseForm';
import { needsSite } from '../../../domain/doses/product';
import { useFormatter } from '../../../hooks/useFormatter';
import { useJournal } from '../../../hooks/useJournal';
import { createDoseDeletion } from '../deletions';
import type { DoseFormSource } from './readInitialValues';
import { SiteField } from './SiteField';
import { StockEffect } from './StockEffect';
import { useDoseForm } from './useDoseForm';

export function DoseForm(source: DoseFormSource): ReactElement {
  const { injection, products } = source;
  const journal = useJournal();
  const formatter = useFormatter();
  const { form, injectionId, product, changeProduct, saveDose } = useDoseForm(source);
  const { control } = form;
  const [doseText, unit, { localDate }] = useWatch({
    control,
    name: ['dose', 'unit', 'timestamp'],
  });
  const expiryWarning = injection ? null : describeExpiredUse(formatter, product, localDate);
  const savedProduct = products.find(({ id }) => id === injection?.productId);
  const productOptions = products.map((option) => ({
    value: option.id,
    label: option.name,
    description: describePackaging(formatter, option),
  }));
  return (
    <FormScreen
      title={injection ? 'Edit dose' : 'Log dose'}
      form={form}
      saveLabel="Save dose"
      onSave={saveDose}
      deletion={
        injection && savedProduct && createDoseDeletion(journal, formatter, injection, savedProduct)
      }
    >
      <Card>
        <Field label="Product">
          <Select
            label="Product"
            options={productOptions}
            value={product.id}
            onChange={changeProduct}
          />
        </Field>
        {expiryWarning !== null && <Notice tone="warning" message={expiryWarning} />}
        <TextField control={control} name="dose" label="Dose" unit={unit} isNumeric />
        <ChoiceField
          control={control}
          name="unit"
          label="Unit"
          options={listOfferedUnits(product, unit).map((value) => ({ value, label: value }))}
          presentation="segments"
        />
        {product.deletedAt === null && (
          <StockEffect product={product} doseText={doseText} unit={unit} savedDose={injection} />
        )}
      </Card>
      {needsSite(product) && <SiteField control={control} injectionId={injectionId} />}
      <Card>
        <TimestampField control={control} name="timestamp" label="When" />
        <TextField control={control} name="notes" label="Notes" placeholder="Optional" multiline />
      </Card>
    </FormScreen>
  );
}
