import { z } from 'zod';
import type { Formatter } from '../format/formatter';
import { createDecimalSchema } from '../numbers/decimalSchemas';
import { formatStock } from './formatDose';
import { amountSchema, productSchema, quantitySchema, type ProductDetails } from './product';
import { QUANTITY_MODES, type QuantityMode } from './productForm';
import { scaleQuantity } from './quantities';
import { getAdjustedQuantity, type StockAdjustment } from './stockStatus';

type StockDates = Pick<ProductDetails, 'expiresOn' | 'openedOn'>;

export interface StockFormValues extends StockDates {
  amount: string;
  quantityMode: QuantityMode;
}

export interface StockChange extends StockDates {
  /** In the product's unit. */
  amount: number;
}

export function createStockFormSchema(
  formatter: Formatter,
  product: ProductDetails,
  adjustment: StockAdjustment,
): z.ZodType<StockChange, StockFormValues> {
  const { quantityOnHand, strength } = product;
  return z
    .object({
      amount: createDecimalSchema(formatter.locale.decimalSeparator, 'Enter an amount.').pipe(
        adjustment === 'recount' ? quantitySchema : amountSchema,
      ),
      quantityMode: z.enum(QUANTITY_MODES),
      expiresOn: productSchema.shape.expiresOn,
      openedOn: productSchema.shape.openedOn,
    })
    .transform(({ quantityMode, amount, ...dates }) => ({
      ...dates,
      amount: scaleQuantity(amount, quantityMode === 'containers' ? (strength ?? 1) : 1),
    }))
    .refine(({ amount }) => adjustment !== 'discard' || amount <= quantityOnHand, {
      path: ['amount'],
      error: `You have only ${formatStock(formatter, quantityOnHand, product)}.`,
    })
    .refine(
      ({ amount }) =>
        quantitySchema.safeParse(getAdjustedQuantity(quantityOnHand, adjustment, amount)).success,
      { path: ['amount'], error: 'That number is too large.' },
    );
}
