import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { Card } from '../../../components/Card';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { DateField } from '../../../components/forms/DateField';
import { TextField } from '../../../components/forms/TextField';
import { ModuleCard } from '../../../components/ModuleCard';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Stack';
import type { ProductDetails } from '../../../domain/doses/product';
import type { ProductFormValues } from '../../../domain/doses/productForm';

const HALF_LIFE_UNIT_OPTIONS = [
  { value: 'hours', label: 'Hours' },
  { value: 'days', label: 'Days' },
];

interface OptionalProductFieldsProps {
  control: Control<ProductFormValues, unknown, ProductDetails>;
}

export function OptionalProductFields({ control }: OptionalProductFieldsProps): ReactElement {
  const textField = { control, placeholder: 'Optional' };
  return (
    <>
      <ModuleCard label="Dates" icon="calendar">
        <DateField
          control={control}
          name="expiresOn"
          label="Expiry date"
          isOptional
          isFutureAllowed
        />
        <DateField control={control} name="openedOn" label="Date opened" isOptional />
        <TextField
          {...textField}
          name="useWithinDays"
          label="Use within"
          hint="Counted from the date opened."
          unit="days"
          inputMode="numeric"
          isNumeric
        />
      </ModuleCard>
      <Card>
        <Row align="flex-start">
          <TextField {...textField} name="halfLifeHours" label="Half-life" isNumeric isFlexible />
          <ChoiceField
            control={control}
            name="halfLifeUnit"
            label="Half-life unit"
            options={HALF_LIFE_UNIT_OPTIONS}
            presentation="segments"
            isFlexible
          />
        </Row>
        <AppText variant="caption" color="muted">
          With a half-life from the leaflet or your clinician, Ampoule charts an estimated level.
        </AppText>
        <TextField {...textField} name="notes" label="Notes" multiline />
      </Card>
    </>
  );
}
