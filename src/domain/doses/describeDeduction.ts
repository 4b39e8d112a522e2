import type { Formatter } from '../format/formatter';
import { roundTo } from '../numbers/roundTo';
import { toSyringeUnits } from './convertDose';
import type { DoseUnit } from './doseUnits';
import { formatDose } from './formatDose';
import type { Packaging } from './product';

/**
 * Restates a dose that was typed in `typedUnit`: a volume or a count as an amount, and an amount
 * from a vial as syringe units. `convertedDose` is in `product.unit`.
 */
export function describeEquivalent(
  formatter: Formatter,
  product: Packaging,
  typedUnit: DoseUnit,
  convertedDose: number,
): string | null {
  if (typedUnit === product.unit || typedUnit === 'mg' || typedUnit === 'mcg') {
    const units = product.form === 'vial' ? toSyringeUnits(convertedDose, product) : null;
    if (units === null) return null;
    const shownUnits = roundTo(units, 1);
    const qualifier = shownUnits === units ? '' : 'about ';
    const unitsText = formatDose(formatter, { dose: shownUnits, unit: 'units' });
    return `That is ${qualifier}${unitsText} on a U-100 syringe.`;
  }
  return `That is ${formatDose(formatter, { dose: convertedDose, unit: product.unit })}.`;
}

/** Says why a dose in `typedUnit` does not convert to the stock of `product`. */
export function describeUnitMismatch(product: Packaging, typedUnit: DoseUnit): string {
  const isVolume = typedUnit === 'ml' || typedUnit === 'units';
  const unitName = typedUnit === 'units' ? 'syringe units' : typedUnit;
  const reason = isVolume ? ' without the product’s strength and liquid volume' : '';
  return `Your stock is in ${product.unit}, and ${unitName} cannot be converted to that${reason}.`;
}
