import { convertDose } from './convertDose';
import type { TypedDose } from './injection';
import type { Packaging } from './product';
import { addQuantities, scaleQuantity, subtractQuantity } from './quantities';

interface StockedProduct extends Packaging {
  id: string;
  quantityOnHand: number;
}

interface SavedDose extends TypedDose {
  productId: string;
  convertedDose: number | null;
  deductedQuantity: number;
}

interface DeductionRequest {
  product: StockedProduct;
  typedDose: TypedDose;
  /** The record that this dose replaces. Its deduction is still missing from its product's stock. */
  savedDose: SavedDose | null;
  /** What to deduct, in `product.unit`, if `typedDose` does not convert. Defaults to 0. */
  manualDeduction?: number;
}

/** All quantities are in the product's unit. */
export interface DeductionPlan {
  convertedDose: number | null;
  deductedQuantity: number;
  remainingQuantity: number;
  /** The stock does not cover the dose, so it stops at 0. */
  isStockShort: boolean;
  /** The dose does not convert, so only `manualDeduction` is deducted. */
  needsConfirmation: boolean;
}

/** An edit keeps the concentration at which the dose was logged, whatever the product says now. */
function convertEditedDose(
  typedDose: TypedDose,
  product: Packaging,
  saved: SavedDose | null,
): number | null {
  if (saved?.unit !== typedDose.unit || saved.convertedDose === null) {
    return convertDose(typedDose, product);
  }
  return scaleQuantity(saved.convertedDose, typedDose.dose, saved.dose);
}

/** An edit deducts only its increase: never the part that an import or an empty stock left out. */
function getRequestedQuantity(convertedDose: number, saved: SavedDose | null): number {
  if (saved === null || saved.convertedDose === null) return convertedDose;
  const increase = subtractQuantity(convertedDose, saved.convertedDose);
  return Math.min(convertedDose, addQuantities(saved.deductedQuantity, increase));
}

/** Computes the effect of a new or edited dose on the stock of `product`. */
export function planDeduction({
  product,
  typedDose,
  savedDose,
  manualDeduction = 0,
}: DeductionRequest): DeductionPlan {
  const saved = savedDose?.productId === product.id ? savedDose : null;
  if (saved?.dose === typedDose.dose && saved.unit === typedDose.unit) {
    return {
      convertedDose: saved.convertedDose,
      deductedQuantity: saved.deductedQuantity,
      remainingQuantity: product.quantityOnHand,
      isStockShort: false,
      needsConfirmation: false,
    };
  }

  const convertedDose = convertEditedDose(typedDose, product, saved);
  const requestedQuantity =
    convertedDose === null ? manualDeduction : getRequestedQuantity(convertedDose, saved);
  const availableQuantity = addQuantities(product.quantityOnHand, saved?.deductedQuantity ?? 0);
  const remainingQuantity = subtractQuantity(availableQuantity, requestedQuantity);
  return {
    convertedDose,
    deductedQuantity: subtractQuantity(availableQuantity, remainingQuantity),
    remainingQuantity,
    isStockShort: requestedQuantity > availableQuantity,
    needsConfirmation: convertedDose === null,
  };
}
