import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { TextField } from '../../../components/forms/TextField';
import { ModuleCard } from '../../../components/ModuleCard';
import { formatDose } from '../../../domain/doses/formatDose';
import type { ProductDetails } from '../../../domain/doses/product';
import type { ProductFormValues } from '../../../domain/doses/productForm';
import { scaleQuantity } from '../../../domain/doses/quantities';
import { parseDecimal } from '../../../domain/numbers/parseDecimal';
import { useFormatter } from '../../../hooks/useFormatter';
import { getQuantityUnit, listQuantityModeOptions } from './quantityModes';

interface StockFieldsProps {
  control: Control<ProductFormValues, unknown, ProductDetails>;
}

export function StockFields({ control }: StockFieldsProps): ReactElement {
  const formatter = useFormatter();
  const [form, unit, quantityMode, strengthText, quantityText] = useWatch({
    control,
    name: ['form', 'unit', 'quantityMode', 'strength', 'quantityOnHand'],
  });
  const quantityUnit = getQuantityUnit({ form, unit }, quantityMode);

  function describeTotal(): string | undefined {
    const strength = parseDecimal(strengthText, formatter.locale.decimalSeparator);
    const count = parseDecimal(quantityText, formatter.locale.decimalSeparator);
    if (quantityMode === 'amount' || strength === null || count === null) return undefined;
    return `${formatDose(formatter, { dose: scaleQuantity(count, strength), unit })} in total.`;
  }

  return (
    <ModuleCard label="Stock" icon="cube">
      <ChoiceField
        control={control}
        name="quantityMode"
        label="Count"
        options={listQuantityModeOptions({ form, unit })}
        presentation="segments"
      />
      <TextField
        control={control}
        name="quantityOnHand"
        label="Quantity on hand"
        hint={describeTotal()}
        unit={quantityUnit}
        isNumeric
      />
      <TextField
        control={control}
        name="reorderAt"
        label="Reorder at"
        hint="Home shows an alert when this much or less is left."
        placeholder="Optional"
        unit={quantityUnit}
        isNumeric
      />
    </ModuleCard>
  );
}
