import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Notice } from '../../../components/Notice';
import { Stack } from '../../../components/Stack';
import type { Injection, Product } from '../../../database/schema/doses';
import { describeEquivalent, describeUnitMismatch } from '../../../domain/doses/describeDeduction';
import { describeStockChange } from '../../../domain/doses/describeProduct';
import type { DoseUnit } from '../../../domain/doses/doseUnits';
import { formatStock } from '../../../domain/doses/formatDose';
import { planDeduction } from '../../../domain/doses/planDeduction';
import { amountSchema } from '../../../domain/doses/product';
import { parseDecimal } from '../../../domain/numbers/parseDecimal';
import { useFormatter } from '../../../hooks/useFormatter';

interface StockEffectProps {
  product: Product;
  doseText: string;
  unit: DoseUnit;
  savedDose: Injection | null;
}

/** Previews what saving the typed dose does to the stock. */
export function StockEffect({
  product,
  doseText,
  unit,
  savedDose,
}: StockEffectProps): ReactElement {
  const formatter = useFormatter();
  const currentStock = formatStock(formatter, product.quantityOnHand, product);
  const dose = amountSchema.safeParse(
    parseDecimal(doseText, formatter.locale.decimalSeparator),
  ).data;
  if (dose === undefined) {
    return (
      <AppText variant="caption" color="muted">
        You have {currentStock}.
      </AppText>
    );
  }

  const plan = planDeduction({ product, typedDose: { dose, unit }, savedDose });
  if (plan.needsConfirmation) {
    return <Notice tone="warning" message={describeUnitMismatch(product, unit)} />;
  }
  // A saved dose may predate the product's current volume, so only a new one is restated.
  const equivalent =
    savedDose === null && plan.convertedDose !== null
      ? describeEquivalent(formatter, product, unit, plan.convertedDose)
      : null;
  const remainingStock = formatStock(formatter, plan.remainingQuantity, product);
  return (
    <Stack gap="sm">
      <Stack gap="none">
        {equivalent !== null && (
          <AppText variant="caption" color="muted">
            {equivalent}
          </AppText>
        )}
        <AppText variant="captionStrong" color="secondary">
          {describeStockChange(currentStock, remainingStock)}
        </AppText>
      </Stack>
      {plan.isStockShort && (
        <Notice tone="warning" message="This is more than your stock. You can still save it." />
      )}
    </Stack>
  );
}
