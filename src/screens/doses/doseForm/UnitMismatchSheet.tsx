import type { ReactElement } from 'react';
import { z } from 'zod';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/forms/TextField';
import { SheetPanel } from '../../../components/overlays/SheetPanel';
import { convertDose, getDisplayUnit } from '../../../domain/doses/convertDose';
import { describeUnitMismatch } from '../../../domain/doses/describeDeduction';
import { createAmountTextSchema } from '../../../domain/doses/doseForm';
import type { DoseUnit } from '../../../domain/doses/doseUnits';
import type { Packaging } from '../../../domain/doses/product';
import { useFormatter } from '../../../hooks/useFormatter';
import { useRecordForm } from '../../../hooks/useRecordForm';

interface UnitMismatchSheetProps {
  product: Packaging;
  typedUnit: DoseUnit;
  /** Receives the quantity to deduct, in `product.unit`, or null if the user cancels the save. */
  onClose(deduction: number | null): void;
}

export function UnitMismatchSheet({
  product,
  typedUnit,
  onClose,
}: UnitMismatchSheetProps): ReactElement {
  const formatter = useFormatter();
  const unit = getDisplayUnit(product);
  const schema = z.object({ dose: createAmountTextSchema(formatter, 'Enter an amount.') });
  const { control, handleSubmit } = useRecordForm(schema, { dose: '' });
  const submit = handleSubmit(({ dose }) => onClose(convertDose({ dose, unit }, product)));
  return (
    <SheetPanel title="Deduct from stock?" onClose={() => onClose(null)}>
      <AppText color="secondary">{describeUnitMismatch(product, typedUnit)}</AppText>
      <TextField control={control} name="dose" label="Amount to deduct" unit={unit} isNumeric />
      <Button label="Deduct and save" variant="primary" onPress={submit} />
      <Button label="Save without deducting" onPress={() => onClose(0)} />
    </SheetPanel>
  );
}
