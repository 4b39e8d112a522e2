import { z } from 'zod';
import type { Formatter } from '../format/formatter';
import { createDecimalSchema, createOptionalDecimalSchema } from '../numbers/decimalSchemas';
import type { LocalDate } from '../time/localDate';
import type { ProductForm, ProductUnit } from './doseUnits';
import { FORM_NAMES, productSchema, type ProductDetails } from './product';
import { scaleQuantity } from './quantities';

const HOURS_PER_DAY = 24;

/** Whether a typed quantity is an amount in the product's unit or a number of containers. */
export const QUANTITY_MODES = ['amount', 'containers'] as const;

export type QuantityMode = (typeof QUANTITY_MODES)[number];

export interface ProductFormValues {
  name: string;
  form: ProductForm;
  unit: ProductUnit;
  strength: string;
  volumeMl: string;
  quantityMode: QuantityMode;
  quantityOnHand: string;
  reorderAt: string;
  expiresOn: LocalDate | null;
  openedOn: LocalDate | null;
  useWithinDays: string;
  /** In `halfLifeUnit`. */
  halfLifeHours: string;
  halfLifeUnit: 'hours' | 'days';
  notes: string;
}

export function hasLiquidVolume({ form, unit }: Pick<ProductDetails, 'form' | 'unit'>): boolean {
  return form !== 'capsule' && unit !== 'ml';
}

export function createProductFormSchema(
  formatter: Formatter,
): z.ZodType<ProductDetails, ProductFormValues> {
  const separator = formatter.locale.decimalSeparator;
  const optionalNumber = createOptionalDecimalSchema(separator);
  const { shape } = productSchema;
  return z
    .object({
      ...shape,
      strength: optionalNumber.pipe(shape.strength),
      volumeMl: optionalNumber.pipe(shape.volumeMl),
      quantityMode: z.enum(QUANTITY_MODES),
      quantityOnHand: createDecimalSchema(separator, 'Enter how much you have, or 0.').pipe(
        shape.quantityOnHand,
      ),
      reorderAt: optionalNumber.pipe(shape.reorderAt),
      useWithinDays: optionalNumber.pipe(shape.useWithinDays),
      halfLifeHours: optionalNumber.pipe(shape.halfLifeHours),
      halfLifeUnit: z.enum(['hours', 'days']),
    })
    .transform(({ quantityMode, halfLifeUnit, ...fields }, context): ProductDetails => {
      const { strength, volumeMl, quantityOnHand, reorderAt, halfLifeHours } = fields;
      if (strength === null && (quantityMode === 'containers' || volumeMl !== null)) {
        const message = `Enter the amount in one ${FORM_NAMES[fields.form].container}.`;
        context.addIssue({ code: 'custom', path: ['strength'], message });
      }
      const multiplier = quantityMode === 'containers' ? (strength ?? 0) : 1;
      const hoursPerUnit = halfLifeUnit === 'days' ? HOURS_PER_DAY : 1;
      return {
        ...fields,
        quantityOnHand: scaleQuantity(quantityOnHand, multiplier),
        reorderAt: reorderAt === null ? null : scaleQuantity(reorderAt, multiplier),
        halfLifeHours: halfLifeHours === null ? null : scaleQuantity(halfLifeHours, hoursPerUnit),
      };
    })
    .pipe(productSchema);
}

/** Capsules are counted, unless the counts would not convert back to the stored quantities. */
function getCapsuleStrength(product: ProductDetails): number | null {
  const { form, strength, quantityOnHand, reorderAt } = product;
  if (form !== 'capsule' || strength === null) return null;
  const isCountExact = [quantityOnHand, reorderAt ?? 0].every(
    (quantity) => scaleQuantity(scaleQuantity(quantity, 1, strength), strength) === quantity,
  );
  return isCountExact ? strength : null;
}

/** Expresses a half-life in days if it is a whole number of days, and otherwise in hours. */
export function splitHalfLife(hours: number): { value: number; unit: 'hours' | 'days' } {
  return hours % HOURS_PER_DAY === 0
    ? { value: hours / HOURS_PER_DAY, unit: 'days' }
    : { value: hours, unit: 'hours' };
}

export function getProductFormValues(
  formatter: Formatter,
  product: ProductDetails | null,
): ProductFormValues {
  const capsuleStrength = product && getCapsuleStrength(product);
  const halfLife = product?.halfLifeHours ? splitHalfLife(product.halfLifeHours) : null;
  const formatQuantity = (quantity: number | null): string =>
    quantity === null
      ? ''
      : formatter.formatInput(scaleQuantity(quantity, 1, capsuleStrength ?? 1));
  return {
    name: product?.name ?? '',
    form: product?.form ?? 'vial',
    unit: product?.unit ?? 'mg',
    strength: formatter.formatInput(product?.strength ?? null),
    volumeMl: formatter.formatInput(product?.volumeMl ?? null),
    quantityMode: capsuleStrength === null ? 'amount' : 'containers',
    quantityOnHand: formatQuantity(product?.quantityOnHand ?? null),
    reorderAt: formatQuantity(product?.reorderAt ?? null),
    expiresOn: product?.expiresOn ?? null,
    openedOn: product?.openedOn ?? null,
    useWithinDays: formatter.formatInput(product?.useWithinDays ?? null),
    halfLifeHours: formatter.formatInput(halfLife?.value ?? null),
    halfLifeUnit: halfLife?.unit ?? 'days',
    notes: product?.notes ?? '',
  };
}
