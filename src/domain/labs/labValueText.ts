import type { Formatter } from '../format/formatter';
import { parseDecimal, type DecimalSeparator } from '../numbers/parseDecimal';
import {
  COMPARATORS,
  MAX_FRACTION_DIGITS,
  type Comparator,
  type LabValue,
  type ReferenceRange,
} from './labResult';

export const COMPARATOR_SIGNS: Record<Comparator, string> = {
  '<': '<',
  '<=': '≤',
  '>': '>',
  '>=': '≥',
};

const SIGN_PATTERN = /^\s*(<=|>=|[<>≤≥])?\s*/;

/** Splits `<0.5` into its comparator and the text of its number. */
export function splitComparator(text: string): {
  comparator: Comparator | null;
  numberText: string;
} {
  const sign = SIGN_PATTERN.exec(text)?.[1];
  return {
    comparator:
      COMPARATORS.find((name) => name === sign || COMPARATOR_SIGNS[name] === sign) ?? null,
    numberText: text.replace(SIGN_PATTERN, ''),
  };
}

/** Parses `5.3`, `<0.5` or `>= 90`. Returns null for invalid or ambiguous text. */
export function parseLabValue(text: string, separator: DecimalSeparator): LabValue | null {
  const { comparator, numberText } = splitComparator(text);
  const value = parseDecimal(numberText, separator);
  return value === null ? null : { comparator, value };
}

/** Steps the text of a result from exact to `<`, to `>` and back, and keeps its number. */
export function cycleComparator(text: string): string {
  const { comparator, numberText } = splitComparator(text);
  if (comparator === null) return `<${numberText}`;
  return comparator.startsWith('<') ? `>${numberText}` : numberText;
}

/** Never rounds. `minFractionDigits` aligns an exact value with its series: `6.0` beside `5.3`. */
export function formatLabValue(
  formatter: Formatter,
  { comparator, value }: LabValue,
  minFractionDigits = 0,
): string {
  return comparator === null
    ? formatter.formatNumber(value, MAX_FRACTION_DIGITS, minFractionDigits)
    : `${COMPARATOR_SIGNS[comparator]}${formatter.formatNumber(value, MAX_FRACTION_DIGITS)}`;
}

/** `5.3 %`, or the value alone for a result without a unit. */
export function formatLabResult(
  formatter: Formatter,
  result: LabValue & { unit: string },
  minFractionDigits = 0,
): string {
  return `${formatLabValue(formatter, result, minFractionDigits)} ${result.unit}`.trimEnd();
}

/** `4.5–5.6`, `up to 100` or `40 or more`. Null when there is no limit. */
export function formatReferenceRange(formatter: Formatter, range: ReferenceRange): string | null {
  const { refLow, refHigh } = range;
  const formatLimit = (limit: number): string => formatter.formatNumber(limit, MAX_FRACTION_DIGITS);
  if (refLow === null) return refHigh === null ? null : `up to ${formatLimit(refHigh)}`;
  if (refHigh === null) return `${formatLimit(refLow)} or more`;
  return `${formatLimit(refLow)}${refLow < 0 ? ' to ' : '–'}${formatLimit(refHigh)}`;
}
