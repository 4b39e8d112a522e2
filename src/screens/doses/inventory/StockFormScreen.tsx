import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { DateField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { TextField } from '../../../components/forms/TextField';
import { ModuleCard } from '../../../components/ModuleCard';
import type { ToastContent } from '../../../components/overlays/showToast';
import { adjustStock, getProduct, setProductColumns } from '../../../database/productsRepository';
import { getDisplayUnit } from '../../../domain/doses/convertDose';
import { describeStockChange } from '../../../domain/doses/describeProduct';
import { formatStock } from '../../../domain/doses/formatDose';
import {
  createStockFormSchema,
  type StockChange,
  type StockFormValues,
} from '../../../domain/doses/stockForm';
import { getAdjustedQuantity } from '../../../domain/doses/stockStatus';
import { useFormatter } from '../../../hooks/useFormatter';
import { useJournal } from '../../../hooks/useJournal';
import { useJournalQuery } from '../../../hooks/useJournalQuery';
import { useRecordForm } from '../../../hooks/useRecordForm';
import type { RouteProps } from '../../../navigation/routes';
import { ADJUSTMENT_TEXTS } from './adjustmentTexts';
import { getQuantityUnit, listQuantityModeOptions } from './quantityModes';

export function StockFormScreen({ route }: RouteProps<'StockForm'>): ReactElement {
  const { productId, adjustment } = route.params;
  const { title, fieldLabel, saveLabel } = ADJUSTMENT_TEXTS[adjustment];
  const journal = useJournal();
  const formatter = useFormatter();
  const product = useJournalQuery(getProduct, productId);
  const schema = createStockFormSchema(formatter, product, adjustment);
  const form = useRecordForm<StockFormValues, StockChange>(schema, {
    amount: '',
    quantityMode: getDisplayUnit(product) === 'capsules' ? 'containers' : 'amount',
    expiresOn: product.expiresOn,
    openedOn: product.openedOn,
  });
  const { control } = form;
  const values = useWatch({ control, compute: (currentValues) => currentValues });
  const change = schema.safeParse(values).data;
  const currentStock = formatStock(formatter, product.quantityOnHand, product);

  function formatNewStock({ amount }: StockChange): string {
    const quantity = getAdjustedQuantity(product.quantityOnHand, adjustment, amount);
    return formatStock(formatter, quantity, product);
  }

  function fillWholeStock(): void {
    form.setValue('quantityMode', 'amount');
    const amountText = formatter.formatInput(product.quantityOnHand);
    form.setValue('amount', amountText, { shouldDirty: true, shouldValidate: true });
  }

  function saveChange(validChange: StockChange): ToastContent {
    const { amount, ...dates } = validChange;
    journal.write((database) => {
      adjustStock(database, productId, adjustment, amount);
      setProductColumns(database, productId, dates);
    });
    return { message: `Stock is now ${formatNewStock(validChange)}` };
  }

  return (
    <FormScreen title={title} form={form} saveLabel={saveLabel} onSave={saveChange}>
      <Card tone="accent">
        <AppText variant="heading">{product.name}</AppText>
        {product.strength !== null && (
          <ChoiceField
            control={control}
            name="quantityMode"
            label="Count"
            options={listQuantityModeOptions(product)}
            presentation="segments"
          />
        )}
        <TextField
          control={control}
          name="amount"
          label={fieldLabel}
          unit={getQuantityUnit(product, values.quantityMode)}
          hint={
            change
              ? describeStockChange(currentStock, formatNewStock(change))
              : `You have ${currentStock}.`
          }
          isNumeric
          autoFocus
        />
        {adjustment === 'discard' && (
          <Button label={`All ${currentStock}`} isCompact onPress={fillWholeStock} />
        )}
      </Card>
      {adjustment === 'restock' && (
        <ModuleCard label="Dates" icon="calendar">
          <DateField
            control={control}
            name="expiresOn"
            label="Expiry date"
            isOptional
            isFutureAllowed
          />
          <DateField control={control} name="openedOn" label="Date opened" isOptional />
        </ModuleCard>
      )}
    </FormScreen>
  );
}
