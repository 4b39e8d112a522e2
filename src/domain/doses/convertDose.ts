import { DOSE_UNITS, type DoseUnit } from './doseUnits';
import type { TypedDose } from './injection';
import type { Packaging } from './product';
import { scaleQuantity } from './quantities';

const MCG_PER_MG = 1000;
const SYRINGE_UNITS_PER_ML = 100;

function convertVolume(volumeMl: number, product: Packaging): number | null {
  if (product.unit === 'ml') return volumeMl;
  if (product.strength === null || product.volumeMl === null) return null;
  return scaleQuantity(volumeMl, product.strength, product.volumeMl);
}

/** Returns the dose in `product.unit`, or null if `product` does not define the conversion. */
export function convertDose({ dose, unit }: TypedDose, product: Packaging): number | null {
  if (unit === product.unit) return scaleQuantity(dose, 1);
  switch (unit) {
    case 'mg':
      return product.unit === 'mcg' ? scaleQuantity(dose, MCG_PER_MG) : null;
    case 'mcg':
      return product.unit === 'mg' ? scaleQuantity(dose, 1, MCG_PER_MG) : null;
    case 'ml':
      return convertVolume(dose, product);
    case 'units':
      return convertVolume(scaleQuantity(dose, 1, SYRINGE_UNITS_PER_ML), product);
    case 'capsules':
      return product.form === 'capsule' && product.strength !== null
        ? scaleQuantity(dose, product.strength)
        : null;
    case 'IU':
      return null;
  }
}

/** Lists the units that `convertDose` converts for `product`. */
export function listConvertibleUnits(product: Packaging): DoseUnit[] {
  return DOSE_UNITS.filter((unit) => convertDose({ dose: 1, unit }, product) !== null);
}

/** The unit in which stock is shown, and in which a first dose is typed. */
export function getDisplayUnit(product: Packaging): DoseUnit {
  return product.form === 'capsule' && product.strength !== null ? 'capsules' : product.unit;
}

/** Expresses `quantity`, which is in `product.unit`, in the product's display unit. */
export function toDisplayQuantity(quantity: number, product: Packaging): TypedDose {
  const unit = getDisplayUnit(product);
  const divisor = unit === 'capsules' ? product.strength : null;
  return { dose: scaleQuantity(quantity, 1, divisor ?? 1), unit };
}

/** Expresses `quantity`, which is in `product.unit`, in U-100 syringe units. Null without a volume. */
export function toSyringeUnits(quantity: number, product: Packaging): number | null {
  const { strength, volumeMl } = product;
  if (strength === null || volumeMl === null) return null;
  return scaleQuantity(quantity, scaleQuantity(volumeMl, SYRINGE_UNITS_PER_ML), strength);
}
