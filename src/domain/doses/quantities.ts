import Big from 'big.js';

/**
 * A quantity has at most 6 fraction digits and 9 integer digits. A double holds any 15-digit
 * decimal, so quantities survive storage as numbers and their sums are exact.
 */
const FRACTION_DIGITS = 6;
export const MAX_QUANTITY = 100_000_000;

/** Rounds down, so that 30 doses of a thirtieth never exceed the whole. */
function toQuantity(value: Big): number {
  return value.round(FRACTION_DIGITS, Big.roundDown).toNumber();
}

export function truncateQuantity(value: number): number {
  return toQuantity(Big(value));
}

export function addQuantities(first: number, second: number): number {
  return toQuantity(Big(first).plus(second));
}

/** Returns 0 when `amount` exceeds `quantity`. */
export function subtractQuantity(quantity: number, amount: number): number {
  return amount >= quantity ? 0 : toQuantity(Big(quantity).minus(amount));
}

/** Returns `quantity * multiplier / divisor`. `divisor` must not be 0. */
export function scaleQuantity(quantity: number, multiplier: number, divisor = 1): number {
  return toQuantity(Big(quantity).times(multiplier).div(divisor));
}
