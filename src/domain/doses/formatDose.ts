import type { Formatter } from '../format/formatter';
import { toDisplayQuantity } from './convertDose';
import type { TypedDose } from './injection';
import type { Packaging } from './product';

const MAX_FRACTION_DIGITS = 4;

/** The number and its unit apart, as the props of `ValueText`. */
export function formatDoseParts(
  formatter: Formatter,
  { dose, unit }: TypedDose,
): { value: string; suffix: string } {
  const isSingular = dose === 1 && (unit === 'capsules' || unit === 'units');
  return {
    value: formatter.formatNumber(dose, MAX_FRACTION_DIGITS),
    suffix: isSingular ? unit.slice(0, -1) : unit,
  };
}

/** `2.5 mg`, `10 units`, `1 capsule`. */
export function formatDose(formatter: Formatter, typedDose: TypedDose): string {
  const { value, suffix } = formatDoseParts(formatter, typedDose);
  return `${value} ${suffix}`;
}

/** Formats `quantity`, which is in `product.unit`: `7.5 mg`, `149 capsules`. */
export function formatStock(formatter: Formatter, quantity: number, product: Packaging): string {
  return formatDose(formatter, toDisplayQuantity(quantity, product));
}
